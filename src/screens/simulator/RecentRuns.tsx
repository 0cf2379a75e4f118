import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/SectionTitle';
import { RunRow } from './RunRow';
import { useListedRuns } from './useListedRuns';

const RECENT_RUN_COUNT = 3;

interface RecentRunsProps {
  onOpenRun: (runId: string) => void;
  onOpenHistory: () => void;
}

export function RecentRuns({ onOpenRun, onOpenHistory }: RecentRunsProps) {
  const { t } = useTranslation();
  const runs = useListedRuns();
  if (runs.length === 0) {
    return null;
  }
  return (
    <Section icon="history" title={t('simulator.history.title')}>
      <Card isDivided>
        {runs.slice(0, RECENT_RUN_COUNT).map(run => (
          <RunRow key={run.id} run={run} onOpenRun={onOpenRun} />
        ))}
      </Card>
      {runs.length > RECENT_RUN_COUNT && (
        <Button
          label={t('simulator.history.showAll', { runCount: runs.length })}
          variant="text"
          onPress={onOpenHistory}
        />
      )}
    </Section>
  );
}
