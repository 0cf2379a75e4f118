import type { PickedFile } from '../../src/services/FilePicker';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import type { SharedFile } from '../../test/fakes/FakeFileSharing';

/** Downloads `file`. The stand-in PDF holds its HTML, which opens in a new tab instead. */
export function openSharedFile(file: SharedFile): void {
  const isPdf = file.mimeType === 'application/pdf';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([file.content], { type: isPdf ? 'text/html' : file.mimeType }),
  );
  if (isPdf) {
    link.target = '_blank';
  } else {
    link.download = file.fileName;
  }
  link.click();
}

function createPickedFile(file: File): PickedFile {
  // Like the phone's file system, it keeps a BOM and rejects invalid UTF-8.
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  return {
    sizeBytes: file.size,
    readText: async () => decoder.decode(await file.arrayBuffer()),
  };
}

function openFileDialog(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file) : null);
    };
    input.click();
  });
}

export function connectFileServices(services: FakeServices): void {
  services.fileSharing.receiveFile = openSharedFile;
  services.filePicker.openDialog = openFileDialog;
}
