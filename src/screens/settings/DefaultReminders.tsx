import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { LockedReminders } from '../../components/reminders/LockedReminders';
import { OffsetChips } from '../../components/reminders/OffsetChips';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { useReminderAction } from '../../components/reminders/useReminderAction';
import { Row } from '../../components/Row';
import { useAppState } from '../../hooks/useAppStore';
import { setDefaultReminder } from '../../store/actions/reminderActions';
import { selectIsPro } from '../../store/selectors';
import { SettingsPanel } from './SettingsPanel';

export function DefaultReminders() {
  const { t } = useTranslation();
  const runReminderAction = useReminderAction();
  const isPro = useAppState(selectIsPro);
  const offsets = useAppState(state => state.data.settings.reminderOffsets);
  return (
    <SettingsPanel>
      <Row isWrapping style={styles.heading}>
        <AppText size="row">{t('reminders.title')}</AppText>
        {isPro ? (
          <AppText size="secondary" color="textSecondary">
            {t('reminders.defaultsHint')}
          </AppText>
        ) : (
          <Pill tone="accent" text={t('common.pro')} />
        )}
      </Row>
      {isPro ? (
        <>
          <OffsetChips
            selectedOffsets={offsets}
            onToggle={(offsetDays, isOn) =>
              runReminderAction(store =>
                setDefaultReminder(store, offsetDays, isOn),
              )
            }
          />
          <ReminderNotice />
        </>
      ) : (
        <LockedReminders />
      )}
    </SettingsPanel>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
