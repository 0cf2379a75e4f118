import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EventRow } from '../../components/events/EventRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import type { CompanyData } from '../../domain/company/companyData';
import { listActionableEvents } from '../../domain/events/eventQueries';
import { useAppState, useToday } from '../../hooks/useAppStore';

const ROW_COUNT = 8;
const EXTRA_ROW_COUNT = 16;

interface UpcomingEventsProps {
  companies: CompanyData[];
  getCompanyName: (companyId: string) => string | undefined;
}

export function UpcomingEvents({
  companies,
  getCompanyName,
}: UpcomingEventsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Schedule shows one company, so the list across companies grows here instead.
  const canGrow = companies.length > 1;
  const [extraRowCount, setExtraRowCount] = useState(0);
  const rowCount = ROW_COUNT + (canGrow ? extraRowCount : 0);
  const events = useAppState(
    useShallow(state =>
      listActionableEvents(
        companies,
        state.today,
        state.recentlyToggledIds,
      ).slice(0, rowCount),
    ),
  );
  const openSchedule = () =>
    navigation.navigate('Tabs', { screen: 'Schedule' });
  return (
    <>
      <SectionTitle
        isListHeader
        icon="clock-outline"
        title={t(
          events.some(({ due }) => due < today) ? 'home.open' : 'home.upcoming',
        )}
        trailing={
          !canGrow && (
            <Touchable label={t('home.seeAll')} onPress={openSchedule}>
              <AppText size="secondary" color="textSecondary">
                {t('home.seeAll')}
              </AppText>
            </Touchable>
          )
        }
      />
      {events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          companyName={getCompanyName(event.companyId)}
        />
      ))}
      {canGrow && events.length === rowCount && (
        <Button
          label={t('home.showMore')}
          variant="text"
          icon="chevron-down"
          onPress={() => setExtraRowCount(extraRowCount + EXTRA_ROW_COUNT)}
        />
      )}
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
    </>
  );
}
