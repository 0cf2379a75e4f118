import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Returns a function that opens the app's page in the system settings, or says that it could not. */
export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const showToast = useToast();
  return () =>
    linkOpener.openSystemSettings().catch(() =>
      showToast({
        tone: 'error',
        message: t('reminders.openSettingsFailed'),
      }),
    );
}
