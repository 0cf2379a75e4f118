import { createAppStore } from '../src/store/appStore';
import {
  buildAppData,
  buildCompanyData,
  createInstant,
  TODAY,
  type AppDataOptions,
} from './builders';
import { createFakeServices } from './fakes/createFakeServices';

/** A store without background tasks, by default with one company and without Pro. */
export function createTestStore(options: AppDataOptions = {}) {
  const services = createFakeServices({
    now: createInstant(TODAY),
    language: 'en',
  });
  const data = buildAppData({ companies: [buildCompanyData()], ...options });
  return { services, store: createAppStore(services, data) };
}
