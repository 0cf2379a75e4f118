import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { getDateTiming } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { getCountdownText } from '../../i18n/eventText';

// The figure is already large, and at 200% it would push the list off a small screen.
const MAX_FIGURE_FONT_SCALE = 1.2;

/** The first due date from today on among `events`, which are ordered by date. */
export function NextDeadline({ events }: { events: TaxEvent[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const upcomingEvents = events.filter(
    event => event.status === 'open' && event.due >= today,
  );
  const due = upcomingEvents[0]?.due;
  if (due === undefined) {
    return (
      <AppText size="title" color="onHeader" isBold>
        {t('home.noNextDeadline')}
      </AppText>
    );
  }
  const count = upcomingEvents.filter(event => event.due === due).length;
  return (
    <View accessible>
      <AppText size="secondary" color="onHeaderSecondary">
        {t('home.nextDeadline', { count })}
      </AppText>
      <Row isWrapping style={styles.row}>
        <AppText
          size="figure"
          color="onHeader"
          isBold
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        >
          {formatDate(t, due, 'monthDay')}
          <AppText size="row" color="onHeader" isBold>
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

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
