import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EventRow } from '../../components/events/EventRow';
import { SectionTitle } from '../../components/SectionTitle';
import { getMonthStart } from '../../domain/dates/month';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateText';
import type { buildSchedule, ScheduleSection } from './scheduleSections';

function SectionHeader({
  section: { month, progress },
}: {
  section: ScheduleSection;
}) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().sectionHeader}>
      {month === null ? (
        <SectionTitle
          isListHeader
          icon="history"
          title={t('schedule.earlierYears')}
          trailing={t('common.itemCount', { count: progress.totalCount })}
        />
      ) : (
        <SectionTitle
          isListHeader
          title={formatDate(t, getMonthStart(month), 'yearMonth')}
          trailing={t('schedule.monthProgress', { ...progress })}
        />
      )}
    </View>
  );
}

function renderEvent({ item }: { item: TaxEvent }) {
  return <EventRow event={item} />;
}

function renderSectionHeader({ section }: { section: ScheduleSection }) {
  return <SectionHeader section={section} />;
}

export function ScheduleList({
  schedule,
}: {
  schedule: ReturnType<typeof buildSchedule>;
}) {
  const { t } = useTranslation();
  const { earlierYears, months } = schedule;
  // The fold only ever opens, so that a tick cannot hide the month that the user is looking at.
  const [maxFoldedCount, setMaxFoldedCount] = useState(
    schedule.settledMonthCount,
  );
  const foldedCount = Math.min(maxFoldedCount, schedule.settledMonthCount);
  const hiddenEventCount = months
    .slice(0, foldedCount)
    .flatMap(section => section.data).length;
  return (
    <SectionList
      testID="schedule-list"
      sections={[...earlierYears, ...months.slice(foldedCount)]}
      keyExtractor={event => event.id}
      renderItem={renderEvent}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled
      windowSize={5}
      ListHeaderComponent={
        foldedCount > 0 ? (
          <Button
            label={t('schedule.showEarlierMonths', { count: hiddenEventCount })}
            variant="text"
            icon="chevron-up"
            onPress={() => setMaxFoldedCount(0)}
          />
        ) : undefined
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  sectionHeader: { backgroundColor: colors.background },
}));
