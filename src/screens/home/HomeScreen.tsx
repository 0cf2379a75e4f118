import { StyleSheet, View } from 'react-native';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import {
  withSelectedCompany,
  type SelectedCompanyProps,
} from '../../components/company/withSelectedCompany';
import { YearStrip } from '../../components/company/YearStrip';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { Screen, ScrollContent } from '../../components/Screen';
import { GUTTER } from '../../constants/theme';
import {
  listActionableEvents,
  listYearEvents,
} from '../../domain/events/eventQueries';
import { getNearestYear } from '../../domain/fiscalYears/fiscalYear';
import { useAppState, useToday } from '../../hooks/useAppStore';
import {
  selectIsAllCompanies,
  selectIsPro,
  selectYear,
} from '../../store/selectors';
import { BackfilledCards } from './BackfilledCards';
import { ConsumptionCheckCard } from './ConsumptionCheckCard';
import { ExpiryNotice } from './ExpiryNotice';
import { FinalReturnsCard } from './FinalReturnsCard';
import { HomeTopBar } from './HomeTopBar';
import { NextDeadline } from './NextDeadline';
import { UpcomingEvents } from './UpcomingEvents';
import { YearProgress } from './YearProgress';

function HomeContent({ companyData }: SelectedCompanyProps) {
  const today = useToday();
  const allCompanies = useAppState(state => state.data.companies);
  const isAllCompanies = useAppState(selectIsAllCompanies);
  const year = useAppState(state => selectYear(state, companyData));
  // Pro can arrive without a purchase, as on a new phone, and then nothing has asked yet.
  const isPermissionUnasked = useAppState(
    state =>
      selectIsPro(state) && state.notificationPermission === 'undetermined',
  );
  const companies = isAllCompanies ? allCompanies : [companyData];
  const yearEvents = companies.flatMap(data =>
    listYearEvents(
      data,
      isAllCompanies ? getNearestYear(data.fiscalYears, today) : year,
    ),
  );
  const isCurrentYear =
    isAllCompanies || year === getNearestYear(companyData.fiscalYears, today);
  const getCompanyName = (companyId: string) =>
    isAllCompanies
      ? companies.find(data => data.company.id === companyId)?.company.name
      : undefined;

  return (
    <Screen
      header={
        <HomeTopBar
          company={companyData.company}
          isAllCompanies={isAllCompanies}
        >
          <NextDeadline events={listActionableEvents(companies, today)} />
          <YearProgress
            events={yearEvents}
            otherYear={isCurrentYear ? undefined : year}
          />
        </HomeTopBar>
      }
    >
      <ScrollContent isEdgeToEdge>
        {!isAllCompanies && <YearStrip companyData={companyData} year={year} />}
        <View style={styles.cards}>
          <ExpiryNotice />
          {isPermissionUnasked && <ReminderNotice />}
          {!isAllCompanies && (
            <ReadOnlyNotice companyId={companyData.company.id} />
          )}
          {companies.map(data => (
            <ConsumptionCheckCard
              key={data.company.id}
              companyData={data}
              companyName={getCompanyName(data.company.id)}
            />
          ))}
          {!isAllCompanies && <FinalReturnsCard companyData={companyData} />}
          <BackfilledCards companies={companies} />
        </View>
        <UpcomingEvents companies={companies} getCompanyName={getCompanyName} />
      </ScrollContent>
    </Screen>
  );
}

export const HomeScreen = withSelectedCompany(HomeContent);

const styles = StyleSheet.create({
  cards: { gap: 8, paddingTop: 12, paddingHorizontal: GUTTER },
});
