import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { AppData } from '../../store/appData';
import { recoverData, type LoadFailure } from '../../store/loadStore';
import { RecoveryLayout } from './RecoveryLayout';
import { RecoveryRestoreButton } from './RecoveryRestoreButton';

interface DamagedDataActionsProps {
  readableData: AppData;
  onRecovered: () => void;
}

function DamagedDataActions({
  readableData,
  onRecovered,
}: DamagedDataActionsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'closed' | 'asking' | 'saving'>('closed');
  const names = readableData.companies
    .map(({ company }) => company.name)
    .join(t('formats.separator'));

  async function replaceData(data: AppData) {
    await recoverData(services, data);
    onRecovered();
  }

  function keepReadableData() {
    setStep('saving');
    replaceData(readableData).catch(() => {
      setStep('asking');
      showToast({ tone: 'error', message: t('common.saveFailed') });
    });
  }

  return (
    <>
      <RecoveryRestoreButton
        readableData={readableData}
        onReplaceData={replaceData}
      />
      <Button
        label={t('recovery.partial.action')}
        variant="text"
        onPress={() => setStep('asking')}
      />
      {step !== 'closed' && (
        <ConfirmSheet
          title={t('recovery.partial.title')}
          message={
            names === ''
              ? t('recovery.partial.noCompany')
              : t('recovery.partial.message', { names })
          }
          confirmLabel={t('recovery.partial.confirm')}
          isBusy={step === 'saving'}
          onConfirm={keepReadableData}
          onClose={() => setStep('closed')}
        />
      )}
    </>
  );
}

interface RecoveryScreenProps {
  failure: LoadFailure;
  onReload: () => void;
}

export function RecoveryScreen({ failure, onReload }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <RecoveryLayout
      icon={
        failure.status === 'newerFormat' ? 'update' : 'database-alert-outline'
      }
      title={t(`recovery.${failure.status}.title`)}
      message={t(`recovery.${failure.status}.message`)}
    >
      <Button label={t('common.retry')} onPress={onReload} />
      {failure.status === 'damaged' && (
        <DamagedDataActions
          readableData={failure.data}
          onRecovered={onReload}
        />
      )}
    </RecoveryLayout>
  );
}
