import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppState } from '../../hooks/useAppStore';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { deleteSimulationRun } from '../../store/actions/simulatorActions';
import { selectIsPro } from '../../store/selectors';

export function DeleteRunButton({ runId }: { runId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isPro = useAppState(selectIsPro);
  const { submitAction, isSubmitting } = useSubmitAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('simulator.result.delete')}
        variant="dangerText"
        icon="trash-can-outline"
        isBusy={isSubmitting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('simulator.result.deleteTitle')}
          message={t(
            isPro
              ? 'simulator.result.deleteMessage'
              : 'simulator.result.deleteFreeMessage',
          )}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            submitAction(async store => {
              await deleteSimulationRun(store, runId);
              showToast({
                tone: 'success',
                message: t('simulator.result.deleted'),
              });
            });
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
