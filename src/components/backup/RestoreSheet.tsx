import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/parseBackup';
import { useColors } from '../../hooks/useTheme';
import type { AppData } from '../../store/appData';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { RestorePreview } from './RestorePreview';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreSheetProps {
  flow: RestoreFlow;
  /** What the restore replaces. */
  currentData: AppData;
}

/** One sheet whose content follows the step of `flow`. */
export function RestoreSheet({ flow, currentData }: RestoreSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { step } = flow;
  if (step.name === 'closed') {
    return null;
  }
  const isReplacing = currentData.companies.length > 0;
  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={flow.closeFlow}
      footer={
        <>
          {step.name === 'refused' && (
            <Button
              label={t('backup.restore.chooseAnother')}
              onPress={flow.pickBackup}
            />
          )}
          {'backup' in step && (
            <Button
              label={t(`backup.restore.${isReplacing ? 'replace' : 'confirm'}`)}
              variant={isReplacing ? 'danger' : 'primary'}
              isBusy={step.name === 'saving'}
              onPress={() => flow.confirmRestore(step.backup)}
            />
          )}
          <Button
            label={t('common.cancel')}
            variant="text"
            isDisabled={step.name === 'saving'}
            onPress={flow.closeFlow}
          />
        </>
      }
    >
      {step.name === 'reading' && (
        <View role="status" style={styles.reading}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <AppText color="textSecondary">{t('backup.restore.reading')}</AppText>
        </View>
      )}
      {step.name === 'refused' && (
        <>
          <View role="alert">
            <Notice
              tone="danger"
              title={t(`backup.problems.${step.problem}.title`, {
                max: MAX_BACKUP_MEGABYTES,
              })}
              message={t(`backup.problems.${step.problem}.message`)}
            />
          </View>
          <Footnote
            icon="shield-check-outline"
            text={t('backup.restore.unchanged')}
          />
        </>
      )}
      {step.name === 'saveFailed' && (
        <View role="alert">
          <Notice tone="danger" message={t('common.saveFailed')} />
        </View>
      )}
      {'backup' in step && (
        <RestorePreview backup={step.backup} currentData={currentData} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', gap: 12, paddingVertical: 32 },
});
