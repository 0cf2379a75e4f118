import { RestoreButton } from '../../components/backup/RestoreButton';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { restoreBackup } from '../../store/actions/backupActions';

export function OnboardingRestoreButton() {
  const store = useAppStore();
  const data = useAppState(state => state.data);
  return (
    <RestoreButton
      variant="text"
      currentData={data}
      onRestore={backup => restoreBackup(store, backup)}
    />
  );
}
