import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import { CompanyFields } from '../../components/companyForm/CompanyFields';
import { useCompanyForm } from '../../components/companyForm/useCompanyForm';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import {
  createCompanyDraft,
  NEW_COMPANY_DRAFT,
} from '../../domain/company/companyDraft';
import {
  createCorrection,
  needsReview,
  type CompanyEdit,
} from '../../domain/company/companyEdit';
import { getLatestProfileStart } from '../../domain/company/profileHistory';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { useSubmitAction, type Task } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../i18n/dateText';
import type { RootScreenProps } from '../../navigation/routes';
import { addCompany, editCompany } from '../../store/actions/companyActions';
import { findCompanyData } from '../../store/appData';
import { createId } from '../../store/createId';
import { ReviewEditSheet } from './ReviewEditSheet';

export function CompanyFormScreen({ route }: RootScreenProps<'CompanyForm'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const showToast = useToast();
  const [newCompanyId] = useState(() => createId(clock));
  const companyData = useAppState(state =>
    findCompanyData(state.data, route.params?.companyId ?? null),
  );
  const company = companyData?.company;
  const form = useCompanyForm(
    company ? createCompanyDraft(company) : NEW_COMPANY_DRAFT,
  );
  const { submitAction, isSubmitting } = useSubmitAction();
  const [editInReview, setEditInReview] = useState<CompanyEdit>();
  const [isSaved, setIsSaved] = useState(false);
  const profileStart = company && getLatestProfileStart(company);

  function submitAndClose(task: Task) {
    submitAction(async store => {
      try {
        await task(store);
      } finally {
        setEditInReview(undefined);
      }
      showToast({
        tone: 'success',
        message: t(company ? 'company.saved' : 'company.added'),
      });
      setIsSaved(true);
    });
  }

  function saveForm() {
    const input = form.validateForm();
    if (!input) {
      return;
    }
    if (!company) {
      submitAndClose(store => addCompany(store, newCompanyId, input));
      return;
    }
    const edit = createCorrection(company, input);
    if (needsReview(company, edit, today)) {
      setEditInReview(edit);
    } else {
      submitAndClose(store => editCompany(store, company.id, edit));
    }
  }

  return (
    <Screen
      background="surface"
      header={
        <TopBar
          title={t(company ? 'company.editTitle' : 'company.addTitle')}
          hasBackButton
        />
      }
      footer={
        <Button
          label={t(company ? 'common.save' : 'company.create')}
          isBusy={isSubmitting || isSaved}
          onPress={saveForm}
        />
      }
    >
      <ScrollContent ref={form.scrollRef}>
        {company && <ReadOnlyNotice companyId={company.id} />}
        {profileStart && profileStart > today ? (
          <Notice
            message={t('company.futureProfile', {
              date: formatDate(t, profileStart, 'long'),
            })}
          />
        ) : null}
        <CompanyFields form={form} />
      </ScrollContent>
      {companyData && editInReview && (
        <ReviewEditSheet
          companyData={companyData}
          edit={editInReview}
          isBusy={isSubmitting}
          onConfirm={edit =>
            submitAndClose(store =>
              editCompany(store, companyData.company.id, edit),
            )
          }
          onClose={() => setEditInReview(undefined)}
        />
      )}
      <DiscardGuard hasUnsavedInput={form.isDirty} isFinished={isSaved} />
    </Screen>
  );
}
