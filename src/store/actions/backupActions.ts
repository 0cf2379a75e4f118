import { serializeBackup, type Backup } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertBackupSize, parseBackup } from '../../domain/backup/parseBackup';
import { getJapanDate } from '../../domain/dates/japanTime';
import {
  regenerateEvents,
  type GenerationContext,
} from '../../domain/events/regenerateEvents';
import type { Clock } from '../../services/Clock';
import type { PickedFile } from '../../services/FilePicker';
import type { ShareResult } from '../../services/FileSharing';
import { withTimeout } from '../../services/withTimeout';
import type { AppData } from '../appData';
import type { AppStore } from '../appStore';
import { splitIntoRecords } from '../persistence/records';
import { assignDeviceData } from './settingsActions';
import { FILE_TIMEOUT_MS, shareTemporaryFile } from './shareTemporaryFile';

/** Android can write a storage value above 2 MiB, but cannot read it back. */
const MAX_RECORD_BYTES = 1_800_000;

/** Offers a backup file in the share sheet, and records the date unless the user cancels. */
export async function shareBackup(store: AppStore): Promise<ShareResult> {
  const { fileSharing, clock } = store.services;
  const now = clock.getNow();
  const today = getJapanDate(now);
  const result = await shareTemporaryFile(store.services, {
    mimeType: 'application/json',
    createFile: () =>
      fileSharing.writeTemporaryFile(
        `kijitsu-backup-${today}.json`,
        serializeBackup(store.state.getState().data, now),
      ),
  });
  if (result === 'shared') {
    // The file has been shared, so a failure to record the date is not a failed backup.
    await store
      .commit(data => assignDeviceData(data, { lastBackupOn: today }))
      .catch(() => {});
  }
  return result;
}

/** Rejects with `BackupError`. A file over the size limit is never read. */
export async function readBackup(
  file: PickedFile,
  clock: Clock,
): Promise<Backup> {
  assertBackupSize(file.sizeBytes);
  const text = await withTimeout(file.readText(), FILE_TIMEOUT_MS, clock).catch(
    error => {
      throw new BackupError('unreadable', String(error));
    },
  );
  return parseBackup(text);
}

function assertStorable(data: AppData): void {
  for (const [key, record] of splitIntoRecords(data)) {
    const json = JSON.stringify(record);
    // A UTF-16 code unit outside ASCII takes at most three bytes in UTF-8.
    const byteCount = json.length + 2 * json.replace(/[ -~]+/g, '').length;
    if (byteCount > MAX_RECORD_BYTES) {
      throw new BackupError(
        'tooManyRecords',
        `key=${key} has byteCount=${byteCount}`,
      );
    }
  }
}

/**
 * Returns `data` with the records of `backup`, regenerated for `context.now`. The device data
 * stays, and so does `calendarSync`, since only its switch asks for permission and consent.
 */
export function applyBackup(
  data: AppData,
  backup: Backup,
  context: GenerationContext,
): AppData {
  const restoredData: AppData = {
    companies: backup.companies.map(companyData =>
      regenerateEvents(companyData, context),
    ),
    settings: { ...backup.settings, calendarSync: data.settings.calendarSync },
    simulationRuns: backup.simulationRuns,
    device: { ...data.device, lastCompanyId: null },
  };
  assertStorable(restoredData);
  return restoredData;
}

/** Replaces the user's records in one write, and selects the oldest company. */
export async function restoreBackup(
  store: AppStore,
  backup: Backup,
): Promise<void> {
  await store.commit((data, context) => applyBackup(data, backup, context));
  store.state.setState({
    selectedCompanyId: null,
    selectedYearId: null,
    isAllCompaniesSelected: false,
  });
}
