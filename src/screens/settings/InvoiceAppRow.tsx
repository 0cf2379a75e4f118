import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoffSheet } from '../../components/invoice/HandoffSheet';
import { useInvoiceAppStatus } from '../../components/invoice/useInvoiceAppStatus';
import { ListRow } from '../../components/ListRow';
import type { Company } from '../../domain/company/company';

export function InvoiceAppRow({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { status, isMissing } = useInvoiceAppStatus();
  const [isOpen, setIsOpen] = useState(false);

  function getStatusText(): string | undefined {
    if (status === 'installed') {
      return t('invoice.installed');
    }
    return isMissing ? t('invoice.notInstalled') : undefined;
  }

  return (
    <>
      <ListRow
        icon="invoice-text-outline"
        title={t('invoice.appName')}
        value={getStatusText()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HandoffSheet
          initialCompany={company}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
