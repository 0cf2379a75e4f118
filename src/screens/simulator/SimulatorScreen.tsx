import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type TextInputInstance,
} from 'react-native';
import { Button } from '../../components/Button';
import { CompanyStrip } from '../../components/company/CompanyStrip';
import { withSelectedCompany } from '../../components/company/withSelectedCompany';
import { YearPickerStrip } from '../../components/company/YearPickerStrip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { RequestDetails } from '../../components/simulator/RequestDetails';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import type { CompanyData } from '../../domain/company/companyData';
import {
  createSimulationRequest,
  EMPTY_DRAFT,
  findFirstInvalidField,
  getDraftYear,
  isExemptInYear,
  type AmountField,
  type SimulationDraft,
} from '../../domain/simulator/simulationDraft';
import { listSimulationYears } from '../../domain/simulator/simulationYears';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import type { SimulatorScreenProps } from '../../navigation/simulatorRoutes';
import { AllowanceNotice } from './AllowanceNotice';
import { RecentRuns } from './RecentRuns';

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
  const inputs = useRef(new Map<AmountField, TextInputInstance | null>());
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
    const invalidField = request ? undefined : findFirstInvalidField(draft);
    setIsSubmitted(request === null);
    if (invalidField && allowance !== 'used') {
      // The platform scrolls the focused input, and so its error, into view.
      inputs.current.get(invalidField)?.focus();
      return;
    }
    Keyboard.dismiss();
    if (request === null) {
      // With the free run used, correcting the amounts would only lead here.
      openPaywall('simulator');
    } else if (allowance === 'available') {
      setIsConfirming(true);
    } else {
      submitRun(request);
    }
  }

  return (
    <Screen
      header={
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
      <ScrollContent ref={scrollView} isEdgeToEdge>
        {/* The strips scroll away, which leaves a small phone room above the keyboard. */}
        {hasOtherCompanies && <CompanyStrip company={companyData.company} />}
        <YearPickerStrip
          years={listSimulationYears(companyData)}
          selectedYear={year}
          onChange={({ endDate }) => changeDraft({ fiscalYearEnd: endDate })}
        />
        <View style={styles.content}>
          <AllowanceNotice onOpenRun={openRun} />
          <SimulatorFields
            draft={draft}
            isExempt={isExemptInYear(companyData, year)}
            isSubmitted={isSubmitted}
            onInputRef={(field, input) => inputs.current.set(field, input)}
            onChange={changeDraft}
          />
          <RecentRuns onOpenRun={openRun} onOpenHistory={openHistory} />
        </View>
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

export const SimulatorScreen =
  withSelectedCompany<SimulatorProps>(SimulatorForm);

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
