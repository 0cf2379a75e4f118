import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { HandoffSheet } from '../../components/invoice/HandoffSheet';
import type { Company } from '../../domain/company/company';

export function InvoiceBarButton({ company }: { company: Company }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="invoice-text-outline"
        label={t('invoice.create')}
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
