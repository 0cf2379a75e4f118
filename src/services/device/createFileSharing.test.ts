import type { ShareOptions } from 'react-native-share';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeFileSystem } from '../../../test/fakes/libraries/FakeFileSystem';
import { createFileSharing } from './createFileSharing';
import { createTemporaryFiles } from './createTemporaryFiles';

function createSubject({ isAccepted = true } = {}) {
  const fileSystem = new FakeFileSystem();
  const sharedFiles: { fileName?: string; content: string; type?: string }[] =
    [];
  const share = {
    async open({ url = '', type, failOnCancel = true }: ShareOptions) {
      const path = decodeURIComponent(new URL(url).pathname);
      const content = await fileSystem.readFile(path);
      sharedFiles.push({ fileName: path.split('/').pop(), content, type });
      if (!isAccepted && failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: isAccepted };
    },
  };
  const clock = new FakeClock(new Date('2027-01-11T00:00:00Z'));
  const sharing = createFileSharing(
    share,
    createTemporaryFiles(fileSystem, clock),
  );
  return { fileSystem, sharedFiles, sharing };
}

test.each([
  '髙橋&𠮷田合同会社_2027.csv',
  'Sample KK #1?.csv',
  '100%.csv',
  'a%20b.csv',
])('shares a file named %s', async fileName => {
  const { sharing, sharedFiles } = createSubject();
  const path = await sharing.writeTemporaryFile(fileName, '期限');
  expect(await sharing.shareFile(path, 'text/csv')).toBe('shared');
  expect(sharedFiles).toEqual([
    { fileName, content: '期限', type: 'text/csv' },
  ]);
});

test('a dismissed share sheet is not an error', async () => {
  const { sharing } = createSubject({ isAccepted: false });
  const path = await sharing.writeTemporaryFile('a.csv', '');
  expect(await sharing.shareFile(path, 'text/csv')).toBe('cancelled');
});

test('a second file with the same name leaves the first readable', async () => {
  const { sharing, fileSystem } = createSubject();
  await sharing.writeTemporaryFile('a.csv', 'first');
  await sharing.writeTemporaryFile('a.csv', 'second');
  expect([...fileSystem.files.values()]).toEqual(['first', 'second']);
});

test('rejects a file name with a path separator', async () => {
  const { sharing } = createSubject();
  await expect(sharing.writeTemporaryFile('../a.csv', '')).rejects.toThrow(
    'fileName=../a.csv',
  );
});

test('removes its own files and nothing else in the cache', async () => {
  const { sharing, fileSystem } = createSubject();
  await fileSystem.writeFile('/cache/other', '');
  await sharing.writeTemporaryFile('a.csv', '');
  await sharing.removeTemporaryFiles();
  expect([...fileSystem.files.keys()]).toEqual(['/cache/other']);
});

test('removing files succeeds when there are none', async () => {
  await expect(
    createSubject().sharing.removeTemporaryFiles(),
  ).resolves.toBeUndefined();
});
