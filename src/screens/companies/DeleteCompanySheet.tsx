import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import type { CompanyData } from '../../domain/company/companyData';
import { useAppState } from '../../hooks/useAppStore';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { deleteCompany } from '../../store/actions/companyActions';

interface DeleteCompanySheetProps {
  companyData: CompanyData;
  onClose: () => void;
}

export function DeleteCompanySheet({
  companyData: { company, events, procedures },
  onClose,
}: DeleteCompanySheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const isLastCompany = useAppState(state => state.data.companies.length === 1);
  const recordCounts = [
    ['doneEvents', events.filter(({ status }) => status === 'done').length],
    ['memos', events.filter(({ memo }) => memo !== '').length],
    ['procedures', procedures.length],
  ] as const;

  function confirmDeletion() {
    submitAction(async store => {
      await deleteCompany(store, company.id);
      onClose();
      showToast({ tone: 'success', message: t('companies.deletion.deleted') });
    });
  }

  return (
    <ConfirmSheet
      title={t('companies.deletion.title', { name: company.name })}
      message={t('companies.deletion.message')}
      confirmLabel={t('companies.deletion.confirm')}
      isDestructive
      isBusy={isSubmitting}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <Card variant="inset" isDivided>
        {recordCounts.map(([recordType, count]) => (
          <DetailRow
            key={recordType}
            label={t(`companies.deletion.${recordType}`)}
            isBold
          >
            {t('common.itemCount', { count })}
          </DetailRow>
        ))}
      </Card>
      {isLastCompany && (
        <Notice tone="warning" message={t('companies.deletion.lastCompany')} />
      )}
    </ConfirmSheet>
  );
}
