import { isDeepStrictEqual } from 'node:util';
import type { AppData } from '../../src/store/appData';
import type { AppStore } from '../../src/store/appStore';
import { DEVICE_TIMEOUT_MS } from '../../src/store/reconcilers/reconciler';
import { RECONCILE_DELAY_MS } from '../../src/store/reconcilers/startReconcilers';
import {
  buildAppData,
  buildCompanyData,
  createInstant,
  seedServices,
  TODAY,
} from '../builders';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { flushPromises } from '../flushPromises';
import { launchProcess, type AppProcess } from './appProcess';
import { readUserInputs, type UserInputs } from './userInputs';

export const FAULTY_SERVICES = [
  'storage',
  'reminders',
  'calendar',
  'billing',
  'widgetStore',
] as const;

// Enough for the longest timeout, that of a purchase, with other timeouts queued before it.
const MAX_TIMEOUT_COUNT = 60;

/** One installation under test, with the model of what its user was told is saved. */
export class ModelRun {
  acknowledgedInputs: UserInputs = {};
  /** The results of actions that reported a failure. A write that timed out may still land. */
  private unacknowledgedInputs: UserInputs[] = [];
  backup?: { json: string; inputs: UserInputs };
  private lastId = 0;

  private constructor(
    readonly services: FakeServices,
    private process: AppProcess,
  ) {}

  static async start(isPro: boolean): Promise<ModelRun> {
    const services = createFakeServices({
      now: createInstant(TODAY),
      language: 'ja',
    });
    services.reminders.permissionState = 'granted';
    services.calendar.permissionState = 'granted';
    const companies = [buildCompanyData({ hasEmployees: true })];
    await seedServices(
      services,
      buildAppData({ companies, isPro, settings: { calendarSync: isPro } }),
    );
    return new ModelRun(services, await launchProcess(services));
  }

  get store(): AppStore {
    return this.process.store;
  }

  get data(): AppData {
    return this.store.state.getState().data;
  }

  createId(prefix: string): string {
    return `${prefix}${++this.lastId}`;
  }

  async runReconcilers(): Promise<void> {
    await flushPromises();
    this.services.clock.advanceBy(RECONCILE_DELAY_MS);
    await flushPromises();
  }

  /** Advances the clock through timeouts until `action` settles. Resolves to whether it succeeded. */
  async settleAction(action: Promise<unknown>): Promise<boolean> {
    let hasSucceeded: boolean | undefined;
    action.then(
      () => (hasSucceeded = true),
      () => (hasSucceeded = false),
    );
    for (let count = 0; count < MAX_TIMEOUT_COUNT; count++) {
      await flushPromises();
      if (hasSucceeded !== undefined) {
        return hasSucceeded;
      }
      this.services.clock.advanceBy(DEVICE_TIMEOUT_MS);
    }
    throw new Error(
      `The action did not settle within ${MAX_TIMEOUT_COUNT} timeouts`,
    );
  }

  /** Runs a saving action. `expectedInputs` is the model if the app acknowledges it. */
  async saveChange(
    action: Promise<unknown>,
    expectedInputs = this.acknowledgedInputs,
  ): Promise<void> {
    if (await this.settleAction(action)) {
      this.acknowledgedInputs = expectedInputs;
      this.unacknowledgedInputs = [];
    } else {
      this.unacknowledgedInputs.push(expectedInputs);
    }
  }

  async restartApp(): Promise<void> {
    const { storage } = this.services;
    this.process.kill();
    storage.faults.setMode('succeed');
    storage.faults.completeHungCalls();
    await flushPromises();
    this.process = await launchProcess(this.services);

    const loadedInputs = readUserInputs(this.data);
    this.acknowledgedInputs =
      this.unacknowledgedInputs.find(inputs =>
        isDeepStrictEqual(inputs, loadedInputs),
      ) ?? this.acknowledgedInputs;
    this.unacknowledgedInputs = [];
  }

  /** Ends every fault and refusal, then returns to the app. */
  async recoverServices(): Promise<void> {
    const { services } = this;
    services.reminders.permissionState = 'granted';
    services.calendar.permissionState = 'granted';
    for (const name of FAULTY_SERVICES) {
      services[name].faults.setMode('succeed');
      services[name].faults.completeHungCalls();
    }
    await flushPromises();
    services.lifecycle.enterForeground();
    await this.runReconcilers();
  }

  stop(): void {
    this.process.kill();
  }
}
