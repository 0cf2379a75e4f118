import { APP_KEY, appRecordSchema } from '../../src/store/persistence/records';
import { createInstant } from '../../test/builders';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { seedScenario } from '../scenarios/scenarios';
import { BrowserStorage } from './BrowserStorage';
import { connectFileServices } from './connectFileServices';
import { connectHolidaySource } from './connectHolidaySource';
import type { PreviewOptions } from './previewOptions';

const CLOCK_INTERVAL_MS = 50;

export interface PreviewServices extends FakeServices {
  storage: BrowserStorage;
}

declare global {
  interface Window {
    /** Lets browser tests and the screenshot script drive the stand-ins. */
    previewServices: PreviewServices;
  }
}

function runClock({ clock }: FakeServices): void {
  let lastTime = Date.now();
  setInterval(() => {
    const time = Date.now();
    clock.advanceBy(time - lastTime);
    lastTime = time;
  }, CLOCK_INTERVAL_MS);
}

function connectLifecycle({ lifecycle }: FakeServices): void {
  document.addEventListener('visibilitychange', () =>
    document.hidden ? lifecycle.enterBackground() : lifecycle.enterForeground(),
  );
}

/** The stand-ins forget on reload, so they take the subscription and the calendar permission from the stored data. */
async function restoreFakes({
  storage,
  billing,
  calendar,
}: FakeServices): Promise<void> {
  const { [APP_KEY]: json } = await storage.getMany([APP_KEY]);
  const record = appRecordSchema.parse(JSON.parse(json ?? ''));
  billing.isSubscribed = record.device.entitlement?.isPro ?? false;
  if (record.settings.calendarSync) {
    calendar.permissionState = 'granted';
  }
}

/** Each scenario keeps its own data in the browser, and is seeded when that is empty. */
export async function createPreviewServices(
  options: PreviewOptions,
): Promise<PreviewServices> {
  const browserLanguage = navigator.language.startsWith('ja') ? 'ja' : 'en';
  const services = {
    ...createFakeServices({
      now: options.today ? createInstant(options.today) : new Date(),
      language: options.language ?? browserLanguage,
    }),
    platform: options.platform,
    storage: new BrowserStorage(options.scenario),
  };
  await services.storage.loadEntries();
  if (services.storage.entries.size === 0) {
    await seedScenario(options.scenario, services);
  } else {
    await restoreFakes(services);
  }
  if (services.billing.isSubscribed) {
    services.reminders.permissionState = 'granted';
  }
  runClock(services);
  connectLifecycle(services);
  connectFileServices(services);
  connectHolidaySource(services);
  return services;
}
