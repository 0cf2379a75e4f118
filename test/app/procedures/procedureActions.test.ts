import { ProRequiredError } from '../../../src/store/access';
import {
  deleteProcedure,
  saveProcedure,
} from '../../../src/store/actions/procedureActions';
import { buildCompanyData } from '../../builders';
import { createTestStore } from '../../createTestStore';
import { ACCEPTED, buildFirstHire } from '../../procedureBuilders';

const HIRE = buildFirstHire('2027-01-18');

/** Without Pro, so `company-2` is read-only. */
function createStore() {
  const companies = [buildCompanyData(), buildCompanyData({ id: 'company-2' })];
  const { store, services } = createTestStore({ companies });
  return {
    store,
    services,
    getCompanyData: () => store.state.getState().data.companies[0],
  };
}

test('two saves at once store one procedure', async () => {
  const { store, getCompanyData } = createStore();

  await Promise.all([
    saveProcedure(store, 'company-1', HIRE, ACCEPTED),
    saveProcedure(store, 'company-1', HIRE, ACCEPTED),
  ]);

  expect(getCompanyData()?.procedures).toEqual([HIRE]);
});

test('two deletions at once give the result of one', async () => {
  const { store, getCompanyData } = createStore();
  const expected = getCompanyData();
  await saveProcedure(store, 'company-1', HIRE, ACCEPTED);

  await Promise.all([
    deleteProcedure(store, 'company-1', HIRE.id, ACCEPTED),
    deleteProcedure(store, 'company-1', HIRE.id, ACCEPTED),
  ]);

  expect(getCompanyData()).toEqual(expected);
});

test('a failed write changes neither the procedures nor the profile', async () => {
  const { store, services, getCompanyData } = createStore();
  const expected = getCompanyData();
  services.storage.faults.setMode('fail', 'setMany');

  await expect(
    saveProcedure(store, 'company-1', HIRE, ACCEPTED),
  ).rejects.toThrow();

  expect(getCompanyData()).toBe(expected);
});

test('a read-only company refuses a save', async () => {
  await expect(
    saveProcedure(createStore().store, 'company-2', HIRE, ACCEPTED),
  ).rejects.toThrow(ProRequiredError);
});

test('a read-only company refuses a deletion', async () => {
  await expect(
    deleteProcedure(createStore().store, 'company-2', HIRE.id, ACCEPTED),
  ).rejects.toThrow(ProRequiredError);
});
