import type * as FileSystem from 'react-native-fs';
import type { Clock } from '../Clock';
import { encodeBase64Text } from './base64Text';

export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'readFile'
  | 'unlink'
  | 'writeFile'
> & { stat(path: string): Promise<{ size: number }> };

/** Each method that creates a file resolves to its path, which ends in `fileName`. */
export interface TemporaryFiles {
  writeFile(fileName: string, content: string): Promise<string>;
  moveFile(sourcePath: string, fileName: string): Promise<string>;
  removeAllFiles(): Promise<void>;
}

export function createTemporaryFiles(
  fileSystem: FileSystemLibrary,
  clock: Clock,
): TemporaryFiles {
  // On Android only the cache directory can be shared.
  const rootDirectory = `${fileSystem.CachesDirectoryPath}/exports`;
  let directoryCount = 0;

  /** Each file gets its own directory, since on iOS a move fails if its destination exists. */
  async function createDirectory(fileName: string): Promise<string> {
    if (fileName.includes('/')) {
      throw new Error(`fileName=${fileName} contains a path separator`);
    }
    directoryCount += 1;
    const directory = `${rootDirectory}/${clock.getNow().getTime()}-${directoryCount}`;
    await fileSystem.mkdir(directory);
    return directory;
  }

  return {
    async writeFile(fileName, content) {
      const directory = await createDirectory(fileName);
      // On Android writeFile parses its path as a URI, which breaks on #, ?, % and :. moveFile does not.
      const stagingPath = `${directory}.tmp`;
      await fileSystem.writeFile(
        stagingPath,
        encodeBase64Text(content),
        'base64',
      );
      await fileSystem.moveFile(stagingPath, `${directory}/${fileName}`);
      return `${directory}/${fileName}`;
    },

    async moveFile(sourcePath, fileName) {
      try {
        const path = `${await createDirectory(fileName)}/${fileName}`;
        await fileSystem.moveFile(sourcePath, path);
        return path;
      } catch (error) {
        await fileSystem.unlink(sourcePath);
        throw error;
      }
    },

    async removeAllFiles() {
      if (await fileSystem.exists(rootDirectory)) {
        await fileSystem.unlink(rootDirectory);
      }
    },
  };
}
