import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaxEvent } from '../domain/events/taxEvent';
import {
  reopenEvent,
  restoreDoneEvent,
  toggleEventStatus,
} from '../store/actions/eventActions';
import { useRunAction } from './useRunAction';
import { useToast } from './useToast';

/** Returns a function that marks an event done or reopens it, and offers Undo. */
export function useEventToggle(): (event: TaxEvent) => void {
  const runAction = useRunAction();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    event =>
      runAction(async store => {
        if (!(await toggleEventStatus(store, event))) {
          return;
        }
        const wasOpen = event.status === 'open';
        const undoToggle = wasOpen ? reopenEvent : restoreDoneEvent;
        showToast({
          tone: wasOpen ? 'success' : 'info',
          message: t(wasOpen ? 'event.markedDone' : 'event.reopened'),
          action: {
            label: t('common.undo'),
            onPress: () => runAction(() => undoToggle(store, event)),
          },
        });
      }),
    [runAction, showToast, t],
  );
}
