import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { CompanyStrip } from '../../components/company/CompanyStrip';
import {
  withSelectedCompany,
  type SelectedCompanyProps,
} from '../../components/company/withSelectedCompany';
import { ReadOnlyBanner } from '../../components/company/ReadOnlyBanner';
import { YearStrip } from '../../components/company/YearStrip';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { getLaterDate, type IsoDate } from '../../domain/dates/isoDate';
import {
  getMonth,
  getMonthStart,
  type MonthIndex,
} from '../../domain/dates/month';
import { groupEvents, listYearEvents } from '../../domain/events/eventQueries';
import { useAppState, useAppStore, useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { switchToCurrentYear } from '../../store/actions/selectionActions';
import { selectYear } from '../../store/selectors';
import { DayEvents } from './DayEvents';

function CalendarContent({ companyData }: SelectedCompanyProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const year = useAppState(state => selectYear(state, companyData));
  const hasSeveralCompanies = useAppState(
    state => state.data.companies.length > 1,
  );
  const [pickedDate, setPickedDate] = useState<IsoDate>();
  const eventsByDate = groupEvents(companyData.events, event => event.due);
  const firstMonth = getMonth(year.startDate);
  const lastDue = listYearEvents(companyData, year).at(-1)?.due ?? year.endDate;
  const lastMonth = getMonth(getLaterDate(lastDue, year.endDate));
  const isReachable = (date: IsoDate) =>
    firstMonth <= getMonth(date) && getMonth(date) <= lastMonth;

  /** The month's first due date, counting from today in the current month. */
  function getDefaultDate(month: MonthIndex): IsoDate {
    const start = month === getMonth(today) ? today : getMonthStart(month);
    return (
      [...eventsByDate.keys()].find(
        date => date >= start && getMonth(date) === month,
      ) ?? start
    );
  }

  const selectedDate =
    pickedDate && isReachable(pickedDate)
      ? pickedDate
      : getDefaultDate(isReachable(today) ? getMonth(today) : firstMonth);

  function showToday() {
    switchToCurrentYear(store);
    setPickedDate(today);
  }

  return (
    <Screen
      header={
        <TopBar
          title={t('common.tabs.Calendar')}
          actions={
            <Touchable
              label={t('common.datePicker.today')}
              onPress={showToday}
              style={styles.todayButton}
            >
              <AppText isCompact color="onHeader" isBold>
                {t('common.datePicker.today')}
              </AppText>
            </Touchable>
          }
        />
      }
    >
      <ScrollContent isEdgeToEdge>
        {hasSeveralCompanies && <CompanyStrip company={companyData.company} />}
        <YearStrip companyData={companyData} year={year} />
        <ReadOnlyBanner companyId={companyData.company.id} />
        <View style={styles.calendar}>
          <MonthCalendar
            month={getMonth(selectedDate)}
            firstMonth={firstMonth}
            lastMonth={lastMonth}
            selectedDate={selectedDate}
            eventsByDate={eventsByDate}
            onChangeMonth={month => setPickedDate(getDefaultDate(month))}
            onSelectDate={setPickedDate}
          />
        </View>
        <DayEvents
          date={selectedDate}
          events={eventsByDate.get(selectedDate) ?? []}
        />
      </ScrollContent>
    </Screen>
  );
}

export const CalendarScreen = withSelectedCompany(CalendarContent);

const useStyles = createThemedStyles(colors => ({
  todayButton: { paddingHorizontal: 12 },
  calendar: {
    paddingHorizontal: 4,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
