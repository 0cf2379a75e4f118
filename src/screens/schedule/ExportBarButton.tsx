import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { CompanyData } from '../../domain/company/companyData';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { useRunAction } from '../../hooks/useRunAction';
import { assertCanExport } from '../../store/actions/exportActions';
import { ExportSheet } from './ExportSheet';

interface ExportBarButtonProps {
  companyData: CompanyData;
  year: FiscalYear;
}

export function ExportBarButton({ companyData, year }: ExportBarButtonProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    runAction(store => {
      assertCanExport(store);
      setIsOpen(true);
    });
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('exports.open')}
        onPress={openSheet}
      />
      {isOpen && (
        <ExportSheet
          companyData={companyData}
          year={year}
          onClose={() => setIsOpen(false)}
          onProRequired={() => {
            setIsOpen(false);
            openSheet();
          }}
        />
      )}
    </>
  );
}
