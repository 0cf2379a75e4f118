import type { Services } from '../../src/services/Services';
import type { AppStore } from '../../src/store/appStore';
import { loadStore } from '../../src/store/loadStore';
import { startBackgroundTasks } from '../../src/store/startBackgroundTasks';
import type { FakeServices } from '../fakes/createFakeServices';

export interface AppProcess {
  store: AppStore;
  /** After this, nothing that the process started reaches a service. */
  kill(): void;
}

/** Loads the store and starts its background tasks, as a launch does. */
export async function launchProcess(fakes: FakeServices): Promise<AppProcess> {
  let isAlive = true;

  function guardCalls<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, method) =>
        (...parameters: unknown[]) =>
          isAlive
            ? Reflect.apply(
                Reflect.get(target, method) as () => unknown,
                target,
                parameters,
              )
            : new Promise(() => {}),
    });
  }

  const services: Services = {
    ...fakes,
    storage: guardCalls(fakes.storage),
    reminders: guardCalls(fakes.reminders),
    calendar: guardCalls(fakes.calendar),
    billing: guardCalls(fakes.billing),
    widgetStore: guardCalls(fakes.widgetStore),
  };
  const result = await loadStore(services);
  if (result.status !== 'ready') {
    throw new Error(`The store did not load: status=${result.status}`);
  }
  const stopTasks = startBackgroundTasks(result.store);
  return {
    store: result.store,
    kill() {
      stopTasks();
      isAlive = false;
    },
  };
}
