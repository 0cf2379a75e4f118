import { serializeBackup } from '../../../src/domain/backup/backup';
import {
  buildAppData,
  buildCompanyData,
  createInstant,
  type AppDataOptions,
} from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressControl, renderHome, type AppOptions } from '../../renderApp';

/** A backup of 10 January 2027. By default it holds "Restored KK". */
export function buildBackupText(options: AppDataOptions = {}): string {
  const companies = [buildCompanyData({ id: 'restored', name: 'Restored KK' })];
  return serializeBackup(
    buildAppData({ companies, ...options }),
    createInstant('2027-01-10'),
  );
}

/** Launches the app, by default with "Sample KK", and opens Settings. */
export async function launchIntoSettings(
  options?: AppOptions,
): Promise<FakeServices> {
  const services = await renderHome(options);
  await pressControl('Settings');
  return services;
}

/** From Settings, onboarding or the recovery screen. */
export function pickBackup(
  services: FakeServices,
  content = buildBackupText(),
  sizeBytes?: number,
): Promise<void> {
  services.filePicker.file = { content, sizeBytes };
  return pressControl(/^Restore from a backup/);
}

/** Picks a file and confirms it. */
export async function restoreBackupText(
  services: FakeServices,
  content?: string,
): Promise<void> {
  await pickBackup(services, content);
  await pressControl(/^(Replace and restore|Restore)$/);
}
