import type { TaxEvent } from '../src/domain/events/taxEvent';
import { createEventUrl } from '../src/domain/links/appLinks';
import type { AppStore } from '../src/store/appStore';
import { loadStore } from '../src/store/loadStore';
import { RECONCILE_DELAY_MS } from '../src/store/reconcilers/startReconcilers';
import { startBackgroundTasks } from '../src/store/startBackgroundTasks';
import { buildCompanyData, type CompanyDataOptions } from './builders';
import type { FakeServices } from './fakes/createFakeServices';
import {
  advanceClock,
  createTestServices,
  launchApp,
  runAndFlush,
  type AppOptions,
} from './renderApp';
import { restoreTimeZone, setTimeZone } from './setTimeZone';

/** Puts the phone in Japan for each test of the file. */
export function setUpJapanTimeZone(): void {
  beforeEach(() => setTimeZone('Asia/Tokyo'));
  afterEach(restoreTimeZone);
}

/** Lets the runs that the last change scheduled start and, unless a service hangs, end. */
export async function waitForReconcilers(
  services: FakeServices,
): Promise<void> {
  await runAndFlush();
  await advanceClock(services, RECONCILE_DELAY_MS);
}

export async function enterForeground(services: FakeServices): Promise<void> {
  await runAndFlush(() => services.lifecycle.enterForeground());
  await waitForReconcilers(services);
}

/** Ends or renews the subscription in the store, and lets the app find out. */
export function setSubscribed(
  services: FakeServices,
  isSubscribed: boolean,
): Promise<void> {
  services.billing.isSubscribed = isSubscribed;
  return enterForeground(services);
}

/** By default a Pro user with one company, who has granted both permissions. */
export async function createProServices(
  options: AppOptions = {},
): Promise<FakeServices> {
  const services = await createTestServices({
    isPro: true,
    companies: [buildCompanyData({ today: options.today })],
    ...options,
  });
  services.reminders.permissionState = 'granted';
  services.calendar.permissionState = 'granted';
  return services;
}

/** Renders the app and waits for the runs at launch. */
export async function launchAndReconcile(
  services: FakeServices,
): Promise<FakeServices> {
  await launchApp(services);
  await waitForReconcilers(services);
  return services;
}

export async function renderProApp(options?: AppOptions) {
  return launchAndReconcile(await createProServices(options));
}

/** Starts the store and its background tasks without rendering, and waits for the runs at launch. */
export async function startStore(services: FakeServices): Promise<AppStore> {
  const result = await loadStore(services);
  if (result.status !== 'ready') {
    throw new Error(`Expected a ready store, got status=${result.status}`);
  }
  startBackgroundTasks(result.store);
  await waitForReconcilers(services);
  return result.store;
}

export async function startProStore(options?: AppOptions) {
  const services = await createProServices(options);
  return { services, store: await startStore(services) };
}

/** Opens Event detail as a pressed notification does. */
export function openEventDetail(
  services: FakeServices,
  event: TaxEvent,
): Promise<void> {
  return runAndFlush(() =>
    services.incomingLinks.sendUrl(createEventUrl(event.id)),
  );
}

/** The offsets of the pending reminders of `event`, in firing order. */
export function listPendingOffsets(
  services: FakeServices,
  event: TaxEvent,
): number[] {
  return services.reminders
    .getPendingNotifications()
    .flatMap(({ reminders }) => reminders)
    .filter(({ eventId }) => eventId === event.id)
    .map(({ offsetDays }) => offsetDays);
}

export function listEventEntries(services: FakeServices, event: TaxEvent) {
  return services.calendar
    .getEntries()
    .filter(({ url }) => url === createEventUrl(event.id));
}

/** A company with a hire on 2027-01-15 named 佐藤, and the memo "secret" on every event. */
export function buildCompanyWithPrivateText(options?: CompanyDataOptions) {
  const data = buildCompanyData({
    hasEmployees: true,
    procedures: [
      {
        id: 'hire-1',
        type: 'hire',
        date: '2027-01-15',
        personName: '佐藤',
        hasSocialInsurance: true,
        hasDependants: false,
        hasEmploymentInsurance: true,
        isFirstEmployee: false,
      },
    ],
    ...options,
  });
  const events = data.events.map(event => ({ ...event, memo: 'secret' }));
  return { ...data, events };
}
