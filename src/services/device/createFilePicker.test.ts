import { FakeFileSystem } from '../../../test/fakes/libraries/FakeFileSystem';
import { createFilePicker, type PickerLibrary } from './createFilePicker';

interface PickerOutcome {
  content?: string;
  size?: number | null;
  errorCode?: string;
}

function createSubject({
  content = '期限',
  size = 6,
  errorCode,
}: PickerOutcome = {}) {
  const fileSystem = new FakeFileSystem();
  const sourceUri = 'content://documents/1';
  const library: PickerLibrary = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error): error is Error & { code: string } =>
      'code' in error,
    async pick() {
      if (errorCode) {
        throw Object.assign(new Error(errorCode), { code: errorCode });
      }
      return [{ uri: sourceUri, size }];
    },
    async keepLocalCopy({ files: [{ fileName }] }) {
      if (content === '') {
        return [
          { status: 'error', sourceUri, copyError: 'No data was copied' },
        ];
      }
      const path = `/cache/copy 1/${fileName}`;
      await fileSystem.mkdir('/cache/copy 1');
      await fileSystem.writeFile(path, content);
      return [
        { status: 'success', sourceUri, localUri: encodeURI(`file://${path}`) },
      ];
    },
  };
  return { fileSystem, library, picker: createFilePicker(library, fileSystem) };
}

test('reads the picked file', async () => {
  const file = await createSubject().picker.pickFile();
  expect(await file?.readText()).toBe('期限');
});

test('reports the size without copying the file', async () => {
  const { picker, library } = createSubject({ size: 60_000_000 });
  const keepLocalCopy = jest.spyOn(library, 'keepLocalCopy');
  expect(await picker.pickFile()).toMatchObject({ sizeBytes: 60_000_000 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('measures a file whose provider reports no size', async () => {
  const { picker } = createSubject({ size: null });
  expect(await picker.pickFile()).toMatchObject({ sizeBytes: 6 });
});

test('reads an empty file as empty text', async () => {
  const file = await createSubject({ content: '', size: 0 }).picker.pickFile();
  expect(await file?.readText()).toBe('');
});

test('removes the local copy after reading', async () => {
  const { picker, fileSystem } = createSubject();
  await (await picker.pickFile())?.readText();
  expect(await fileSystem.exists('/cache')).toBe(false);
});

test('removes the local copy when decoding fails', async () => {
  const { picker, fileSystem } = createSubject();
  jest
    .spyOn(fileSystem, 'readFile')
    .mockRejectedValue(new Error('Invalid UTF-8'));
  await expect((await picker.pickFile())?.readText()).rejects.toThrow(
    'Invalid UTF-8',
  );
  expect(await fileSystem.exists('/cache')).toBe(false);
});

test('rejects when the copy fails', async () => {
  const file = await createSubject({ content: '' }).picker.pickFile();
  await expect(file?.readText()).rejects.toThrow('No data was copied');
});

test('resolves to null when the user cancels', async () => {
  const { picker } = createSubject({ errorCode: 'OPERATION_CANCELED' });
  expect(await picker.pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  const { picker } = createSubject({ errorCode: 'NULL_PRESENTER' });
  await expect(picker.pickFile()).rejects.toThrow('NULL_PRESENTER');
});
