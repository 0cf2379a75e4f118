import type { WidgetStore } from '../../src/services/WidgetStore';
import { FaultInjector } from './FaultInjector';

export class FakeWidgetStore implements WidgetStore {
  faults = new FaultInjector<WidgetStore>();
  /** The document that the widgets would read. */
  json: string | null = null;
  writeCount = 0;

  writeWidgetData(json: string): Promise<void> {
    return this.faults.runCall('writeWidgetData', () => {
      this.json = json;
      this.writeCount += 1;
    });
  }
}
