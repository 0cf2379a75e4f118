import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './nativeFiles';

/** The fields of the project file's objects that the tests read. Strings in arrays are ids. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export const XCODE_PROJECT_PATH = 'ios/Kijitsu.xcodeproj/project.pbxproj';

export const xcodeObjects = parse(readText(XCODE_PROJECT_PATH))
  .objects as Record<string, XcodeObject>;

export function getObject(id: string | undefined): XcodeObject {
  const object = xcodeObjects[id ?? ''];
  if (object === undefined) {
    throw new Error(`The Xcode project has no object with id ${id}.`);
  }
  return object;
}

export function getTarget(targetName: string): XcodeObject {
  return getObject(
    Object.keys(xcodeObjects).find(
      id =>
        getObject(id).isa === 'PBXNativeTarget' &&
        getObject(id).name === targetName,
    ),
  );
}

/** Resolves a file or group through its parent groups, to a path from the project root. */
export function resolvePath(id: string): string {
  const parentId = Object.keys(xcodeObjects).find(candidateId =>
    getObject(candidateId).children?.includes(id),
  );
  const parentPath = parentId === undefined ? 'ios' : resolvePath(parentId);
  return path.join(parentPath, getObject(id).path ?? '');
}

/** Lists the files in a target's build phases of type `isa`, with each localization. */
export function listBuildPhaseFiles(targetName: string, isa: string): string[] {
  return (getTarget(targetName).buildPhases ?? [])
    .map(getObject)
    .filter(phase => phase.isa === isa)
    .flatMap(phase => phase.files ?? [])
    .flatMap(buildFileId => getObject(buildFileId).fileRef ?? [])
    .flatMap(fileId => getObject(fileId).children ?? fileId)
    .map(resolvePath)
    .sort();
}

/** Returns the values of one build setting of a target, for Debug and then Release. */
export function listBuildSettingValues(
  targetName: string,
  settingName: string,
): unknown[] {
  const { buildConfigurations = [] } = getObject(
    getTarget(targetName).buildConfigurationList,
  );
  return buildConfigurations.map(
    id => getObject(id).buildSettings?.[settingName],
  );
}
