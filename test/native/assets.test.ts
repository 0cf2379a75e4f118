import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamilies } from '../../src/constants/theme';
import {
  listAttributes,
  listCaptures,
  listNativeFiles,
  readPlist,
  readText,
  readXml,
} from './nativeFiles';
import { listBuildPhaseFiles } from './xcodeProject';

const APP_ICON_DIRECTORY = 'ios/Kijitsu/Images.xcassets/AppIcon.appiconset';
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PNG_COLOR_TYPE_RGB = 2;

interface CatalogImage {
  filename: string;
  scale: string;
  size: string;
}

function readPngHeader(filePath: string) {
  const bytes = readFileSync(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  };
}

describe('fonts', () => {
  const fontFileNames = Object.values(fontFamilies).map(
    family => `${family}.ttf`,
  );

  test("iOS registers the theme's fonts and the icon font", () => {
    expect(readPlist('ios/Kijitsu/Info.plist').UIAppFonts).toEqual(
      [...fontFileNames, ...readdirSync(ICON_FONT_DIRECTORY)].sort(),
    );
  });

  test.each(fontFileNames)('iOS bundles %s', fileName => {
    expect(listBuildPhaseFiles('Kijitsu', 'PBXResourcesBuildPhase')).toContain(
      `assets/fonts/${fileName}`,
    );
  });

  test.each(fontFileNames)('Android bundles fonts/%s', fileName => {
    const [assetDirectory = ''] = listCaptures(
      readText('android/app/build.gradle'),
      /assets\.srcDirs \+= "(.*)"/g,
    );
    expect(
      readdirSync(path.join('android/app', assetDirectory, 'fonts')),
    ).toContain(fileName);
  });
});

describe('iOS images', () => {
  const appIcons: CatalogImage[] = JSON.parse(
    readText(`${APP_ICON_DIRECTORY}/Contents.json`),
  ).images;

  test.each(appIcons)(
    'the $size icon at $scale has that size and no alpha',
    icon => {
      const pixelSize = parseFloat(icon.size) * parseFloat(icon.scale);
      expect(readPngHeader(`${APP_ICON_DIRECTORY}/${icon.filename}`)).toEqual({
        width: pixelSize,
        height: pixelSize,
        colorType: PNG_COLOR_TYPE_RGB,
      });
    },
  );

  test.each(listNativeFiles(/set\/Contents\.json$/))(
    '%s lists the PNG files beside it',
    filePath => {
      const images: Partial<CatalogImage>[] = JSON.parse(
        readText(filePath),
      ).images;
      expect(new Set(images.flatMap(image => image.filename ?? []))).toEqual(
        new Set(
          readdirSync(path.dirname(filePath)).filter(name =>
            name.endsWith('.png'),
          ),
        ),
      );
    },
  );

  test("the launch screen's image is in the asset catalog", () => {
    const storyboard = readXml('ios/Kijitsu/LaunchScreen.storyboard');
    const [imageName] = listAttributes(storyboard, 'imageView', 'image');
    expect(readdirSync('ios/Kijitsu/Images.xcassets')).toContain(
      `${imageName}.imageset`,
    );
  });
});
