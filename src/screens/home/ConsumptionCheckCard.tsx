import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompanyEditable } from '../../components/company/ReadOnlyNotice';
import { ConsumptionFields } from '../../components/companyForm/ConsumptionFields';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { Company } from '../../domain/company/company';
import type { CompanyData } from '../../domain/company/companyData';
import { getProfileAt } from '../../domain/company/profileHistory';
import { getProfileChanges } from '../../domain/company/taxProfile';
import {
  getNearestYear,
  type FiscalYear,
} from '../../domain/fiscalYears/fiscalYear';
import { useToday } from '../../hooks/useAppStore';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { formatYearName } from '../../i18n/dateText';
import { confirmConsumptionSettings } from '../../store/actions/companyActions';
import { PromptCard } from './PromptCard';

interface ConsumptionCheckSheetProps {
  company: Company;
  year: FiscalYear;
  onClose: () => void;
}

function ConsumptionCheckSheet({
  company,
  year,
  onClose,
}: ConsumptionCheckSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const profile = getProfileAt(company, year.endDate);
  const [draft, setDraft] = useState(profile);
  return (
    <ConfirmSheet
      title={t('home.consumptionCheck.sheetTitle', {
        year: formatYearName(t, year),
      })}
      message={t('home.consumptionCheck.message')}
      confirmLabel={t('home.consumptionCheck.confirm')}
      cancelLabel={t('home.consumptionCheck.later')}
      isBusy={isSubmitting}
      onConfirm={() =>
        submitAction(async store => {
          await confirmConsumptionSettings(
            store,
            company.id,
            getProfileChanges(profile, draft),
          );
          onClose();
          showToast({ tone: 'success', message: t('company.saved') });
        })
      }
      onClose={onClose}
    >
      <ConsumptionFields
        value={draft}
        onChange={changes => setDraft({ ...draft, ...changes })}
      />
    </ConfirmSheet>
  );
}

interface ConsumptionCheckCardProps {
  companyData: CompanyData;
  /** For Home across companies. */
  companyName?: string;
}

/** Asks once in each new fiscal year whether the consumption tax settings still hold. */
export function ConsumptionCheckCard({
  companyData,
  companyName,
}: ConsumptionCheckCardProps) {
  const { t } = useTranslation();
  const { company, fiscalYears } = companyData;
  const today = useToday();
  const year = getNearestYear(fiscalYears, today);
  const isEditable = useIsCompanyEditable(company.id);
  const [isOpen, setIsOpen] = useState(false);
  const hasYearBegunSince =
    company.consumptionConfirmedOn < year.startDate && year.startDate <= today;
  if (!isEditable || !hasYearBegunSince) {
    return null;
  }
  return (
    <>
      <PromptCard
        icon="calendar-question"
        title={t('home.consumptionCheck.cardTitle')}
        subtitle={companyName ?? t('home.consumptionCheck.cardHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConsumptionCheckSheet
          company={company}
          year={year}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
