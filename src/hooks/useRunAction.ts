import { useCallback, useRef, useState } from 'react';
import { i18n } from '../i18n/i18n';
import { ProRequiredError } from '../store/access';
import type { AppStore } from '../store/appStore';
import { useAppStore } from './useAppStore';
import { usePaywall } from './usePaywall';
import { useToast } from './useToast';

/** A store action, followed by whatever the screen does after it succeeds. */
export type Task = (store: AppStore) => unknown;

/**
 * Returns a function that runs a task and never rejects. If the task needs Pro, the Paywall
 * opens and the task runs again after a purchase. Any other failure shows the save error.
 */
export function useRunAction(): (task: Task) => Promise<void> {
  const store = useAppStore();
  const showToast = useToast();
  const { openPaywall } = usePaywall();
  return useCallback(
    async function runAction(task: Task) {
      try {
        await task(store);
      } catch (error) {
        if (error instanceof ProRequiredError) {
          openPaywall(error.feature, () => runAction(task));
        } else {
          showToast({ tone: 'error', message: i18n.t('common.saveFailed') });
        }
      }
    },
    [store, showToast, openPaywall],
  );
}

/** `useRunAction` for a saving button: a press while the task is running is ignored. */
export function useSubmitAction() {
  const runAction = useRunAction();
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitAction(task: Task): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSubmitting(true);
    await runAction(task);
    isRunning.current = false;
    setIsSubmitting(false);
  }

  return { submitAction, isSubmitting };
}
