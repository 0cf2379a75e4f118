import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { PreviewGradient } from '../../dev/fakes/PreviewGradient';
import { PreviewHourPicker } from '../../dev/fakes/PreviewHourPicker';
import type { Language } from '../../src/domain/language';
import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeCalendarSync } from './FakeCalendarSync';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHolidaySource } from './FakeHolidaySource';
import { FakeIncomingLinks } from './FakeIncomingLinks';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeLocale } from './FakeLocale';
import { FakePdfRenderer } from './FakePdfRenderer';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeStorage } from './FakeStorage';
import { FakeWidgetStore } from './FakeWidgetStore';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  lifecycle: FakeAppLifecycle;
  locale: FakeLocale;
  reminders: FakeReminderScheduler;
  calendar: FakeCalendarSync;
  billing: FakeBilling;
  pdfRenderer: FakePdfRenderer;
  fileSharing: FakeFileSharing;
  filePicker: FakeFilePicker;
  linkOpener: FakeLinkOpener;
  incomingLinks: FakeIncomingLinks;
  connectivity: FakeConnectivity;
  holidaySource: FakeHolidaySource;
  widgetStore: FakeWidgetStore;
}

interface FakeServicesOptions {
  now: Date;
  language: Language;
}

/** Builds an online iPhone with a fresh install: no data, no subscription, no permission asked. */
export function createFakeServices({
  now,
  language,
}: FakeServicesOptions): FakeServices {
  const clock = new FakeClock(now);
  const fileSharing = new FakeFileSharing();
  return {
    platform: 'ios',
    storage: new FakeStorage(),
    clock,
    lifecycle: new FakeAppLifecycle(),
    locale: new FakeLocale(language),
    reminders: new FakeReminderScheduler(clock),
    calendar: new FakeCalendarSync(),
    billing: new FakeBilling(clock),
    pdfRenderer: new FakePdfRenderer(fileSharing),
    fileSharing,
    filePicker: new FakeFilePicker(),
    linkOpener: new FakeLinkOpener(),
    incomingLinks: new FakeIncomingLinks(),
    connectivity: new FakeConnectivity(),
    holidaySource: new FakeHolidaySource(),
    widgetStore: new FakeWidgetStore(),
    views: { Gradient: PreviewGradient, HourPicker: PreviewHourPicker },
  };
}
