import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Fill, Row } from '../../components/Row';
import { getProgress } from '../../domain/events/eventQueries';
import type { TaxEvent } from '../../domain/events/taxEvent';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { formatYearName } from '../../i18n/dateText';

interface YearProgressProps {
  events: TaxEvent[];
  /** The selected year, unless it is the current one. */
  otherYear?: FiscalYear;
}

export function YearProgress({ events, otherYear }: YearProgressProps) {
  const { t } = useTranslation();
  const progress = getProgress(events);
  const label = otherYear ? formatYearName(t, otherYear) : t('home.progress');
  return (
    <Row>
      <AppText isCompact size="secondary" color="onHeaderSecondary">
        {label}
      </AppText>
      <Fill>
        <ProgressBar label={label} {...progress} />
      </Fill>
      <AppText
        isCompact
        color="onHeader"
        isBold
      >{`${progress.doneCount}/${progress.totalCount}`}</AppText>
    </Row>
  );
}
