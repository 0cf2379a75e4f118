import type { PDFOptions } from 'react-native-html-to-pdf';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeFileSystem } from '../../../test/fakes/libraries/FakeFileSystem';
import { createPdfRenderer } from './createPdfRenderer';
import { createTemporaryFiles } from './createTemporaryFiles';

function createSubject() {
  const fileSystem = new FakeFileSystem();
  const generatePDF = jest.fn(async ({ html }: PDFOptions) => {
    const filePath = '/tmp/PDF_8731.pdf';
    await fileSystem.writeFile(filePath, html);
    return { filePath };
  });
  const temporaryFiles = createTemporaryFiles(
    fileSystem,
    new FakeClock(new Date(0)),
  );
  const renderer = createPdfRenderer({ generatePDF }, temporaryFiles);
  return { fileSystem, generatePDF, temporaryFiles, renderer };
}

test('renders white A4 pages', async () => {
  const { renderer, generatePDF } = createSubject();
  await renderer.renderPdf('<p>期限</p>', 'a.pdf');
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
  );
});

test('leaves one file, in the cache directory and with the given name', async () => {
  const { renderer, fileSystem } = createSubject();
  const path = await renderer.renderPdf('<p>期限</p>', '髙橋 #1_2027.pdf');
  expect(path).toMatch(/^\/cache\/.+\/髙橋 #1_2027\.pdf$/);
  expect([...fileSystem.files]).toEqual([[path, '<p>期限</p>']]);
});

test('the file is removed with the other temporary files', async () => {
  const { renderer, fileSystem, temporaryFiles } = createSubject();
  await renderer.renderPdf('<p>期限</p>', 'a.pdf');
  await temporaryFiles.removeAllFiles();
  expect(fileSystem.files.size).toBe(0);
});

test('removes the rendered file if it cannot be named', async () => {
  const { renderer, fileSystem } = createSubject();
  await expect(renderer.renderPdf('<p>期限</p>', 'a/b.pdf')).rejects.toThrow(
    'fileName=a/b.pdf',
  );
  expect(fileSystem.files.size).toBe(0);
});
