import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/SectionTitle';
import { RequestDetails } from '../../components/simulator/RequestDetails';
import { TopBar } from '../../components/TopBar';
import { getJapanDate } from '../../domain/dates/japanTime';
import { createDraftFromRun } from '../../domain/simulator/simulationDraft';
import { TAX_GROUPS } from '../../domain/simulator/taxEstimate';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import type { SimulatorScreenProps } from '../../navigation/simulatorRoutes';
import { switchCompany } from '../../store/actions/selectionActions';
import { findCompanyData } from '../../store/appData';
import { selectCompanyData } from '../../store/selectors';
import { DeleteRunButton } from './DeleteRunButton';
import { InputStrip } from './InputStrip';
import { PaymentBar } from './PaymentBar';
import { ResultNotices } from './ResultNotices';
import { TaxGroupSection } from './TaxGroupSection';
import { TotalCard } from './TotalCard';

export function SimulationResultScreen({
  navigation,
  route,
}: SimulatorScreenProps<'SimulationResult'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const run = useAppState(({ data }) =>
    data.simulationRuns.find(({ id }) => id === route.params.runId),
  );
  const isOfAnotherCompany = useAppState(state => {
    const owner = findCompanyData(state.data, run?.companyId ?? null);
    return owner !== undefined && owner !== selectCompanyData(state);
  });

  // Deleting the run or its company, or restoring a backup, removes the run while this is mounted.
  useEffect(() => {
    if (!run) {
      navigation.pop();
    }
  }, [run, navigation]);

  const topBar = <TopBar title={t('simulator.result.title')} hasBackButton />;
  if (!run) {
    return <Screen header={topBar}>{null}</Screen>;
  }

  const editInputs = () => {
    if (isOfAnotherCompany) {
      switchCompany(store, run.companyId);
    }
    navigation.popTo('SimulatorForm', { draft: createDraftFromRun(run) });
  };

  return (
    <Screen
      header={
        <>
          {topBar}
          <InputStrip run={run} onEdit={editInputs} />
        </>
      }
      summary={<PaymentBar run={run} />}
    >
      <ScrollContent>
        <TotalCard run={run} />
        <ResultNotices run={run} />
        {TAX_GROUPS.map(group => (
          <TaxGroupSection key={group} run={run} group={group} />
        ))}
        <Notice
          tone="warning"
          icon="information-outline"
          message={t('simulator.result.notice')}
        />
        <Section
          title={t('simulator.result.conditions')}
          trailing={formatDate(t, getJapanDate(run.runAt), 'long')}
        >
          <RequestDetails request={run} />
        </Section>
        <DeleteRunButton runId={run.id} />
      </ScrollContent>
    </Screen>
  );
}
