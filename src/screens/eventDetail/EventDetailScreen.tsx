import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { findProcedure } from '../../domain/events/eventQueries';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findCompanyData } from '../../store/appData';
import { findEvent } from '../../store/selectors';
import { ChecklistSection } from './ChecklistSection';
import { DoneControl } from './DoneControl';
import { EventHeading } from './EventHeading';
import { EventNotices } from './EventNotices';
import { InvoiceLink } from './InvoiceLink';
import { MemoSection } from './MemoSection';
import { ReminderSection } from './ReminderSection';
import { RuleDetails, RuleNotes } from './RuleDetails';

export function EventDetailScreen({
  route,
  navigation,
}: RootScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const event = useAppState(state =>
    findEvent(state.data, route.params.eventId),
  );
  const companyData = useAppState(state =>
    findCompanyData(state.data, event?.companyId ?? null),
  );
  const header = <TopBar title={t('detail.title')} hasBackButton />;

  if (!event || !companyData) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('detail.missing.title')}
          message={t('detail.missing.message')}
        >
          <Button
            label={t('detail.missing.action')}
            variant="outline"
            onPress={navigation.popToTop}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { company } = companyData;
  const procedure = findProcedure(companyData, event);
  return (
    <Screen
      key={event.id}
      header={header}
      footer={<DoneControl event={event} />}
    >
      <ScrollContent isEdgeToEdge>
        <EventHeading
          event={event}
          procedure={procedure}
          companyName={company.name}
        />
        <View style={styles.sections}>
          <ReadOnlyNotice companyId={company.id} />
          <EventNotices event={event} />
          <RuleDetails event={event} procedure={procedure} />
          <ChecklistSection event={event} />
          <ReminderSection event={event} />
          <MemoSection event={event} />
          <RuleNotes event={event} />
          {event.category === 'consumption' && (
            <InvoiceLink company={company} />
          )}
          {procedure && (
            <Button
              label={t('detail.openProcedure')}
              variant="outline"
              icon="account-edit-outline"
              onPress={() =>
                navigation.navigate(
                  'ProcedureDetail',
                  { companyId: company.id, procedureId: procedure.id },
                  { pop: true },
                )
              }
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16, paddingTop: 12, paddingHorizontal: GUTTER },
});
