import { useRef, useState } from 'react';
import type { Backup } from '../../domain/backup/backup';
import {
  BackupError,
  type BackupProblem,
} from '../../domain/backup/BackupError';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getTranslator } from '../../i18n/i18n';
import { readBackup } from '../../store/actions/backupActions';

export type RestoreStep =
  | { name: 'closed' }
  | { name: 'reading' }
  | { name: 'refused'; problem: BackupProblem }
  | { name: 'asking' | 'saving' | 'saveFailed'; backup: Backup };

export interface RestoreFlow {
  step: RestoreStep;
  pickBackup(): void;
  confirmRestore(backup: Backup): void;
  closeFlow(): void;
}

/** Picks, validates and confirms a backup file. It needs no store, so the recovery screen can use it. */
export function useRestoreFlow(
  saveBackup: (backup: Backup) => Promise<void>,
): RestoreFlow {
  const { filePicker, clock, locale } = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<RestoreStep>({ name: 'closed' });
  const runningPick = useRef<AbortController>(null);
  const isSaving = useRef(false);

  async function runPick(pick: AbortController) {
    const showStep = (nextStep: RestoreStep) => {
      if (!pick.signal.aborted) {
        setStep(nextStep);
      }
    };
    try {
      const file = await filePicker.pickFile();
      if (file) {
        showStep({ name: 'reading' });
        showStep({ name: 'asking', backup: await readBackup(file, clock) });
      }
    } catch (error) {
      const problem =
        error instanceof BackupError ? error.problem : 'unreadable';
      showStep({ name: 'refused', problem });
    } finally {
      pick.abort();
    }
  }

  function pickBackup() {
    // A pick is aborted when it ends or the sheet closes.
    if (!runningPick.current || runningPick.current.signal.aborted) {
      runningPick.current = new AbortController();
      runPick(runningPick.current);
    }
  }

  async function runRestore(backup: Backup) {
    setStep({ name: 'saving', backup });
    try {
      await saveBackup(backup);
      setStep({ name: 'closed' });
      // The restored settings may have changed the language.
      const t = getTranslator(
        backup.settings.language ?? locale.getDeviceLanguage(),
      );
      showToast({ tone: 'success', message: t('backup.restore.done') });
    } catch (error) {
      setStep(
        error instanceof BackupError
          ? { name: 'refused', problem: error.problem }
          : { name: 'saveFailed', backup },
      );
    } finally {
      isSaving.current = false;
    }
  }

  function confirmRestore(backup: Backup) {
    if (!isSaving.current) {
      isSaving.current = true;
      runRestore(backup);
    }
  }

  function closeFlow() {
    // A write cannot be cancelled, so the sheet stays until its outcome is known.
    if (!isSaving.current) {
      runningPick.current?.abort();
      setStep({ name: 'closed' });
    }
  }

  return { step, pickBackup, confirmRestore, closeFlow };
}
