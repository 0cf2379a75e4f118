import type { FilePicker, PickedFile } from '../../src/services/FilePicker';
import { FaultInjector } from './FaultInjector';

export class FakeFilePicker implements FilePicker {
  faults = new FaultInjector<FilePicker & PickedFile>();
  /** The file that the user picks, or null to cancel. `sizeBytes` defaults to the UTF-8 length. */
  file: { content: string; sizeBytes?: number } | null = null;
  readCount = 0;

  pickFile(): Promise<PickedFile | null> {
    return this.faults.runCall('pickFile', () => {
      if (!this.file) {
        return null;
      }
      const { content, sizeBytes } = this.file;
      return {
        sizeBytes: sizeBytes ?? new TextEncoder().encode(content).length,
        readText: () => {
          this.readCount += 1;
          return this.faults.runCall('readText', () => content);
        },
      };
    });
  }
}
