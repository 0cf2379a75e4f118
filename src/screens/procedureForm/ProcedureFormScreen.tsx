import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';
import { Button } from '../../components/Button';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import { DiscardGuard } from '../../components/DiscardGuard';
import { MissingProcedureScreen } from '../../components/procedures/MissingProcedureScreen';
import { ProfileChangeOffer } from '../../components/procedures/ProfileChangeOffer';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { CompanyData } from '../../domain/company/companyData';
import { findProcedure } from '../../domain/events/eventQueries';
import type {
  Procedure,
  ProcedureType,
} from '../../domain/procedures/procedure';
import { useAppState } from '../../hooks/useAppStore';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/routes';
import { saveProcedure } from '../../store/actions/procedureActions';
import { findCompanyData } from '../../store/appData';
import { FilingTimeline } from './FilingTimeline';
import { ProcedureFields } from './ProcedureFields';
import { useProcedureForm } from './useProcedureForm';

interface ProcedureEditorProps {
  companyData: CompanyData;
  type: ProcedureType;
  saved: Procedure | undefined;
}

function ProcedureEditor({ companyData, type, saved }: ProcedureEditorProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const form = useProcedureForm(companyData, type, saved);
  const { submitAction, isSubmitting } = useSubmitAction();
  const [isSaved, setIsSaved] = useState(false);
  const { plan, updatesProfile } = form;
  const companyId = companyData.company.id;
  const count = form.deadlines.length;
  const addsDeadlines = !saved && count > 0;
  const hasNothingToAdd =
    !saved && count === 0 && plan?.scopeChanges.length === 0;

  function getSubmitLabel(): string {
    if (addsDeadlines) {
      return t('procedures.form.submitCount', { count });
    }
    if (hasNothingToAdd) {
      return t('procedures.form.nothingToAdd');
    }
    return t(saved || plan ? 'common.save' : 'procedures.form.submit');
  }

  function saveForm() {
    const procedure = form.validateForm();
    if (!procedure) {
      showToast({
        tone: 'error',
        message: t('procedures.form.errors.summary'),
      });
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    submitAction(async store => {
      await saveProcedure(store, companyId, procedure, { updatesProfile });
      showToast({
        tone: 'success',
        message: addsDeadlines
          ? t('procedures.form.added', { count })
          : t('procedures.form.saved'),
      });
      setIsSaved(true);
    });
  }

  const title = saved
    ? t('procedures.form.editTitle', {
        name: t(`procedures.types.${type}.name`),
      })
    : t(`procedures.types.${type}.recordTitle`);
  return (
    <Screen
      header={<TopBar title={title} hasBackButton />}
      footer={
        <Button
          label={getSubmitLabel()}
          isDisabled={hasNothingToAdd}
          isBusy={isSubmitting || isSaved}
          onPress={saveForm}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <ReadOnlyNotice companyId={companyId} />
        <ProcedureFields form={form} />
        <FilingTimeline form={form} />
        {plan && (
          <ProfileChangeOffer
            companyData={companyData}
            plan={plan}
            isAccepted={updatesProfile}
            onChange={form.setUpdatesProfile}
          />
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={form.isDirty} isFinished={isSaved} />
    </Screen>
  );
}

export function ProcedureFormScreen({
  route,
}: RootScreenProps<'ProcedureForm'>) {
  const { companyId, type, procedureId = null } = route.params;
  const companyData = useAppState(state =>
    findCompanyData(state.data, companyId),
  );
  const saved = companyData && findProcedure(companyData, { procedureId });
  if (!companyData || (procedureId !== null && !saved)) {
    return <MissingProcedureScreen />;
  }
  return (
    <ProcedureEditor
      key={procedureId ?? type}
      companyData={companyData}
      type={type}
      saved={saved}
    />
  );
}
