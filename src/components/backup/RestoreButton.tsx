import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import type { AppData } from '../../store/appData';
import { Button, type ButtonProps } from '../Button';
import { RestoreSheet } from './RestoreSheet';
import { useRestoreFlow } from './useRestoreFlow';

interface RestoreButtonProps {
  variant: ButtonProps['variant'];
  currentData: AppData;
  onRestore: (backup: Backup) => Promise<void>;
}

export function RestoreButton({
  variant,
  currentData,
  onRestore,
}: RestoreButtonProps) {
  const { t } = useTranslation();
  const flow = useRestoreFlow(onRestore);
  return (
    <>
      <Button
        label={t('backup.restore.title')}
        variant={variant}
        icon="file-restore-outline"
        onPress={flow.pickBackup}
      />
      <RestoreSheet flow={flow} currentData={currentData} />
    </>
  );
}
