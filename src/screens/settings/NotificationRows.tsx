import { CalendarSyncRow } from './CalendarSyncRow';
import { DefaultReminders } from './DefaultReminders';
import { NotifyHourRow } from './NotifyHourRow';
import { WidgetRow } from './WidgetRow';

export function NotificationRows() {
  return (
    <>
      <DefaultReminders />
      <NotifyHourRow />
      <CalendarSyncRow />
      <WidgetRow />
    </>
  );
}
