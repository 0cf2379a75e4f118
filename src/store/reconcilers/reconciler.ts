import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Progress } from '../../domain/events/eventQueries';
import type { Clock } from '../../services/Clock';
import { PermissionDeniedError } from '../../services/PermissionDeniedError';
import { TimeoutError, withTimeout } from '../../services/withTimeout';

export const DEVICE_TIMEOUT_MS = 10_000;

/** A permission prompt waits for the user's answer. */
export const PROMPT_TIMEOUT_MS = 120_000;

/** Limits how often progress is published, and thus rendered. */
export const PROGRESS_INTERVAL_MS = 200;

export type Outcome = 'succeeded' | 'permissionDenied' | 'timedOut' | 'failed';

export interface ReconcilerStatus {
  /** Null until the first run has ended. */
  lastOutcome: Outcome | null;
  /** Null unless a run is reporting its progress. */
  progress: Progress | null;
}

export interface Reconciler {
  status: StoreApi<ReconcilerStatus>;
  /**
   * Brings the device in line with the current state, after any run in progress. Calls that
   * wait for the same run share the next one. Never rejects.
   */
  reconcile(): Promise<Outcome>;
}

export interface RunContext {
  /** Rejects with `TimeoutError` after `DEVICE_TIMEOUT_MS`, which ends the run. */
  callDevice<Result>(call: Promise<Result>): Promise<Result>;
  reportProgress(progress: Progress): void;
}

/** Resolves to how `operation` settled. Never rejects. */
export async function getOutcome(
  operation: Promise<unknown>,
): Promise<Outcome> {
  try {
    await operation;
    return 'succeeded';
  } catch (error) {
    if (error instanceof PermissionDeniedError) {
      return 'permissionDenied';
    }
    return error instanceof TimeoutError ? 'timedOut' : 'failed';
  }
}

/** Returns a reconciler that runs `applyDifference` one call at a time. */
export function createReconciler(
  clock: Clock,
  applyDifference: (context: RunContext) => Promise<void>,
): Reconciler {
  const status = createStore<ReconcilerStatus>(() => ({
    lastOutcome: null,
    progress: null,
  }));
  let lastRun: Promise<Outcome> = Promise.resolve('succeeded');
  let isRunQueued = false;
  let lastProgressTime = 0;

  /** A call that completes after its timeout can undo a run that has succeeded since. */
  async function repeatSucceededRun(): Promise<void> {
    if ((await lastRun) === 'succeeded') {
      reconcile();
    }
  }

  async function callDevice<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await withTimeout(call, DEVICE_TIMEOUT_MS, clock);
    } catch (error) {
      call.then(repeatSucceededRun, () => {});
      throw error;
    }
  }

  function reportProgress(progress: Progress): void {
    const time = clock.getNow().getTime();
    if (time - lastProgressTime >= PROGRESS_INTERVAL_MS) {
      lastProgressTime = time;
      status.setState({ progress });
    }
  }

  async function startRun(): Promise<Outcome> {
    isRunQueued = false;
    lastProgressTime = 0;
    const outcome = await getOutcome(
      applyDifference({ callDevice, reportProgress }),
    );
    status.setState({ lastOutcome: outcome, progress: null });
    return outcome;
  }

  function reconcile(): Promise<Outcome> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun);
    }
    return lastRun;
  }

  return { status, reconcile };
}
