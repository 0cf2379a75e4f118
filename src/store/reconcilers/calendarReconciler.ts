import { listSyncedEvents } from '../../domain/calendar/syncedEvents';
import { createEventUrl } from '../../domain/links/appLinks';
import type {
  CalendarEntry,
  CalendarEntryContent,
} from '../../services/CalendarSync';
import { assignDeviceData } from '../actions/settingsActions';
import type { AppState, StoreCore } from '../appStore';
import { selectIsPro } from '../selectors';
import { createExternalText } from './createExternalText';
import {
  createReconciler,
  type Reconciler,
  type RunContext,
} from './reconciler';

/** The setting outlives an expired entitlement, so that renewal resumes the sync. */
export function selectIsCalendarSynced(state: AppState): boolean {
  return selectIsPro(state) && state.data.settings.calendarSync;
}

/** The entries that the app's calendar should hold, soonest first. */
export function planCalendarEntries(state: AppState): CalendarEntryContent[] {
  if (!selectIsCalendarSynced(state)) {
    return [];
  }
  const text = createExternalText(state);
  return listSyncedEvents(state.data.companies, state.today).map(event => ({
    url: createEventUrl(event.id),
    title: text.joinParts(text.getFullTitle(event), text.getCompanyName(event)),
    date: event.due,
  }));
}

/** Matches entries by `url`. Of several with one `url`, all but one are obsolete. */
function diffEntries(
  planned: CalendarEntryContent[],
  existing: CalendarEntry[],
) {
  const existingByUrl = new Map(existing.map(entry => [entry.url, entry]));
  const plannedUrls = new Set(planned.map(({ url }) => url));
  const obsoleteEntries = existing.filter(
    entry =>
      !plannedUrls.has(entry.url) || existingByUrl.get(entry.url) !== entry,
  );
  const writes = planned.flatMap(content => {
    const entry = existingByUrl.get(content.url);
    return entry?.title === content.title && entry.date === content.date
      ? []
      : { content, calendarEventId: entry?.calendarEventId ?? null };
  });
  return { obsoleteEntries, writes };
}

export function createCalendarReconciler({
  services: { calendar, clock },
  state,
  commit,
}: StoreCore): Reconciler {
  const getCalendarId = () => state.getState().data.device.appCalendarId;

  function saveCalendarId(appCalendarId: string | null): Promise<void> {
    return commit(data => assignDeviceData(data, { appCalendarId }));
  }

  async function removeEntries({ callDevice }: RunContext): Promise<void> {
    const calendarId = getCalendarId();
    if (calendarId !== null) {
      await callDevice(calendar.removeAllEvents(calendarId));
      await saveCalendarId(null);
    }
  }

  async function syncEntries(context: RunContext): Promise<void> {
    const { callDevice, reportProgress } = context;
    const title = createExternalText(state.getState()).t('common.appName');
    const calendarId = await callDevice(
      calendar.ensureAppCalendar(getCalendarId(), title),
    );
    // The id is saved before any entry is written, so that `removeEntries` can find them all.
    if (calendarId !== getCalendarId()) {
      await saveCalendarId(calendarId);
    }
    const existing = await callDevice(calendar.listEntries(calendarId));
    const planned = planCalendarEntries(state.getState());
    const { obsoleteEntries, writes } = diffEntries(planned, existing);
    for (const { calendarEventId } of obsoleteEntries) {
      await callDevice(calendar.removeEvent(calendarEventId));
    }
    for (const [index, { content, calendarEventId }] of writes.entries()) {
      reportProgress({ doneCount: index, totalCount: writes.length });
      await callDevice(
        calendar.upsertEvent(calendarId, content, calendarEventId),
      );
    }
  }

  return createReconciler(clock, context =>
    selectIsCalendarSynced(state.getState())
      ? syncEntries(context)
      : removeEntries(context),
  );
}
