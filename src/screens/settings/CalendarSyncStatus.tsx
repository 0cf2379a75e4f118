import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppStore } from '../../hooks/useAppStore';
import { SettingsPanel } from './SettingsPanel';

/** A run that writes fewer entries ends before its progress could be read. */
const MIN_PROGRESS_COUNT = 10;

interface CalendarSyncStatusProps {
  /** While the switch is changing, its toast reports a failure instead. */
  isChanging: boolean;
  onAllowAccess: () => void;
}

/** The progress of a long sync, or why the last one did not complete. */
export function CalendarSyncStatus({
  isChanging,
  onAllowAccess,
}: CalendarSyncStatusProps) {
  const { t } = useTranslation();
  const reconciler = useAppStore().reconcilers.calendar;
  const { lastOutcome, progress } = useStore(reconciler.status);

  if (progress && progress.totalCount >= MIN_PROGRESS_COUNT) {
    const label = t('reminders.calendar.progress', { ...progress });
    return (
      <SettingsPanel>
        <AppText size="secondary" color="textSecondary">
          {label}
        </AppText>
        <ProgressBar label={label} trackColor="tint" {...progress} />
      </SettingsPanel>
    );
  }
  if (isChanging || lastOutcome === null || lastOutcome === 'succeeded') {
    return null;
  }
  const reason = lastOutcome === 'permissionDenied' ? 'noAccess' : 'outOfDate';
  const action =
    reason === 'noAccess'
      ? {
          label: t('reminders.calendar.noAccess.action'),
          onPress: onAllowAccess,
        }
      : { label: t('common.retry'), onPress: reconciler.reconcile };
  return (
    <SettingsPanel>
      <Notice
        tone="warning"
        title={t(`reminders.calendar.${reason}.title`)}
        message={t(`reminders.calendar.${reason}.message`)}
        actions={[action]}
      />
    </SettingsPanel>
  );
}
