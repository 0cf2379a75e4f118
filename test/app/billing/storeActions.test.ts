import { createCorrection } from '../../../src/domain/company/companyEdit';
import type { Entitlement } from '../../../src/domain/entitlement';
import { isPro, ProRequiredError } from '../../../src/store/access';
import {
  purchasePro,
  refreshEntitlement,
  restorePro,
  TRANSACTION_TIMEOUT_MS,
} from '../../../src/store/actions/billingActions';
import {
  addCompany,
  editCompany,
} from '../../../src/store/actions/companyActions';
import {
  markEventDone,
  saveMemo,
  setStepCompleted,
} from '../../../src/store/actions/eventActions';
import type { AppStore } from '../../../src/store/appStore';
import { buildCompany, buildCompanyData, getEvent } from '../../builders';
import { createTestStore } from '../../createTestStore';
import { flushPromises } from '../../flushPromises';
import { buildCompanies } from './billingFlows';

describe('without Pro', () => {
  const oldest = buildCompanyData();
  const second = buildCompanyData({ id: 'company-2' });
  const oldestEvent = getEvent(oldest, 'corporate_final');
  const secondEvent = getEvent(second, 'corporate_final');
  const edit = createCorrection(second.company, buildCompany({ name: 'New' }));

  test.each<[string, (store: AppStore) => Promise<void>]>([
    ['addCompany', store => addCompany(store, 'company-3', buildCompany())],
    ['editCompany', store => editCompany(store, 'company-2', edit)],
    ['markEventDone', store => markEventDone(store, secondEvent)],
    ['saveMemo', store => saveMemo(store, secondEvent, 'Paid')],
    [
      'setStepCompleted',
      store => setStepCompleted(store, oldestEvent, 0, true),
    ],
  ])('%s is refused and writes nothing', async (_, runAction) => {
    const { services, store } = createTestStore({
      companies: [oldest, second],
    });

    await expect(runAction(store)).rejects.toThrow(ProRequiredError);

    expect(services.storage.writes).toEqual([]);
  });
});

test('addCompany refuses a sixth company with Pro', async () => {
  const { store } = createTestStore({
    isPro: true,
    companies: buildCompanies(5),
  });

  await expect(addCompany(store, 'company-6', buildCompany())).rejects.toThrow(
    'companyCount=5',
  );
});

describe.each([
  { method: 'getCurrentEntitlement', runQuery: refreshEntitlement },
  { method: 'restorePurchases', runQuery: restorePro },
] as const)('a stale answer from $method', ({ method, runQuery }) => {
  test.each([false, true])(
    'does not undo a purchase that completed meanwhile, from isPro=%s',
    async wasPro => {
      const { services, store } = createTestStore({
        companies: [],
        isPro: wasPro,
      });
      const staleAnswer = await services.billing.getCurrentEntitlement();
      let resolveQuery: (answer: Entitlement) => void = () => {};
      services.billing[method] = () =>
        new Promise(resolve => {
          resolveQuery = resolve;
        });
      const query = runQuery(store);
      await purchasePro(store);

      resolveQuery(staleAnswer);
      await query;

      expect(isPro(store.state.getState().data)).toBe(true);
    },
  );
});

test('a restore that answers after its timeout is still saved', async () => {
  const { services, store } = createTestStore({ companies: [] });
  services.billing.isSubscribed = true;
  services.billing.faults.setMode('hang');
  const status = restorePro(store);
  services.clock.advanceBy(TRANSACTION_TIMEOUT_MS);

  services.billing.faults.completeHungCalls();
  await flushPromises();

  expect(await status).toBe('timedOut');
  expect(isPro(store.state.getState().data)).toBe(true);
});
