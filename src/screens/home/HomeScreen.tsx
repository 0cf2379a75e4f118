import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import {
  withSelectedCompany,
  type SelectedCompanyProps,
} from '../../components/company/withSelectedCompany';
import { YearStrip } from '../../components/company/YearStrip';
import { EmptyState } from '../../components/EmptyState';
import { EventRow } from '../../components/events/EventRow';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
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
import { BackfilledCard } from './BackfilledCard';
import { ConsumptionCheckCard } from './ConsumptionCheckCard';
import { ExpiryNotice } from './ExpiryNotice';
import { FinalReturnsCard } from './FinalReturnsCard';
import { HomeTopBar } from './HomeTopBar';
import { NextDeadline } from './NextDeadline';
import { YearProgress } from './YearProgress';

const ROW_COUNT = 8;

function HomeContent({ companyData }: SelectedCompanyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const allCompanies = useAppState(state => state.data.companies);
  const isAllCompanies = useAppState(selectIsAllCompanies);
  const recentlyToggledIds = useAppState(state => state.recentlyToggledIds);
  const year = useAppState(state => selectYear(state, companyData));
  // Pro can arrive without a purchase, as on a new phone, and then nothing has asked yet.
  const isPermissionUnasked = useAppState(
    state =>
      selectIsPro(state) && state.notificationPermission === 'undetermined',
  );
  const companies = isAllCompanies ? allCompanies : [companyData];
  const events = listActionableEvents(companies, today, recentlyToggledIds);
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
  const openSchedule = () =>
    navigation.navigate('Tabs', { screen: 'Schedule' });

  return (
    <Screen
      header={
        <HomeTopBar
          company={companyData.company}
          isAllCompanies={isAllCompanies}
        >
          <NextDeadline events={events} />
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
          {companies.map(data => (
            <BackfilledCard
              key={data.company.id}
              companyData={data}
              companyName={getCompanyName(data.company.id)}
            />
          ))}
        </View>
        <SectionTitle
          isListHeader
          icon="clock-outline"
          title={t('home.upcoming')}
          trailing={
            <Touchable label={t('home.seeAll')} onPress={openSchedule}>
              <AppText size="secondary" color="textSecondary">
                {t('home.seeAll')}
              </AppText>
            </Touchable>
          }
        />
        {events.slice(0, ROW_COUNT).map(event => (
          <EventRow
            key={event.id}
            event={event}
            companyName={getCompanyName(event.companyId)}
          />
        ))}
        {events.length === 0 && (
          <EmptyState
            icon="calendar-check-outline"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          >
            <Button
              label={t('home.empty.action')}
              variant="outline"
              onPress={openSchedule}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

export const HomeScreen = withSelectedCompany(HomeContent);

const styles = StyleSheet.create({
  cards: { gap: 8, paddingTop: 12, paddingHorizontal: GUTTER },
});
