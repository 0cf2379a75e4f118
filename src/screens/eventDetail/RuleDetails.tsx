import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/SectionTitle';
import { isInRange } from '../../domain/dates/isoDate';
import { getPeriodRange } from '../../domain/dates/period';
import {
  getTiming,
  getWindowStart,
  isLate,
} from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import type { Procedure } from '../../domain/procedures/procedure';
import { RULES } from '../../domain/rules/rules';
import { getInvoiceCancellationDue } from '../../domain/rules/tables/consumptionRules';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { getLanguage } from '../../i18n/i18n';

function Paragraph({ label, text }: { label?: string; text: string }) {
  return (
    <View style={styles.paragraph}>
      {label !== undefined && <AppText color="textSecondary">{label}</AppText>}
      <AppText>{text}</AppText>
    </View>
  );
}

interface RuleDetailsProps {
  event: TaxEvent;
  procedure: Procedure | undefined;
}

/** Where to file, from when, on what basis, and how the date was counted. */
export function RuleDetails({ event, procedure }: RuleDetailsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { ruleKey, due } = event;
  const windowStart = getWindowStart(event);
  const { startDate } = getPeriodRange(event.period);
  const endDate =
    procedure && 'endDate' in procedure ? procedure.endDate : startDate;
  if (ruleKey === 'custom_deadline') {
    return null;
  }
  return (
    <Card isDivided>
      {windowStart !== null && (
        <DetailRow label={t('detail.window.label')}>
          <Row isWrapping style={styles.window}>
            {isInRange(today, { startDate: windowStart, endDate: due }) && (
              <Pill tone="success" text={t('detail.window.open')} />
            )}
            <AppText>
              {t('detail.window.range', {
                start: formatDate(t, windowStart, 'monthDay'),
                end: formatDate(t, due, 'monthDay'),
              })}
            </AppText>
          </Row>
        </DetailRow>
      )}
      <DetailRow label={t('detail.office')}>
        {t(`rules.${ruleKey}.office`)}
      </DetailRow>
      <DetailRow label={t('detail.basis')}>
        {RULES[ruleKey].basis[getLanguage(t)]}
      </DetailRow>
      <Paragraph
        label={t('detail.counting')}
        text={t(`rules.${ruleKey}.counting`, {
          date: formatDate(t, startDate, 'monthDay'),
          endDate: formatDate(t, endDate, 'monthDay'),
        })}
      />
    </Card>
  );
}

/** The rule's cautions. The note on lateness is here until the event is late; then it leads the screen. */
export function RuleNotes({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const isAlreadyLate = isLate(getTiming(event, useToday()));
  const cancellationDue = getInvoiceCancellationDue(
    getPeriodRange(event.period).endDate,
  );
  const notes = t(`rules.${event.ruleKey}.notes`, {
    returnObjects: true,
    invoiceCancellationDate: formatDate(t, cancellationDue, 'long'),
  });
  return isAlreadyLate && notes.length === 0 ? null : (
    <Section icon="lightbulb-outline" title={t('detail.notes')}>
      <Card isDivided>
        {notes.map(note => (
          <Paragraph key={note} text={note} />
        ))}
        {!isAlreadyLate && (
          <Paragraph
            label={t('detail.ifLate')}
            text={t(`rules.${event.ruleKey}.lateNote`)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: 2, paddingVertical: 10 },
  window: { maxWidth: '100%', justifyContent: 'flex-end', paddingVertical: 8 },
});
