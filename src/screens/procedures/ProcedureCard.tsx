import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountdownPill } from '../../components/events/CountdownPill';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { joinLabel, Touchable } from '../../components/Touchable';
import { getProgress } from '../../domain/events/eventQueries';
import { getTiming } from '../../domain/events/eventTiming';
import type { ProcedureSummary } from '../../domain/procedures/procedureSummary';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { getCountdownText } from '../../i18n/eventText';
import { getProcedureTitle } from '../../i18n/procedureText';

const MAX_FILING_ROW_COUNT = 3;

interface ProcedureCardProps extends ProcedureSummary {
  companyId: string;
}

/** A procedure with its progress and its next open filings. It opens the procedure's detail. */
export function ProcedureCard({
  companyId,
  procedure,
  events,
}: ProcedureCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const title = getProcedureTitle(t, procedure);
  const date = formatDate(t, procedure.date, 'mediumWithYear');
  const { doneCount, totalCount } = getProgress(events);
  const openEvents = events.filter(event => event.status === 'open');
  const filings = openEvents.slice(0, MAX_FILING_ROW_COUNT).map(event => ({
    id: event.id,
    title: t(`rules.${event.ruleKey}.title`),
    timing: getTiming(event, today),
  }));
  const hiddenCount = openEvents.length - filings.length;
  const finishedText =
    totalCount === 0
      ? t('procedures.noFilings')
      : t('procedures.finishedCount', { doneCount, totalCount });
  const progressText =
    openEvents.length > 0 ? `${doneCount}/${totalCount}` : finishedText;
  const moreText =
    hiddenCount > 0 && t('procedures.moreFilings', { count: hiddenCount });

  return (
    <Touchable
      label={joinLabel(
        title,
        date,
        progressText,
        ...filings.map(filing =>
          joinLabel(filing.title, getCountdownText(t, filing.timing)),
        ),
        moreText,
      )}
      onPress={() =>
        navigation.navigate('ProcedureDetail', {
          companyId,
          procedureId: procedure.id,
        })
      }
    >
      <Card>
        <Row>
          <Fill>
            <AppText size="row" isBold>
              {title}
            </AppText>
            <AppText size="secondary" color="textSecondary">
              {date}
            </AppText>
          </Fill>
          {openEvents.length > 0 ? (
            <AppText isBold>{progressText}</AppText>
          ) : (
            <Pill tone="success" text={progressText} />
          )}
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        {filings.length > 0 && (
          <Card variant="inset" isDivided>
            {filings.map(filing => (
              <Row key={filing.id} style={styles.filing}>
                <Fill>
                  <AppText>{filing.title}</AppText>
                </Fill>
                <View style={styles.countdown}>
                  <CountdownPill timing={filing.timing} />
                </View>
              </Row>
            ))}
            {moreText && (
              <AppText
                size="secondary"
                color="textSecondary"
                style={styles.filing}
              >
                {moreText}
              </AppText>
            )}
          </Card>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filing: { paddingVertical: 8 },
  countdown: { maxWidth: '45%' },
});
