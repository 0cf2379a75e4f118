import { lightFormat } from 'date-fns/lightFormat';
import { CalendarPanel } from './CalendarPanel';
import { PanelSection, type PanelProps } from './controls';
import { FaultControls, LinkItem, PermissionControls } from './deviceControls';
import { WidgetPanel } from './WidgetPanel';

function NotificationPanel({ services }: PanelProps) {
  const { reminders } = services;
  const notifications = reminders.getPendingNotifications();
  return (
    <PanelSection title={`Pending notifications (${notifications.length})`}>
      <PermissionControls services={services} fake={reminders} />
      <FaultControls
        faults={reminders.faults}
        methods={[
          ['Prompt', 'requestPermission'],
          ['Status query', 'getPermissionState'],
          ['List', 'listNotificationIds'],
          ['Schedule', 'scheduleReminder'],
          ['Cancel', 'cancelReminder'],
        ]}
      />
      {notifications.length > 0 && (
        <ul>
          {notifications.map(({ notificationId, url, fireAt, title, body }) => (
            <LinkItem key={notificationId} services={services} url={url}>
              {lightFormat(fireAt, 'yyyy-MM-dd H:mm')} <b>{title}</b>
              {`\n${body}`}
            </LinkItem>
          ))}
        </ul>
      )}
    </PanelSection>
  );
}

/** What the three reconcilers wrote to the stand-ins. */
export function ReminderPanel({ services }: PanelProps) {
  return (
    <>
      <NotificationPanel services={services} />
      <CalendarPanel services={services} />
      <WidgetPanel services={services} />
    </>
  );
}
