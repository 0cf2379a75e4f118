import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HandoffSheet } from '../../components/invoice/HandoffSheet';
import type { Company } from '../../domain/company/company';

export function InvoiceLink({ company }: { company: Company }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('invoice.create')}
        variant="outline"
        icon="invoice-text-outline"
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
