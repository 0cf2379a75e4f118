import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EventRow } from '../../components/events/EventRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { GUTTER } from '../../constants/theme';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useAppState } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateText';
import { getLanguage } from '../../i18n/i18n';

export function DayEvents({
  date,
  events,
}: {
  date: IsoDate;
  events: TaxEvent[];
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const holiday = useAppState(state => state.holidays).getHoliday(date);
  return (
    <>
      <SectionTitle
        isListHeader
        title={formatDate(t, date, 'medium')}
        trailing={
          <Row isWrapping style={styles.trailing}>
            {holiday && (
              <Pill tone="danger" text={holiday.name[getLanguage(t)]} />
            )}
            {events.length > 0 && (
              <AppText size="secondary" color="textSecondary">
                {t('common.itemCount', { count: events.length })}
              </AppText>
            )}
          </Row>
        }
      />
      {events.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length === 0 && (
        <View style={styles.empty}>
          <AppText isBold isCentered>
            {t('schedule.emptyDay.title')}
          </AppText>
          <AppText size="secondary" color="textSecondary" isCentered>
            {t('schedule.emptyDay.message')}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  trailing: { flexShrink: 1 },
  empty: {
    gap: 2,
    paddingVertical: 24,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.surface,
  },
}));
