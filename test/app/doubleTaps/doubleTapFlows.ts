import type { FakeServices } from '../../fakes/createFakeServices';
import type { FaultInjector } from '../../fakes/FaultInjector';
import { pressControl, runAndFlush, type Role } from '../../renderApp';

type Name = string | RegExp;

const SECOND_TAP_DELAY_MS = 150;

/** The second tap of a double tap, on the control that is now under the finger. */
export function pressSecondTap(name: Name, role?: Role): Promise<void> {
  return pressControl(name, role, SECOND_TAP_DELAY_MS);
}

/** Runs `action` while `method` hangs, then completes the calls. Resolves to their count. */
export async function runWhileHanging<Service>(
  faults: FaultInjector<Service>,
  method: keyof Service,
  action: () => Promise<void>,
): Promise<number> {
  faults.setMode('hang', method);
  await action();
  const callCount = faults.hungCallCount;
  faults.setMode('succeed');
  await runAndFlush(() => faults.completeHungCalls());
  return callCount;
}

export async function pressTwice(name: Name, role?: Role): Promise<void> {
  await pressControl(name, role);
  await pressSecondTap(name, role);
}

/** Both presses come before the first write settles. */
export async function pressTwiceDuringWrite(
  { storage }: FakeServices,
  name: Name,
  role?: Role,
): Promise<void> {
  await runWhileHanging(storage.faults, 'setMany', () =>
    pressTwice(name, role),
  );
}
