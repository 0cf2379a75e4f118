import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInRange } from '../../domain/dates/isoDate';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { useToday } from '../../hooks/useAppStore';
import { formatDateRange, formatYearName } from '../../i18n/dateText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ContextStrip } from '../ContextStrip';
import { OptionRow } from '../forms/OptionRow';
import { Sheet } from '../Sheet';
import { joinLabel } from '../Touchable';

interface YearPickerStripProps {
  /** Oldest first. */
  years: FiscalYear[];
  selectedYear: FiscalYear;
  isLocked?: (year: FiscalYear) => boolean;
  onChange: (year: FiscalYear) => void;
}

/** A fiscal year, which opens a sheet of the others. */
export function YearPickerStrip({
  years,
  selectedYear,
  isLocked,
  onChange,
}: YearPickerStripProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatYearName(t, selectedYear);
  const dateRange = formatDateRange(t, selectedYear);

  function renderOption(year: FiscalYear) {
    const isYearLocked = isLocked?.(year);
    return (
      <OptionRow
        key={year.id}
        title={formatYearName(t, year)}
        subtitle={
          isYearLocked
            ? t('common.yearPicker.locked')
            : formatDateRange(t, year)
        }
        badge={
          isInRange(today, year) ? t('common.yearPicker.current') : undefined
        }
        icon={isYearLocked ? 'lock-outline' : undefined}
        isSelected={year.id === selectedYear.id}
        onPress={() => {
          setIsOpen(false);
          onChange(year);
        }}
      />
    );
  }

  return (
    <>
      <ContextStrip
        icon="calendar-range"
        label={joinLabel(t('common.yearPicker.label', { name }), dateRange)}
        onPress={() => setIsOpen(true)}
      >
        <AppText isCompact isBold>
          {name}
        </AppText>
        <AppText isCompact size="secondary">
          {dateRange}
        </AppText>
      </ContextStrip>
      {isOpen && (
        <Sheet
          title={t('common.yearPicker.title')}
          onClose={() => setIsOpen(false)}
        >
          <Card isDivided>{years.map(renderOption).reverse()}</Card>
        </Sheet>
      )}
    </>
  );
}
