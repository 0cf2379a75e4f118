import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CompanyStrip } from '../../components/company/CompanyStrip';
import {
  withSelectedCompany,
  type SelectedCompanyProps,
} from '../../components/company/withSelectedCompany';
import { ReadOnlyBanner } from '../../components/company/ReadOnlyBanner';
import { YearStrip } from '../../components/company/YearStrip';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SummaryBar } from '../../components/SummaryBar';
import { TopBar } from '../../components/TopBar';
import { findFinalReturn } from '../../domain/events/eventQueries';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { formatDueDate, formatYearName } from '../../i18n/dateText';
import { selectYear } from '../../store/selectors';
import { ExportBarButton } from './ExportBarButton';
import { ScheduleFilters } from './ScheduleFilters';
import { ScheduleList } from './ScheduleList';
import { buildSchedule, NO_FILTER } from './scheduleSections';

const NO_IDS: string[] = [];

function ScheduleContent({ companyData }: SelectedCompanyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const year = useAppState(state => selectYear(state, companyData));
  // A tick on another screen has no row here to hold in position.
  const pinnedIds = useAppState(state =>
    navigation.isFocused() ? state.recentlyToggledIds : NO_IDS,
  );
  const [filter, setFilter] = useState(NO_FILTER);
  const schedule = buildSchedule({
    companyData,
    year,
    filter,
    today,
    pinnedIds,
  });
  const isEmpty = schedule.earlierYears.length + schedule.months.length === 0;
  const finalReturn = findFinalReturn(companyData, year);
  const emptyReason =
    schedule.progress.totalCount === 0 ? 'all' : filter.status;

  return (
    <Screen
      header={
        <TopBar
          title={t('common.tabs.Schedule')}
          actions={<ExportBarButton companyData={companyData} year={year} />}
        />
      }
      summary={
        finalReturn && (
          <SummaryBar
            title={t('schedule.finalReturn', { year: formatYearName(t, year) })}
            value={formatDueDate(t, finalReturn.due, today, 'medium')}
            onPress={() =>
              navigation.navigate('EventDetail', { eventId: finalReturn.id })
            }
          />
        )
      }
    >
      <CompanyStrip company={companyData.company} />
      <YearStrip companyData={companyData} year={year} />
      <ScheduleFilters
        filter={filter}
        progress={schedule.progress}
        onChange={setFilter}
      />
      <ReadOnlyBanner companyId={companyData.company.id} />
      {isEmpty ? (
        <ScrollContent isEdgeToEdge>
          <EmptyState
            icon="calendar-check-outline"
            title={t('schedule.empty.title')}
            message={t(`schedule.empty.${emptyReason}`)}
          >
            <Button
              label={t('schedule.empty.action')}
              variant="outline"
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ScheduleList
          key={`${year.id}:${filter.status}:${filter.category}`}
          schedule={schedule}
        />
      )}
    </Screen>
  );
}

export const ScheduleScreen = withSelectedCompany(ScheduleContent);
