import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { requestNotificationPermission } from '../../store/actions/reminderActions';
import { Notice } from '../Notice';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useReminderAction } from './useReminderAction';

/** Tells a Pro user why reminders will not arrive, and what to do. Draws nothing while they will. */
export function ReminderNotice() {
  const { t } = useTranslation();
  const reconciler = useAppStore().reconcilers.reminders;
  const outcome = useStore(reconciler.status, status => status.lastOutcome);
  const permission = useAppState(state => state.notificationPermission);
  const runReminderAction = useReminderAction();
  const openSystemSettings = useOpenSystemSettings();

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('reminders.off.title')}
        message={t('reminders.off.message')}
        actions={[
          { label: t('reminders.openSettings'), onPress: openSystemSettings },
        ]}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        title={t('reminders.notAsked.title')}
        message={t('reminders.notAsked.message')}
        actions={[
          {
            label: t('reminders.notAsked.action'),
            onPress: () => runReminderAction(requestNotificationPermission),
          },
        ]}
      />
    );
  }
  if (outcome !== null && outcome !== 'succeeded') {
    return (
      <Notice
        tone="warning"
        title={t('reminders.outOfDate.title')}
        message={t('reminders.outOfDate.message')}
        actions={[
          {
            label: t('common.retry'),
            onPress: () => runReminderAction(reconciler.reconcile),
          },
        ]}
      />
    );
  }
  return null;
}
