import { RestoreButton } from '../../components/backup/RestoreButton';
import type { Backup } from '../../domain/backup/backup';
import { createHolidayCalendar } from '../../domain/holidays/holidayCalendar';
import { useServices } from '../../hooks/useServices';
import { applyBackup } from '../../store/actions/backupActions';
import type { AppData } from '../../store/appData';

interface RecoveryRestoreButtonProps {
  readableData: AppData;
  onReplaceData: (data: AppData) => Promise<void>;
}

export function RecoveryRestoreButton({
  readableData,
  onReplaceData,
}: RecoveryRestoreButtonProps) {
  const { clock } = useServices();

  function replaceWithBackup(backup: Backup): Promise<void> {
    const context = {
      now: clock.getNow(),
      holidays: createHolidayCalendar(readableData.device.holidayFile),
    };
    return onReplaceData(applyBackup(readableData, backup, context));
  }

  return (
    <RestoreButton
      variant="outline"
      currentData={readableData}
      onRestore={replaceWithBackup}
    />
  );
}
