import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import type { AppStore } from '../../store/appStore';
import type { Outcome } from '../../store/reconcilers/reconciler';

type ReminderAction = (store: AppStore) => Promise<Outcome>;

/** `useRunAction` for an action that waits for the device: any outcome but success shows a toast. */
export function useReminderAction(): (action: ReminderAction) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  return action =>
    runAction(async store => {
      const outcome = await action(store);
      if (outcome !== 'succeeded') {
        const message =
          outcome === 'permissionDenied'
            ? t('reminders.off.title')
            : t('reminders.changeFailed');
        showToast({ tone: 'error', message });
      }
    });
}
