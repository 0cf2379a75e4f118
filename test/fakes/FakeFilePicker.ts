import type { FilePicker, PickedFile } from '../../src/services/FilePicker';
import { FaultInjector } from './FaultInjector';

export class FakeFilePicker implements FilePicker {
  faults = new FaultInjector<FilePicker & PickedFile>();
  /** The file that the user picks, or null to cancel. `sizeBytes` defaults to the UTF-8 length. */
  file: { content: string; sizeBytes?: number } | null = null;
  /** While `file` is null, the user picks through this instead of cancelling. */
  openDialog: (() => Promise<PickedFile | null>) | null = null;
  readCount = 0;

  pickFile(): Promise<PickedFile | null> {
    return this.faults.runCall('pickFile', async () => {
      const file = await this.chooseFile();
      return (
        file && {
          sizeBytes: file.sizeBytes,
          readText: () => {
            this.readCount += 1;
            return this.faults.runCall('readText', file.readText);
          },
        }
      );
    });
  }

  private async chooseFile(): Promise<PickedFile | null> {
    if (!this.file) {
      return this.openDialog?.() ?? null;
    }
    const { content, sizeBytes } = this.file;
    return {
      sizeBytes: sizeBytes ?? new TextEncoder().encode(content).length,
      readText: async () => content,
    };
  }
}
