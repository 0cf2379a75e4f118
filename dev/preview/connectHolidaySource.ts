import type { Clock } from '../../src/services/Clock';
import { createHolidaySource } from '../../src/services/createHolidaySource';
import type { HolidaySource } from '../../src/services/HolidaySource';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { FakeHolidaySource } from '../../test/fakes/FakeHolidaySource';

/** Downloads `dev/public/holidays.json` with the app's real source, under the fake's fault modes. */
class PreviewHolidaySource extends FakeHolidaySource {
  private source: HolidaySource;

  constructor(clock: Clock) {
    super();
    this.source = createHolidaySource({ url: '/holidays.json', fetch, clock });
  }

  override downloadHolidayFile(): Promise<string> {
    this.requestCount += 1;
    return this.faults.runCall('downloadHolidayFile', () =>
      this.source.downloadHolidayFile(),
    );
  }
}

export function connectHolidaySource(services: FakeServices): void {
  services.holidaySource = new PreviewHolidaySource(services.clock);
}
