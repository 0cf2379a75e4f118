import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ContextStrip } from '../../components/ContextStrip';
import { OptionRow } from '../../components/forms/OptionRow';
import { Sheet } from '../../components/Sheet';
import { joinLabel } from '../../components/Touchable';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { formatDateRange, formatYearName } from '../../i18n/dateText';

interface SimulationYearStripProps {
  /** Oldest first. */
  years: FiscalYear[];
  selectedYear: FiscalYear;
  onChange: (year: FiscalYear) => void;
}

/** The year to estimate. It is independent of the year that Schedule and Calendar show. */
export function SimulationYearStrip({
  years,
  selectedYear,
  onChange,
}: SimulationYearStripProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatYearName(t, selectedYear);
  const dateRange = formatDateRange(t, selectedYear);
  const options = [...years].reverse().map(year => (
    <OptionRow
      key={year.id}
      title={formatYearName(t, year)}
      subtitle={formatDateRange(t, year)}
      isSelected={year.id === selectedYear.id}
      onPress={() => {
        setIsOpen(false);
        onChange(year);
      }}
    />
  ));
  return (
    <>
      {isOpen && (
        <Sheet
          title={t('common.yearPicker.title')}
          onClose={() => setIsOpen(false)}
        >
          <Card isDivided>{options}</Card>
        </Sheet>
      )}
      <ContextStrip
        icon="calendar-range"
        label={joinLabel(t('common.yearPicker.label', { name }), dateRange)}
        onPress={() => setIsOpen(true)}
      >
        <AppText isBold>{name}</AppText>
        <AppText size="secondary">{dateRange}</AppText>
      </ContextStrip>
    </>
  );
}
