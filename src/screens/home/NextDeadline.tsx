import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { getDateTiming, getTiming } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { getCountdownText } from '../../i18n/eventText';

/** The first due date from today on among `events`, which are ordered by date, and the overdue count. */
export function NextDeadline({ events }: { events: TaxEvent[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const upcomingEvents = events.filter(event => event.due >= today);
  const due = upcomingEvents[0]?.due;
  if (due === undefined) {
    return (
      <AppText isCompact size="title" color="onHeader" isBold>
        {t('home.noNextDeadline')}
      </AppText>
    );
  }
  const count = upcomingEvents.filter(event => event.due === due).length;
  const overdueCount = events.filter(
    event => event.due < today && getTiming(event, today).state === 'overdue',
  ).length;
  return (
    <View accessible style={styles.block}>
      <Row isWrapping style={styles.row}>
        <AppText isCompact size="secondary" color="onHeaderSecondary">
          {t('home.nextDeadline', { count })}
        </AppText>
        {overdueCount > 0 && (
          <Pill
            tone="danger"
            text={t('home.overdueCount', { count: overdueCount })}
          />
        )}
      </Row>
      <Row isWrapping style={styles.row}>
        <AppText isCompact size="figure" color="onHeader" isBold>
          {formatDate(t, due, 'monthDay')}
          <AppText isCompact size="row" color="onHeader" isBold>
            {formatDate(t, due, 'weekday')}
          </AppText>
        </AppText>
        <Pill
          isLarge
          tone="accent"
          text={getCountdownText(t, getDateTiming(due, today))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  row: { justifyContent: 'space-between' },
});
