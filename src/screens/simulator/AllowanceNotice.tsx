import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useAllowance, useRenewalYear } from './useAllowance';

export function AllowanceNotice({
  onOpenRun,
}: {
  onOpenRun: (runId: string) => void;
}) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const allowance = useAllowance();
  const year = useRenewalYear();
  const lastRun = useAppState(state => state.data.simulationRuns.at(-1));
  if (allowance === 'unlimited') {
    return null;
  }
  if (allowance === 'available') {
    return (
      <Footnote
        icon="ticket-outline"
        text={t('simulator.allowance.available')}
      />
    );
  }
  const lastResultAction = lastRun && {
    label: t('simulator.allowance.lastResult'),
    onPress: () => onOpenRun(lastRun.id),
  };
  const upgradeAction = {
    label: t('simulator.allowance.upgrade'),
    onPress: () => openPaywall('simulator'),
  };
  return (
    <Notice
      icon="lock-outline"
      title={t('simulator.allowance.usedTitle')}
      message={t('simulator.allowance.used', { year })}
      actions={
        lastResultAction ? [lastResultAction, upgradeAction] : [upgradeAction]
      }
    />
  );
}
