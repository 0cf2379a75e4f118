import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSystemSettings } from '../../components/reminders/useOpenSystemSettings';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast, type Toast } from '../../hooks/useToast';
import {
  disableCalendarSync,
  enableCalendarSync,
} from '../../store/actions/calendarActions';
import type { Outcome } from '../../store/reconcilers/reconciler';

/** Turns the sync on or off, one change at a time, and reports the outcome in a toast. */
export function useCalendarSync() {
  const { t } = useTranslation();
  const { submitAction, isSubmitting } = useSubmitAction();
  const showToast = useToast();
  const openSystemSettings = useOpenSystemSettings();
  const [requestedValue, setRequestedValue] = useState(false);

  const enableToasts: Record<Outcome, Toast> = {
    succeeded: { tone: 'success', message: t('reminders.calendar.enabled') },
    timedOut: { tone: 'info', message: t('reminders.calendar.timedOut') },
    failed: { tone: 'error', message: t('reminders.calendar.failed') },
    permissionDenied: {
      tone: 'error',
      message: t('reminders.calendar.denied'),
      action: {
        label: t('reminders.calendar.deniedAction'),
        onPress: openSystemSettings,
      },
    },
  };

  function enableSync(): Promise<void> {
    return submitAction(async store => {
      setRequestedValue(true);
      showToast(enableToasts[await enableCalendarSync(store)]);
    });
  }

  function disableSync(): Promise<void> {
    return submitAction(async store => {
      setRequestedValue(false);
      if ((await disableCalendarSync(store)) !== 'succeeded') {
        showToast({
          tone: 'info',
          message: t('reminders.calendar.removalFailed'),
        });
      }
    });
  }

  return {
    enableSync,
    disableSync,
    /** The value that the switch is changing to, or null. */
    pendingValue: isSubmitting ? requestedValue : null,
  };
}
