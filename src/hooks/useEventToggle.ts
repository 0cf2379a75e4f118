import { useCallback } from 'react';
import type { TaxEvent } from '../domain/events/taxEvent';
import { i18n } from '../i18n/i18n';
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
          message: i18n.t(wasOpen ? 'event.markedDone' : 'event.reopened'),
          action: {
            label: i18n.t('common.undo'),
            onPress: () => runAction(() => undoToggle(store, event)),
          },
        });
      }),
    [runAction, showToast],
  );
}
