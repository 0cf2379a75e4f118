import type { AppData } from '../../store/appData';

export function RecoveryRestoreButton(_props: {
  readableData: AppData;
  onReplaceData: (data: AppData) => Promise<void>;
}) {
  return null;
}
