import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { ListRow } from '../../components/ListRow';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useColors } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../i18n/dateText';
import { restoreBackup, shareBackup } from '../../store/actions/backupActions';

function SaveBackupRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const lastBackupOn = useAppState(state => state.data.device.lastBackupOn);

  function saveBackup() {
    submitAction(async store => {
      if ((await shareBackup(store)) === 'shared') {
        showToast({ tone: 'success', message: t('backup.save.done') });
      }
    });
  }

  const lastBackupText =
    lastBackupOn === null
      ? t('backup.save.never')
      : t('backup.save.last', { date: formatDate(t, lastBackupOn, 'long') });
  return (
    <ListRow
      icon="content-save-outline"
      title={t('backup.save.title')}
      subtitle={isSubmitting ? t('backup.save.progress') : lastBackupText}
      trailing={
        isSubmitting && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={saveBackup}
    />
  );
}

export function BackupRows() {
  const { t } = useTranslation();
  const store = useAppStore();
  const data = useAppState(state => state.data);
  const flow = useRestoreFlow(backup => restoreBackup(store, backup));
  return (
    <>
      <SaveBackupRow />
      <ListRow
        icon="file-restore-outline"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.hint')}
        onPress={flow.pickBackup}
      />
      <RestoreSheet flow={flow} currentData={data} />
    </>
  );
}
