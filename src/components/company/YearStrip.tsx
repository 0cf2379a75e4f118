import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanyData } from '../../domain/company/companyData';
import {
  getNearestYear,
  type FiscalYear,
} from '../../domain/fiscalYears/fiscalYear';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { formatDateRange, formatYearName } from '../../i18n/dateText';
import { switchYear } from '../../store/actions/selectionActions';
import { isYearLocked } from '../../store/selectors';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ContextStrip } from '../ContextStrip';
import { OptionRow } from '../forms/OptionRow';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';

interface YearStripProps {
  companyData: CompanyData;
  year: FiscalYear;
}

function YearOption({
  companyData,
  year,
  isSelected,
  onPress,
}: YearStripProps & { isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const isLocked = useAppState(state => isYearLocked(state, companyData, year));
  const isCurrent =
    year === getNearestYear(companyData.fiscalYears, useToday());
  return (
    <OptionRow
      title={formatYearName(t, year)}
      subtitle={
        isLocked ? t('common.yearPicker.locked') : formatDateRange(t, year)
      }
      isSelected={isSelected}
      trailing={
        isLocked ? (
          <Icon name="lock-outline" color="textSecondary" />
        ) : (
          isCurrent && (
            <Pill text={t('common.yearPicker.current')} tone="info" />
          )
        )
      }
      onPress={onPress}
    />
  );
}

/** The selected fiscal year, which opens the year picker. */
export function YearStrip({ companyData, year }: YearStripProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatYearName(t, year);
  return (
    <>
      <ContextStrip
        icon="calendar-range"
        label={t('common.yearPicker.label', { name })}
        onPress={() => setIsOpen(true)}
      >
        <AppText isCompact isBold>
          {name}
        </AppText>
        <AppText isCompact size="secondary">
          {formatDateRange(t, year)}
        </AppText>
      </ContextStrip>
      {isOpen && (
        <Sheet
          title={t('common.yearPicker.title')}
          onClose={() => setIsOpen(false)}
        >
          <Card isDivided>
            {[...companyData.fiscalYears].reverse().map(option => (
              <YearOption
                key={option.id}
                companyData={companyData}
                year={option}
                isSelected={option.id === year.id}
                onPress={() => {
                  setIsOpen(false);
                  runAction(store => switchYear(store, companyData, option));
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
