import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../domain/company/company';
import { AppText } from '../AppText';
import { ContextStrip } from '../ContextStrip';
import { Fill } from '../Row';
import { CompanySwitcherSheet } from './CompanySwitcherSheet';

export function CompanyStrip({ company }: { company: Company }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ContextStrip
        icon="office-building-outline"
        label={t('common.companySwitcher.label', { name: company.name })}
        onPress={() => setIsOpen(true)}
      >
        <Fill>
          <AppText isCompact isBold numberOfLines={1}>
            {company.name}
          </AppText>
        </Fill>
      </ContextStrip>
      {isOpen && <CompanySwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
