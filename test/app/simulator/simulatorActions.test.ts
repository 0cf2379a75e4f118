import { MAX_RUN_COUNT } from '../../../src/domain/simulator/simulationRun';
import { ProRequiredError } from '../../../src/store/access';
import { deleteCompany } from '../../../src/store/actions/companyActions';
import {
  deleteSimulationRun,
  runSimulation,
} from '../../../src/store/actions/simulatorActions';
import type { AppStore } from '../../../src/store/appStore';
import { buildSimulationRun } from '../../buildSimulationRun';
import { createTestStore } from '../../createTestStore';

const REQUEST = buildSimulationRun();

function listRunIds(store: AppStore): string[] {
  return store.state.getState().data.simulationRuns.map(({ id }) => id);
}

function expectProRequired(store: AppStore): Promise<void> {
  return expect(runSimulation(store, 'next', REQUEST)).rejects.toThrow(
    ProRequiredError,
  );
}

test('submitting one run twice saves it once and needs no Pro', async () => {
  const { store } = createTestStore();

  await Promise.all([
    runSimulation(store, 'first', REQUEST),
    runSimulation(store, 'first', REQUEST),
  ]);

  expect(listRunIds(store)).toEqual(['first']);
});

test('an invalid request spends nothing', async () => {
  const { store } = createTestStore();
  await expect(
    runSimulation(store, 'invalid', { ...REQUEST, sales: -1 }),
  ).rejects.toThrow('sales');

  await runSimulation(store, 'valid', REQUEST);

  expect(listRunIds(store)).toEqual(['valid']);
});

test('a run at midnight on 1 January in Japan counts for the new year', async () => {
  const run = buildSimulationRun({ runAt: '2026-12-31T15:00:00.000Z' });

  await expectProRequired(createTestStore({ simulationRuns: [run] }).store);
});

test('a run just before that midnight does not', async () => {
  const run = buildSimulationRun({ runAt: '2026-12-31T14:59:59.000Z' });
  const { store } = createTestStore({ simulationRuns: [run] });

  await runSimulation(store, 'next', REQUEST);

  expect(listRunIds(store)).toEqual([run.id, 'next']);
});

test('deleting the company does not return the allowance', async () => {
  const { store } = createTestStore();
  await runSimulation(store, 'first', REQUEST);

  await deleteCompany(store, REQUEST.companyId);

  await expectProRequired(store);
});

test('deleting a restored run does not return the allowance', async () => {
  const run = buildSimulationRun();
  const { store } = createTestStore({ simulationRuns: [run] });

  await deleteSimulationRun(store, run.id);

  await expectProRequired(store);
});

test('a run beyond the limit replaces the oldest', async () => {
  const simulationRuns = Array.from({ length: MAX_RUN_COUNT }, (_, index) => ({
    ...REQUEST,
    id: `run-${index}`,
  }));
  const { store } = createTestStore({ isPro: true, simulationRuns });
  const previousIds = listRunIds(store);

  await runSimulation(store, 'next', REQUEST);

  expect(listRunIds(store)).toEqual([...previousIds.slice(1), 'next']);
});
