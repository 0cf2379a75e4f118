import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EventChangeList } from '../../components/events/EventChangeList';
import { OptionRow } from '../../components/forms/OptionRow';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { CompanyData } from '../../domain/company/companyData';
import {
  hasProfileChanges,
  type CompanyEdit,
} from '../../domain/company/companyEdit';
import {
  EFFECTIVE_OPTIONS,
  getDefaultChoice,
  getEffectiveDate,
  type EffectiveChoice,
} from '../../domain/company/effectiveDate';
import {
  getMonthEnd,
  getMonthStart,
  type MonthIndex,
} from '../../domain/dates/month';
import {
  getNearestYear,
  type FiscalYear,
} from '../../domain/fiscalYears/fiscalYear';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';

interface MonthStepperProps {
  month: MonthIndex;
  years: FiscalYear[];
  onChange: (month: MonthIndex) => void;
}

function MonthStepper({ month, years, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  const isInYears = (candidate: MonthIndex) =>
    years.some(
      year =>
        year.startDate <= getMonthEnd(candidate) &&
        getMonthStart(candidate) <= year.endDate,
    );
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('common.datePicker.previousMonth')}
        isDisabled={!isInYears(month - 1)}
        onPress={() => onChange(month - 1)}
      />
      <Fill>
        <AppText size="row" isBold isCentered aria-live="polite">
          {formatDate(t, getMonthStart(month), 'yearMonth')}
        </AppText>
      </Fill>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('common.datePicker.nextMonth')}
        isDisabled={!isInYears(month + 1)}
        onPress={() => onChange(month + 1)}
      />
    </Row>
  );
}

interface ReviewEditSheetProps {
  companyData: CompanyData;
  edit: CompanyEdit;
  isBusy: boolean;
  onConfirm: (edit: CompanyEdit) => void;
  onClose: () => void;
}

/** Asks from when a profile change applies, and lists what it does to the deadlines. */
export function ReviewEditSheet({
  companyData,
  edit,
  isBusy,
  onConfirm,
  onClose,
}: ReviewEditSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const currentYear = getNearestYear(companyData.fiscalYears, today);
  const [choice, setChoice] = useState(() =>
    getDefaultChoice(edit.profileChanges, today),
  );
  const datedEdit = {
    ...edit,
    effectiveFrom: getEffectiveDate(choice, currentYear),
  };
  const asksDate = hasProfileChanges(edit);

  function getSubtitle(option: EffectiveChoice['option']): string {
    const date = getEffectiveDate({ ...choice, option }, currentYear);
    if (date === null) {
      return t('company.review.startHint');
    }
    return t(
      option === 'month'
        ? 'company.review.monthHint'
        : 'company.review.fromDate',
      {
        date: formatDate(t, date, option === 'month' ? 'yearMonth' : 'long'),
      },
    );
  }

  return (
    <Sheet
      title={t(
        asksDate ? 'company.review.title' : 'company.review.confirmTitle',
      )}
      onClose={onClose}
      footer={
        <Button
          label={t('company.review.confirm')}
          isBusy={isBusy}
          onPress={() => onConfirm(datedEdit)}
        />
      }
    >
      {asksDate && (
        <Card isDivided>
          {EFFECTIVE_OPTIONS.map(option => (
            <Fragment key={option}>
              <OptionRow
                title={t(`company.review.options.${option}`)}
                subtitle={getSubtitle(option)}
                isSelected={option === choice.option}
                onPress={() => setChoice({ ...choice, option })}
              />
              {option === 'month' && choice.option === 'month' && (
                <MonthStepper
                  month={choice.month}
                  years={companyData.fiscalYears}
                  onChange={month => setChoice({ ...choice, month })}
                />
              )}
            </Fragment>
          ))}
        </Card>
      )}
      <EventChangeList companyData={companyData} edit={datedEdit} />
    </Sheet>
  );
}
