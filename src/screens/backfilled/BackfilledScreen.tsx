import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EventRow } from '../../components/events/EventRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { listBackfilledEvents } from '../../domain/events/eventQueries';
import { useAppState } from '../../hooks/useAppStore';
import { useRunAction, useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/routes';
import { markEventsDone, reopenEvents } from '../../store/actions/eventActions';
import { findCompanyData } from '../../store/appData';
import { KeepOverdueButton } from './KeepOverdueButton';

export function BackfilledScreen({
  route,
  navigation,
}: RootScreenProps<'Backfilled'>) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const { submitAction, isSubmitting } = useSubmitAction();
  const companyData = useAppState(state =>
    findCompanyData(state.data, companyId),
  );
  const recentlyToggledIds = useAppState(state => state.recentlyToggledIds);
  // Newest first: a recent deadline is the likeliest to be really outstanding.
  const events = companyData
    ? listBackfilledEvents(companyData, recentlyToggledIds).reverse()
    : [];
  const eventIds = events
    .filter(event => event.status === 'open')
    .map(event => event.id);
  const count = eventIds.length;

  function markAllDone() {
    submitAction(async store => {
      const selection = { companyId, eventIds };
      await markEventsDone(store, selection);
      showToast({
        tone: 'success',
        message: t('home.backfilled.markedAll', { count }),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => reopenEvents(store, selection)),
        },
      });
    });
  }

  return (
    <Screen
      header={<TopBar title={t('home.backfilled.title')} hasBackButton />}
      footer={
        count > 0 && (
          <Button
            label={t('home.backfilled.markAll', { count })}
            variant="success"
            icon="check-all"
            isBusy={isSubmitting}
            onPress={markAllDone}
          />
        )
      }
    >
      {events.length === 0 ? (
        <EmptyState
          icon="check-all"
          title={t('home.backfilled.emptyTitle')}
          message={t('home.backfilled.emptyMessage')}
        >
          <Button
            label={t('home.backfilled.emptyAction')}
            variant="outline"
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <FlatList
          data={events}
          keyExtractor={event => event.id}
          ListHeaderComponent={
            <View style={styles.intro}>
              <Notice message={t('home.backfilled.intro')} />
            </View>
          }
          renderItem={({ item }) => (
            <EventRow event={item} Trailing={KeepOverdueButton} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { padding: GUTTER } });
