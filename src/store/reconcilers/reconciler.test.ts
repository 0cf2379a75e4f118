import { createInstant, TODAY } from '../../../test/builders';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FaultInjector } from '../../../test/fakes/FaultInjector';
import { flushPromises } from '../../../test/flushPromises';
import { createReconciler, DEVICE_TIMEOUT_MS } from './reconciler';

/** A reconciler whose every run makes one device call, which hangs. */
function createHangingReconciler() {
  const clock = new FakeClock(createInstant(TODAY));
  const faults = new FaultInjector<{ write: unknown }>();
  faults.setMode('hang');
  const reconciler = createReconciler(clock, ({ callDevice }) =>
    callDevice(faults.runCall('write', () => {})),
  );
  return { clock, faults, reconciler };
}

test('a run does not start while another is in progress', async () => {
  const { faults, reconciler } = createHangingReconciler();
  reconciler.reconcile();
  await flushPromises();

  reconciler.reconcile();
  await flushPromises();

  expect(faults.hungCallCount).toBe(1);
});

test('the requests made during a run share the next run', async () => {
  const { reconciler } = createHangingReconciler();
  const firstRun = reconciler.reconcile();
  await flushPromises();

  const secondRun = reconciler.reconcile();

  expect(secondRun).not.toBe(firstRun);
  expect(reconciler.reconcile()).toBe(secondRun);
});

test('a hung call ends the run at the timeout', async () => {
  const { clock, reconciler } = createHangingReconciler();
  const run = reconciler.reconcile();
  await flushPromises();

  clock.advanceBy(DEVICE_TIMEOUT_MS);

  expect(await run).toBe('timedOut');
});

test('a service that always answers late causes no further run', async () => {
  const { clock, faults, reconciler } = createHangingReconciler();
  reconciler.reconcile();
  await flushPromises();
  clock.advanceBy(DEVICE_TIMEOUT_MS);
  await flushPromises();

  faults.completeHungCalls();
  await flushPromises();

  expect(faults.hungCallCount).toBe(0);
});
