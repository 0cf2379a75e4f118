import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import type { CompanyData } from '../src/domain/company/companyData';
import type { IsoDate } from '../src/domain/dates/isoDate';
import type { Language } from '../src/domain/language';
import type { AppData } from '../src/store/appData';
import { readData } from '../src/store/persistence/readData';
import {
  buildAppData,
  buildCompanyData,
  createInstant,
  seedServices,
  TODAY,
  type AppDataOptions,
} from './builders';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import { flushPromises } from './flushPromises';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export interface AppOptions extends AppDataOptions {
  today?: IsoDate;
  language?: Language;
}

/** Builds the fakes. Without `companies` the storage is that of a fresh install. */
export async function createTestServices({
  today = TODAY,
  language = 'en',
  ...dataOptions
}: AppOptions = {}): Promise<FakeServices> {
  const services = createFakeServices({ now: createInstant(today), language });
  if (dataOptions.companies) {
    await seedServices(services, buildAppData(dataOptions));
  }
  return services;
}

/** Runs `action`, then lets every promise that does not wait for the fake clock settle. */
export function runAndFlush(action: () => unknown = () => {}): Promise<void> {
  return act(async () => {
    action();
    await flushPromises();
  });
}

export async function launchApp(services: FakeServices): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await runAndFlush();
}

export async function renderApp(options?: AppOptions): Promise<FakeServices> {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Starts on Home, by default with "Sample KK" and without Pro. */
export function renderHome(options?: AppOptions): Promise<FakeServices> {
  return renderApp({ companies: [buildCompanyData()], ...options });
}

export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await launchApp(services);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export type Role = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';

let lastPressTimeMs = 0;

/** Presses the one visible control with this role and accessible name, `delayMs` after the last press and at the same point. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button',
  delayMs = 1000,
): Promise<void> {
  lastPressTimeMs += delayMs;
  await fireEvent.press(screen.getByRole(role, { name }), {
    timeStamp: lastPressTimeMs,
  });
  await runAndFlush();
}

export function typeText(label: string | RegExp, text: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export function advanceClock(
  services: FakeServices,
  durationMs: number,
): Promise<void> {
  return runAndFlush(() => services.clock.advanceBy(durationMs));
}

/** Moves the clock to `date` while the app is suspended, then brings the app to the foreground. */
export function resumeOn(services: FakeServices, date: IsoDate): Promise<void> {
  return runAndFlush(() => {
    services.lifecycle.enterBackground();
    services.clock.setNow(createInstant(date));
    services.lifecycle.enterForeground();
  });
}

/** What a relaunch would read. */
export async function readSavedData(services: FakeServices): Promise<AppData> {
  const result = await readData(services.storage);
  if (result.status !== 'complete') {
    throw new Error(
      `Expected complete stored data, got status=${result.status}`,
    );
  }
  return result.data;
}

/** The oldest company as a relaunch would read it. */
export async function readCompanyData(
  services: FakeServices,
): Promise<CompanyData> {
  const [companyData] = (await readSavedData(services)).companies;
  if (!companyData) {
    throw new Error('Expected a stored company, got none');
  }
  return companyData;
}

export async function readCompanyNames(
  services: FakeServices,
): Promise<string[]> {
  const { companies } = await readSavedData(services);
  return companies.map(({ company }) => company.name);
}
