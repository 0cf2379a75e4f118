import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backup, BackupRecords } from '../../domain/backup/backup';
import { getJapanDate } from '../../domain/dates/japanTime';
import { FREE_COMPANY_LIMIT } from '../../domain/entitlement';
import { getProgress } from '../../domain/events/eventQueries';
import { formatDate } from '../../i18n/dateText';
import { isPro } from '../../store/access';
import type { AppData } from '../../store/appData';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { Section } from '../SectionTitle';

interface RecordListProps {
  records: BackupRecords;
  variant: 'plain' | 'inset';
}

function RecordList({ records, variant }: RecordListProps) {
  const { t } = useTranslation();
  const runCount = records.simulationRuns.length;
  return (
    <Card variant={variant} isDivided>
      {records.companies.map(({ company, events, procedures }) => (
        <View key={company.id} style={styles.company}>
          <AppText isBold>{company.name}</AppText>
          <AppText size="secondary" color="textSecondary">
            {[
              t('backup.counts.done', { count: getProgress(events).doneCount }),
              t('backup.counts.memos', {
                count: events.filter(event => event.memo !== '').length,
              }),
              t('backup.counts.procedures', { count: procedures.length }),
            ].join(t('formats.separator'))}
          </AppText>
        </View>
      ))}
      {runCount > 0 && (
        <DetailRow label={t('backup.counts.runs')}>
          {t('common.itemCount', { count: runCount })}
        </DetailRow>
      )}
    </Card>
  );
}

interface RestorePreviewProps {
  backup: Backup;
  currentData: AppData;
}

/** What a backup holds, and what restoring it replaces. */
export function RestorePreview({ backup, currentData }: RestorePreviewProps) {
  const { t } = useTranslation();
  const hasCurrentCompany = currentData.companies.length > 0;
  const date = formatDate(t, getJapanDate(backup.createdAt), 'long');
  return (
    <>
      {hasCurrentCompany && (
        <Notice tone="warning" message={t('backup.restore.warning')} />
      )}
      <Section
        icon="file-restore-outline"
        title={t('backup.restore.fileRecords', { date })}
      >
        <RecordList records={backup} variant="inset" />
      </Section>
      {!isPro(currentData) && backup.companies.length > FREE_COMPANY_LIMIT && (
        <Footnote icon="lock-outline" text={t('backup.restore.readOnly')} />
      )}
      {backup.settings.calendarSync && !currentData.settings.calendarSync && (
        <Footnote
          icon="calendar-sync-outline"
          text={t('backup.restore.calendarSync')}
        />
      )}
      {hasCurrentCompany && (
        <Section icon="cellphone" title={t('backup.restore.currentRecords')}>
          <RecordList records={currentData} variant="plain" />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ company: { paddingVertical: 10 } });
