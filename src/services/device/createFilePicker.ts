import type * as DocumentPicker from '@react-native-documents/picker';
import type { FilePicker } from '../FilePicker';
import { decodeBase64Text } from './base64Text';
import type { FileSystemLibrary } from './createTemporaryFiles';

interface PickedDocument {
  uri: string;
  size: number | null;
}

export interface PickerLibrary extends Pick<
  typeof DocumentPicker,
  'keepLocalCopy' | 'isErrorWithCode'
> {
  pick(options: { mode: 'import' }): Promise<[PickedDocument, ...unknown[]]>;
  errorCodes: { OPERATION_CANCELED: string };
}

export function createFilePicker(
  picker: PickerLibrary,
  fileSystem: FileSystemLibrary,
): FilePicker {
  async function pickDocument(): Promise<PickedDocument | null> {
    try {
      // In 'open' mode, keepLocalCopy would move the user's original on iOS. There is no type
      // filter, since Android's file providers disagree on the MIME type of JSON.
      const [document] = await picker.pick({ mode: 'import' });
      return document;
    } catch (error) {
      if (
        picker.isErrorWithCode(error) &&
        error.code === picker.errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  }

  /** Passes `read` the path of a local copy of `uri`, and removes that copy afterwards. */
  async function readLocalCopy<Result>(
    uri: string,
    read: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file failed: ${copy.copyError}`);
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
      return await read(path);
    } finally {
      // keepLocalCopy creates a directory for each call.
      await fileSystem.unlink(path.slice(0, path.lastIndexOf('/')));
    }
  }

  async function readTextFile(path: string): Promise<string> {
    return decodeBase64Text(await fileSystem.readFile(path, 'base64'));
  }

  return {
    async pickFile() {
      const document = await pickDocument();
      if (!document) {
        return null;
      }
      const { uri, size } = document;
      // Some Android file providers report no size.
      const sizeBytes =
        size ?? (await readLocalCopy(uri, path => fileSystem.stat(path))).size;
      return {
        sizeBytes,
        // On Android keepLocalCopy fails on an empty file.
        readText: async () =>
          sizeBytes === 0 ? '' : readLocalCopy(uri, readTextFile),
      };
    },
  };
}
