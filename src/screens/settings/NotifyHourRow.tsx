import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { useReminderAction } from '../../components/reminders/useReminderAction';
import { Sheet } from '../../components/Sheet';
import { useAppState } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { HourPickerProps } from '../../services/NativeViews';
import { setNotifyHour } from '../../store/actions/reminderActions';
import { selectLanguage } from '../../store/selectors';
import { useProRow } from './useProRow';

/** Gives the inline picker of iOS the behaviour of Android's dialog: it reports one confirmed hour. */
function HourSheet(props: HourPickerProps) {
  const { t } = useTranslation();
  const { HourPicker } = useServices().views;
  const [draftHour, setDraftHour] = useState(props.hour);

  function confirmHour() {
    props.onChangeHour(draftHour);
    props.onDismiss();
  }

  return (
    <Sheet
      title={t('reminders.hour.title')}
      onClose={props.onDismiss}
      footer={<Button label={t('common.save')} onPress={confirmHour} />}
    >
      <HourPicker {...props} hour={draftHour} onChangeHour={setDraftHour} />
      <Footnote icon="information-outline" text={t('reminders.hour.note')} />
    </Sheet>
  );
}

export function NotifyHourRow() {
  const { t } = useTranslation();
  const { platform, views } = useServices();
  const runReminderAction = useReminderAction();
  const hour = useAppState(state => state.data.settings.notifyHour);
  const language = useAppState(selectLanguage);
  const [isChoosing, setIsChoosing] = useState(false);
  const proRowProps = useProRow('reminders', () => setIsChoosing(true));
  const HourDialog = platform === 'ios' ? HourSheet : views.HourPicker;
  return (
    <>
      <ListRow
        icon="clock-outline"
        title={t('reminders.hour.title')}
        value={t('reminders.time', { hour })}
        {...proRowProps}
      />
      {isChoosing && (
        <HourDialog
          hour={hour}
          language={language}
          accessibilityLabel={t('reminders.hour.title')}
          onChangeHour={newHour =>
            runReminderAction(store => setNotifyHour(store, newHour))
          }
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
