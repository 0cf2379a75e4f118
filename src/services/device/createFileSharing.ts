import type { ShareOptions } from 'react-native-share';
import type { FileSharing } from '../FileSharing';
import type { TemporaryFiles } from './createTemporaryFiles';

interface ShareLibrary {
  open(options: ShareOptions): Promise<{ success: boolean }>;
}

function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createFileSharing(
  share: ShareLibrary,
  temporaryFiles: TemporaryFiles,
): FileSharing {
  return {
    writeTemporaryFile: temporaryFiles.writeFile,
    removeTemporaryFiles: temporaryFiles.removeAllFiles,

    async shareFile(path, mimeType) {
      const { success } = await share.open({
        url: getFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
