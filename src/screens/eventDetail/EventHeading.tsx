import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountdownPill } from '../../components/events/CountdownPill';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { GUTTER } from '../../constants/theme';
import { getYear, type IsoDate } from '../../domain/dates/isoDate';
import { getTiming } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { getClosureReason } from '../../domain/holidays/businessDays';
import type { Procedure } from '../../domain/procedures/procedure';
import { RULES } from '../../domain/rules/rules';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatDueDate } from '../../i18n/dateText';
import {
  getEventTitle,
  getPeriodText,
  getShiftText,
} from '../../i18n/eventText';

function LabelledDate({
  label,
  date,
  isDue,
}: {
  label: string;
  date: IsoDate;
  isDue?: boolean;
}) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View accessible>
      <AppText size="secondary" color="textSecondary">
        {label}
      </AppText>
      <AppText size={isDue ? 'bar' : 'row'} isBold={isDue}>
        {formatDueDate(t, date, today, 'medium')}
      </AppText>
    </View>
  );
}

interface EventHeadingProps {
  event: TaxEvent;
  procedure: Procedure | undefined;
  companyName: string;
}

export function EventHeading({
  event,
  procedure,
  companyName,
}: EventHeadingProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const holidays = useAppState(state => state.holidays);
  const { kind, shift } = RULES[event.ruleKey];
  const isShifted = event.due !== event.originalDue;
  const shiftText = getShiftText(t, event, holidays, 'sentence');
  const isUnshiftedClosedDay =
    shift === 'none' && getClosureReason(event.due, holidays) !== null;
  const isProvisional =
    shift !== 'none' && event.due > holidays.officialEndDate;
  const subject = procedure ? procedure.personName : getPeriodText(t, event);
  return (
    <View style={styles.heading}>
      <View>
        <Row isWrapping>
          <AppText size="secondary" color={event.category} isBold>
            {t(`event.categories.${event.category}`)}
          </AppText>
          <AppText
            size="secondary"
            color="textSecondary"
            style={styles.context}
          >
            {[subject, companyName]
              .filter(Boolean)
              .join(t('formats.separator'))}
          </AppText>
          {kind && <Pill tone="info" text={t(`event.kinds.${kind}`)} />}
        </Row>
        <AppText role="heading" size="title" isBold>
          {getEventTitle(t, event, procedure)}
        </AppText>
      </View>
      <Card variant="inset">
        <Row isWrapping style={styles.panel}>
          <Row gap={10} isWrapping style={styles.context}>
            {isShifted && (
              <>
                <LabelledDate
                  label={t('detail.originalDue')}
                  date={event.originalDue}
                />
                <Icon name="arrow-right" size={16} color="textSecondary" />
              </>
            )}
            <LabelledDate
              isDue
              label={
                kind === 'advisory'
                  ? t('event.kinds.advisory')
                  : t(isShifted ? 'detail.adjustedDue' : 'detail.due')
              }
              date={event.due}
            />
          </Row>
          <CountdownPill timing={getTiming(event, today)} />
        </Row>
      </Card>
      {shiftText !== null && (
        <AppText size="secondary" color="textSecondary">
          {shiftText}
        </AppText>
      )}
      {isUnshiftedClosedDay && kind !== 'advisory' && (
        <Footnote
          icon="alert-outline"
          text={t('detail.notShifted', {
            date: formatDate(t, event.due, 'monthDay'),
          })}
        />
      )}
      {isProvisional && (
        <Footnote
          icon="calendar-question"
          text={t('detail.provisional', { year: getYear(event.due) })}
        />
      )}
      <AppText>{t(`rules.${event.ruleKey}.explanation`)}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    gap: 8,
    padding: GUTTER,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  context: { flexShrink: 1 },
  panel: { justifyContent: 'space-between', rowGap: 4 },
}));
