import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewInstance } from 'react-native';
import { Button } from '../../components/Button';
import { CompanyStrip } from '../../components/company/CompanyStrip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { CompanyData } from '../../domain/company/companyData';
import {
  createSimulationRequest,
  EMPTY_DRAFT,
  getDraftYear,
  isExemptInYear,
  type SimulationDraft,
} from '../../domain/simulator/simulationDraft';
import { listSimulationYears } from '../../domain/simulator/simulationYears';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import type { SimulatorScreenProps } from '../../navigation/simulatorRoutes';
import { selectCompanyData } from '../../store/selectors';
import { AllowanceNotice } from './AllowanceNotice';
import { RecentRuns } from './RecentRuns';
import { RequestDetails } from './RequestDetails';
import { SimulationYearStrip } from './SimulationYearStrip';
import { SimulatorFields } from './SimulatorFields';
import { useAllowance, useRenewalYear } from './useAllowance';
import { useRunSubmission } from './useRunSubmission';

type SimulatorProps = SimulatorScreenProps<'SimulatorForm'>;

function SimulatorForm({
  navigation,
  route,
  companyData,
}: SimulatorProps & { companyData: CompanyData }) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const allowance = useAllowance();
  const renewalYear = useRenewalYear();
  const hasOtherCompanies = useAppState(
    state => state.data.companies.length > 1,
  );
  const scrollView = useRef<ScrollViewInstance>(null);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const year = getDraftYear(draft, companyData, useToday());
  const request = createSimulationRequest(draft, companyData, year);

  const openRun = (runId: string) =>
    navigation.navigate('SimulationResult', { runId });
  const openHistory = () => navigation.navigate('SimulationHistory');
  const changeDraft = (changes: Partial<SimulationDraft>) =>
    setDraft(current => ({ ...current, ...changes }));
  const { submitRun, isSubmitting } = useRunSubmission(openRun);

  const incomingDraft = route.params?.draft;
  useEffect(() => {
    if (incomingDraft) {
      setDraft(incomingDraft);
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [incomingDraft]);

  function submitForm() {
    Keyboard.dismiss();
    setIsSubmitted(request === null);
    if (request === null) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
      if (allowance === 'used') {
        // Correcting the amounts would only lead to the Paywall.
        openPaywall('simulator');
      }
    } else if (allowance === 'available') {
      setIsConfirming(true);
    } else {
      submitRun(request);
    }
  }

  return (
    <Screen
      header={
        <>
          <TopBar
            title={t('simulator.title')}
            actions={
              <IconButton
                icon="history"
                label={t('simulator.history.title')}
                onPress={openHistory}
              />
            }
          />
          {hasOtherCompanies && <CompanyStrip company={companyData.company} />}
          <SimulationYearStrip
            years={listSimulationYears(companyData)}
            selectedYear={year}
            onChange={({ endDate }) => changeDraft({ fiscalYearEnd: endDate })}
          />
        </>
      }
      footer={
        <Button
          label={t('simulator.form.submit')}
          icon={allowance === 'used' ? 'lock-outline' : undefined}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent ref={scrollView}>
        <AllowanceNotice onOpenRun={openRun} />
        <SimulatorFields
          draft={draft}
          isExempt={isExemptInYear(companyData, year)}
          isSubmitted={isSubmitted}
          onChange={changeDraft}
        />
        <RecentRuns onOpenRun={openRun} onOpenHistory={openHistory} />
      </ScrollContent>
      {isConfirming && request && (
        <ConfirmSheet
          title={t('simulator.allowance.confirmTitle')}
          message={t('simulator.allowance.confirmMessage', {
            year: renewalYear,
          })}
          confirmLabel={t('simulator.allowance.confirm')}
          cancelLabel={t('simulator.allowance.cancel')}
          onConfirm={() => {
            setIsConfirming(false);
            submitRun(request);
          }}
          onClose={() => setIsConfirming(false)}
        >
          <RequestDetails request={request} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export function SimulatorScreen(props: SimulatorProps) {
  const companyData = useAppState(selectCompanyData);
  return companyData ? (
    <SimulatorForm {...props} companyData={companyData} />
  ) : null;
}
