import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { MAX_RUN_COUNT } from '../../domain/simulator/simulationRun';
import { createThemedStyles } from '../../hooks/useTheme';
import type { SimulatorScreenProps } from '../../navigation/simulatorRoutes';
import { RunRow } from './RunRow';
import { useListedRuns } from './useListedRuns';

export function SimulationHistoryScreen({
  navigation,
}: SimulatorScreenProps<'SimulationHistory'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const runs = useListedRuns();
  const openRun = (runId: string) =>
    navigation.navigate('SimulationResult', { runId });
  return (
    <Screen
      header={<TopBar title={t('simulator.history.title')} hasBackButton />}
    >
      {runs.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="history"
            title={t('simulator.history.emptyTitle')}
            message={t('simulator.history.emptyMessage')}
          >
            <Button
              label={t('simulator.history.start')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          data={runs}
          keyExtractor={run => run.id}
          renderItem={({ item }) => (
            <RunRow run={item} style={styles.row} onOpenRun={openRun} />
          )}
          ListFooterComponent={
            <View style={styles.footer}>
              <Footnote
                icon="information-outline"
                text={t('simulator.history.limit', { limit: MAX_RUN_COUNT })}
              />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: { padding: GUTTER },
}));
