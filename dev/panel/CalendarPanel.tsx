import { Controls, PanelSection, type PanelProps } from './controls';
import { FaultControls, LinkItem, PermissionControls } from './deviceControls';

export function CalendarPanel({ services }: PanelProps) {
  const { calendar } = services;
  const entries = calendar.getEntries();
  const [firstEntry] = entries;
  return (
    <PanelSection title={`Calendar entries (${entries.length})`}>
      <PermissionControls services={services} fake={calendar} />
      <FaultControls
        faults={calendar.faults}
        methods={[
          ['Prompt', 'requestPermission'],
          ['Find calendar', 'ensureAppCalendar'],
          ['List', 'listEntries'],
          ['Write', 'upsertEvent'],
          ['Remove', 'removeEvent'],
          ['Remove all', 'removeAllEvents'],
        ]}
      />
      {firstEntry && (
        <>
          <Controls label="User deletes">
            <button
              onClick={() => calendar.deleteEntry(firstEntry.calendarEventId)}
            >
              First entry
            </button>
            <button onClick={() => calendar.deleteCalendar()}>Calendar</button>
          </Controls>
          <ul>
            {entries.map(({ calendarEventId, url, date, title }) => (
              <LinkItem key={calendarEventId} services={services} url={url}>
                {date} {title}
              </LinkItem>
            ))}
          </ul>
        </>
      )}
    </PanelSection>
  );
}
