import type { IsoDate } from '../../src/domain/dates/isoDate';
import type {
  WidgetData,
  WidgetSnapshot,
} from '../../src/domain/widget/widgetData';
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

  getData(): WidgetData | null {
    return this.json === null ? null : JSON.parse(this.json);
  }

  /** What the widgets would draw on `date`. */
  getSnapshot(date: IsoDate): WidgetSnapshot | undefined {
    return this.getData()?.snapshots.find(snapshot => snapshot.date === date);
  }
}
