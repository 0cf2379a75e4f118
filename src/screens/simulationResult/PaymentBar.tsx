import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SummaryBar } from '../../components/SummaryBar';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { findPaymentEvent } from '../../domain/simulator/simulationYears';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { formatDueDate } from '../../i18n/dateText';
import { findCompanyData } from '../../store/appData';

/** Links to the payment's deadline. Draws nothing once the run's company or year is gone. */
export function PaymentBar({ run }: { run: SimulationRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const event = useAppState(({ data }) => {
    const companyData = findCompanyData(data, run.companyId);
    return companyData && findPaymentEvent(companyData, run);
  });
  if (!event) {
    return null;
  }
  return (
    <SummaryBar
      title={t(
        event.ruleKey === 'corporate_estimated_payment'
          ? 'simulator.result.estimatedPaymentDue'
          : 'simulator.result.paymentDue',
      )}
      value={formatDueDate(t, event.due, today, 'medium')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
