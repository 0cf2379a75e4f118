import { getJapanDate } from '../../src/domain/dates/japanTime';
import { Controls, PanelSection, type PanelProps } from './controls';
import { FaultControls, LinkItem } from './deviceControls';

export function WidgetPanel({ services }: PanelProps) {
  const { widgetStore, clock } = services;
  const data = widgetStore.getData();
  const snapshot = widgetStore.getSnapshot(getJapanDate(clock.getNow()));
  return (
    <PanelSection title="Widget data">
      <FaultControls
        faults={widgetStore.faults}
        methods={[['Write', 'writeWidgetData']]}
      />
      <Controls label="Writes">{widgetStore.writeCount}</Controls>
      <Controls label="Today">
        {snapshot
          ? `${snapshot.heading} ${snapshot.sharedCompany} (${snapshot.state})`
          : (data?.openAppMessage ?? 'Nothing written')}
      </Controls>
      {snapshot && (
        <ul>
          {snapshot.events.map(event => (
            <LinkItem key={event.url} services={services} url={event.url}>
              <b>{event.countdown}</b> {event.title}
              {`\n${event.longDate} ${event.company} (${event.tone})`}
            </LinkItem>
          ))}
          {snapshot.message !== '' && (
            <LinkItem services={services} url={snapshot.url}>
              {snapshot.message}
            </LinkItem>
          )}
        </ul>
      )}
      {data && (
        <details>
          <summary>All {data.snapshots.length} snapshots</summary>
          <pre>{JSON.stringify(data, null, 2)}</pre>
        </details>
      )}
    </PanelSection>
  );
}
