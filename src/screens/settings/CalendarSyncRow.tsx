import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { useAppState } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectIsCalendarSynced } from '../../store/reconcilers/calendarReconciler';
import { selectIsPro } from '../../store/selectors';
import { CalendarSyncStatus } from './CalendarSyncStatus';
import { useCalendarSync } from './useCalendarSync';
import { useProRow } from './useProRow';

function ICloudConfirmation(props: {
  onConfirm: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('reminders.calendar.confirm.title')}
      message={t('reminders.calendar.confirm.message')}
      confirmLabel={t('reminders.calendar.confirm.action')}
      {...props}
    >
      <Card variant="inset">
        <Footnote
          icon="calendar-check-outline"
          text={t('reminders.calendar.confirm.included')}
        />
        <Footnote
          icon="shield-check-outline"
          text={t('reminders.calendar.confirm.excluded')}
        />
        <Footnote
          icon="calendar-remove-outline"
          text={t('reminders.calendar.confirm.removal')}
        />
      </Card>
    </ConfirmSheet>
  );
}

export function CalendarSyncRow() {
  const { t } = useTranslation();
  const { platform } = useServices();
  const isPro = useAppState(selectIsPro);
  const isSynced = useAppState(selectIsCalendarSynced);
  const hasCalendar = useAppState(
    state => state.data.device.appCalendarId !== null,
  );
  const { enableSync, disableSync, pendingValue } = useCalendarSync();
  const [isConfirming, setIsConfirming] = useState(false);

  function startSync() {
    if (platform === 'ios' && !hasCalendar) {
      setIsConfirming(true);
    } else {
      enableSync();
    }
  }

  const proRowProps = useProRow(
    'calendarSync',
    isSynced ? disableSync : startSync,
  );
  return (
    <>
      <ListRow
        icon="calendar-sync-outline"
        title={t('reminders.calendar.title')}
        subtitle={t(`reminders.calendar.destination.${platform}`)}
        isOn={isPro ? (pendingValue ?? isSynced) : undefined}
        {...proRowProps}
      />
      {isSynced && (
        <CalendarSyncStatus
          isChanging={pendingValue !== null}
          onAllowAccess={startSync}
        />
      )}
      {isConfirming && (
        <ICloudConfirmation
          onConfirm={() => {
            setIsConfirming(false);
            enableSync();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
