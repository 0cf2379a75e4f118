import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getRefund } from '../../domain/simulator/estimateSummary';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { MONTHS_PER_YEAR } from '../../domain/simulator/taxEstimate';
import { formatYen } from '../../i18n/yenText';

/** What qualifies the total of this run in particular. */
export function ResultNotices({ run }: { run: SimulationRun }) {
  const { t } = useTranslation();
  const refund = getRefund(run.results);
  return (
    <>
      {refund > 0 && (
        <Notice
          tone="success"
          icon="cash-refund"
          title={t('simulator.result.refundTitle', {
            amount: formatYen(refund),
          })}
          message={t('simulator.result.refund')}
        />
      )}
      {run.results.isLowerBound && (
        <Notice tone="warning" message={t('simulator.result.lowerBound')} />
      )}
      {run.results.isSpecialRateExpired && (
        <Notice message={t('simulator.result.specialRateExpired')} />
      )}
      {run.wholeMonthCount < MONTHS_PER_YEAR && (
        <Notice message={t('simulator.result.shortYear')} />
      )}
    </>
  );
}
