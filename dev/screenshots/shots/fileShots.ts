import { serializeBackup } from '../../../src/domain/backup/backup';
import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import { buildAppData, createInstant, TODAY } from '../../../test/builders';
import { buildSimulationRun } from '../../../test/buildSimulationRun';
import type { FaultMode } from '../../../test/fakes/FaultInjector';
import {
  buildClientCompanies,
  buildSampleCompany,
} from '../../scenarios/sampleCompanies';
import type { Shot } from '../shot';
import { openSettings, openTab, scrollToText } from '../steps';

const BACKUP_TEXT = serializeBackup(
  buildAppData({
    companies: [
      buildSampleCompany(TODAY),
      ...buildClientCompanies(TODAY, 1, 2),
    ],
    settings: { calendarSync: true },
    simulationRuns: [buildSimulationRun()],
  }),
  createInstant(TODAY),
);

async function openExportSheet(app: PreviewPage): Promise<void> {
  await openTab(app, 'Schedule');
  await clickControl(app.page, app.t('exports.open'));
}

async function exportPdf(app: PreviewPage, mode: FaultMode): Promise<void> {
  await openExportSheet(app);
  await app.page.evaluate(
    faultMode => window.previewServices.pdfRenderer.faults.setMode(faultMode),
    mode,
  );
  await clickControl(app.page, app.t('exports.formats.pdf.action'));
}

async function openBackupRows(app: PreviewPage): Promise<void> {
  await openSettings(app);
  await scrollToText(app, app.t('settings.sections.backup'));
}

async function pickFile(app: PreviewPage, text = BACKUP_TEXT): Promise<void> {
  await app.page.evaluate(content => {
    window.previewServices.filePicker.file = { content };
  }, text);
  await clickControl(app.page, app.t('backup.restore.title'));
}

export const shots: Shot[] = [
  { name: 'export', scenario: 'pro', open: openExportSheet },
  {
    name: 'export-rendering',
    scenario: 'pro',
    open: app => exportPdf(app, 'hang'),
  },
  {
    name: 'export-failed',
    scenario: 'long-name',
    open: app => exportPdf(app, 'fail'),
  },
  { name: 'backup-settings', scenario: 'sample', open: openBackupRows },
  {
    name: 'backup-saved',
    scenario: 'sample',
    open: async app => {
      await openBackupRows(app);
      await clickControl(app.page, app.t('backup.save.title'));
    },
  },
  {
    name: 'backup-reading',
    scenario: 'sample',
    open: async app => {
      await openBackupRows(app);
      await app.page.evaluate(() =>
        window.previewServices.filePicker.faults.setMode('hang', 'readText'),
      );
      await pickFile(app);
    },
  },
  {
    name: 'backup-replace',
    scenario: 'long-name',
    open: async app => {
      await openBackupRows(app);
      await pickFile(app);
    },
  },
  {
    name: 'backup-refused',
    scenario: 'sample',
    open: async app => {
      await openBackupRows(app);
      await pickFile(app, BACKUP_TEXT.slice(0, 1000));
    },
  },
  { name: 'backup-onboarding', scenario: 'fresh', open: pickFile },
  {
    name: 'backup-save-failed',
    scenario: 'damaged',
    open: async app => {
      await pickFile(app);
      await app.page.evaluate(() =>
        window.previewServices.storage.faults.setMode('fail', 'setMany'),
      );
      await clickControl(app.page, app.t('backup.restore.replace'));
    },
  },
];
