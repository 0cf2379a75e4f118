import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Footnote } from '../../components/Footnote';
import { Pill } from '../../components/Pill';
import { LockedReminders } from '../../components/reminders/LockedReminders';
import { OffsetChips } from '../../components/reminders/OffsetChips';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { useReminderAction } from '../../components/reminders/useReminderAction';
import { Section } from '../../components/SectionTitle';
import type { TaxEvent } from '../../domain/events/taxEvent';
import {
  getEventOffsets,
  listAvailableOffsets,
} from '../../domain/reminders/reminderTimes';
import { useAppState } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { setEventReminder } from '../../store/actions/reminderActions';
import { selectIsPro } from '../../store/selectors';

function getNoReminderReason(event: TaxEvent) {
  if (event.status === 'done') {
    return 'done';
  }
  return event.isBackfilled ? 'backfilled' : 'past';
}

export function ReminderSection({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runReminderAction = useReminderAction();
  const isPro = useAppState(selectIsPro);
  const settings = useAppState(state => state.data.settings);
  // The selector reads the clock, so an offset that passed in the background is disabled on foreground.
  const availableOffsets = useAppState(
    useShallow(() =>
      listAvailableOffsets(event, settings.notifyHour, clock.getNow()),
    ),
  );

  if (!isPro) {
    return (
      <Section
        icon="bell-outline"
        title={t('reminders.title')}
        trailing={<Pill tone="accent" text={t('common.pro')} />}
      >
        <LockedReminders />
      </Section>
    );
  }
  const canRemind = availableOffsets.length > 0;
  return (
    <Section
      icon="bell-outline"
      title={t('reminders.title')}
      trailing={
        canRemind && t('reminders.timeHint', { hour: settings.notifyHour })
      }
    >
      <OffsetChips
        selectedOffsets={getEventOffsets(event, settings)}
        availableOffsets={availableOffsets}
        onToggle={(offsetDays, isOn) =>
          runReminderAction(store =>
            setEventReminder(store, event, offsetDays, isOn),
          )
        }
      />
      {canRemind ? (
        <ReminderNotice />
      ) : (
        <Footnote
          icon="bell-off-outline"
          text={t(`reminders.none.${getNoReminderReason(event)}`)}
        />
      )}
    </Section>
  );
}
