import type { HolidaySource } from '../../src/services/HolidaySource';
import { FaultInjector } from './FaultInjector';

export class FakeHolidaySource implements HolidaySource {
  faults = new FaultInjector<HolidaySource>();
  /** The published file. While null, a download rejects. */
  fileContent: string | null = null;
  requestCount = 0;

  downloadHolidayFile(): Promise<string> {
    this.requestCount += 1;
    return this.faults.runCall('downloadHolidayFile', () => {
      if (this.fileContent === null) {
        throw new Error('No holiday file is published: fileContent=null');
      }
      return this.fileContent;
    });
  }
}
