import type { FileSharing, ShareResult } from '../../src/services/FileSharing';
import { FaultInjector } from './FaultInjector';

export interface TemporaryFile {
  fileName: string;
  content: string;
}

export interface SharedFile extends TemporaryFile {
  mimeType: string;
}

export class FakeFileSharing implements FileSharing {
  faults = new FaultInjector<FileSharing>();
  /** What the user does with the share sheet. */
  result: ShareResult = 'shared';
  /** Keyed by path. */
  temporaryFiles = new Map<string, TemporaryFile>();
  /** Every file that the share sheet offered, whatever the `result`, oldest first. */
  sharedFiles: SharedFile[] = [];
  /** Stands in for the app that receives a shared file. */
  receiveFile: (file: SharedFile) => void = () => {};

  writeTemporaryFile(fileName: string, content: string): Promise<string> {
    return this.faults.runCall('writeTemporaryFile', () =>
      this.addTemporaryFile({ fileName, content }),
    );
  }

  shareFile(path: string, mimeType: string): Promise<ShareResult> {
    return this.faults.runCall('shareFile', () => {
      const file = this.temporaryFiles.get(path);
      if (!file) {
        throw new Error(`No file exists at path=${path}`);
      }
      this.sharedFiles.push({ ...file, mimeType });
      if (this.result === 'shared') {
        this.receiveFile({ ...file, mimeType });
      }
      return this.result;
    });
  }

  removeTemporaryFiles(): Promise<void> {
    return this.faults.runCall('removeTemporaryFiles', () =>
      this.temporaryFiles.clear(),
    );
  }

  /** Returns the path of the new file. */
  addTemporaryFile(file: TemporaryFile): string {
    if (file.fileName.includes('/')) {
      throw new Error(`fileName=${file.fileName} contains a path separator`);
    }
    const path = `/cache/${file.fileName}`;
    this.temporaryFiles.set(path, file);
    return path;
  }
}
