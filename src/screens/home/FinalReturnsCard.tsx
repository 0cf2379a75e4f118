import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountdownPill } from '../../components/events/CountdownPill';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { joinLabel, Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import type { CompanyData } from '../../domain/company/companyData';
import {
  groupEvents,
  listNextFinalEvents,
  type FinalEvent,
} from '../../domain/events/eventQueries';
import { getDateTiming } from '../../domain/events/eventTiming';
import { useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatDueDate } from '../../i18n/dateText';
import { getEventTitle } from '../../i18n/eventText';

function FinalEventLink({ event }: { event: FinalEvent }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`home.finalReturns.names.${event.ruleKey}`);
  return (
    <Touchable
      label={joinLabel(
        t('home.finalReturns.title'),
        name,
        getEventTitle(t, event, undefined),
        formatDate(t, event.due, 'mediumWithYear'),
      )}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.target}
    >
      <View style={styles.link}>
        <AppText size="secondary" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

/** Pinned, because monthly payments fill Home's rows on most days of the year. */
export function FinalReturnsCard({
  companyData,
}: {
  companyData: CompanyData;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const eventsByDue = groupEvents(
    listNextFinalEvents(companyData, today),
    event => event.due,
  );
  if (eventsByDue.size === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {[...eventsByDue].map(([due, events]) => {
        const hasReturn = events.some(event =>
          event.ruleKey.endsWith('_final'),
        );
        return (
          <Fragment key={due}>
            <SectionTitle
              icon={hasReturn ? 'flag-checkered' : 'cash-clock'}
              title={t(
                hasReturn
                  ? 'home.finalReturns.title'
                  : 'home.finalReturns.paymentTitle',
              )}
              trailing={
                <Row isWrapping style={styles.date}>
                  <AppText isBold>
                    {formatDueDate(t, due, today, 'medium')}
                  </AppText>
                  <CountdownPill timing={getDateTiming(due, today)} />
                </Row>
              }
            />
            <Row gap={6} isWrapping>
              {events.map(event => (
                <FinalEventLink key={event.id} event={event} />
              ))}
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 2, paddingTop: 10, paddingBottom: 6 },
  date: { flexShrink: 1 },
  target: { flexGrow: 1 },
  link: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 2,
    borderRadius: RADIUS - 2,
    backgroundColor: colors.tint,
  },
  name: { flexGrow: 1 },
}));
