import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { CalendarSync } from './CalendarSync';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { HolidaySource } from './HolidaySource';
import type { IncomingLinks } from './IncomingLinks';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { Locale } from './Locale';
import type { NativeViews } from './NativeViews';
import type { PdfRenderer } from './PdfRenderer';
import type { ReminderScheduler } from './ReminderScheduler';
import type { WidgetStore } from './WidgetStore';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** Selects the app store and the calendar behaviour that the texts describe. */
  platform: 'ios' | 'android';
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  locale: Locale;
  reminders: ReminderScheduler;
  calendar: CalendarSync;
  billing: Billing;
  pdfRenderer: PdfRenderer;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  linkOpener: LinkOpener;
  incomingLinks: IncomingLinks;
  connectivity: Connectivity;
  /** Null while the publisher settings have no holiday URL. */
  holidaySource: HolidaySource | null;
  widgetStore: WidgetStore;
  views: NativeViews;
}
