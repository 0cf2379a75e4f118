import { FakeClock } from '../../../test/fakes/FakeClock';
import {
  DEFAULT_CALENDAR_ID,
  FakeCalendarLibrary,
} from '../../../test/fakes/libraries/FakeCalendarLibrary';
import { flushPromises } from '../../../test/flushPromises';
import { restoreTimeZone, setTimeZone } from '../../../test/setTimeZone';
import { addDays } from '../../domain/dates/isoDate';
import { PermissionDeniedError } from '../PermissionDeniedError';
import type { Services } from '../Services';
import { createCalendarSync } from './createCalendarSync';

const TITLE = 'Kijitsu';
const content = {
  url: 'kijitsu://events/company%3Acorporate',
  title: '法人税 確定申告',
  date: '2027-05-31',
};

function createSubject(platform: Services['platform']) {
  const library = new FakeCalendarLibrary(platform);
  const clock = new FakeClock(new Date('2027-01-11T00:00:00Z'));
  const relaunchApp = () => createCalendarSync({ library, platform, clock });
  return { library, sync: relaunchApp(), relaunchApp };
}

async function createSubjectWithEntry(platform: Services['platform']) {
  const subject = createSubject(platform);
  const calendarId = await subject.sync.ensureAppCalendar(null, TITLE);
  const entryId = await subject.sync.upsertEvent(calendarId, content, null);
  const addUserEvent = () =>
    subject.library.saveEvent('Dentist', {
      calendarId,
      startDate: '2027-06-01T03:00:00.000Z',
    });
  return { ...subject, calendarId, entryId, addUserEvent };
}

afterEach(restoreTimeZone);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test.each([
    ['Asia/Tokyo', -540],
    ['America/Los_Angeles', 420],
    ['Pacific/Kiritimati', -840],
    ['UTC', 0],
  ])('the entry for 2027-05-31 is on the 31st in %s', async (zone, offset) => {
    setTimeZone(zone);
    expect(new Date('2027-05-31').getTimezoneOffset()).toBe(offset);
    const { library, sync, calendarId, entryId } =
      await createSubjectWithEntry(platform);

    expect(library.events).toMatchObject([
      { firstDay: '2027-05-31', lastDay: '2027-05-31' },
    ]);
    expect(await sync.listEntries(calendarId)).toEqual([
      { ...content, calendarEventId: entryId },
    ]);
  });

  test('an entry keeps its date after the phone changes time zone', async () => {
    setTimeZone('Asia/Tokyo');
    const { sync, calendarId } = await createSubjectWithEntry(platform);
    setTimeZone('America/Los_Angeles');
    expect(await sync.listEntries(calendarId)).toMatchObject([content]);
  });

  test('lists each entry once, from six years before today to six years after', async () => {
    const { sync } = createSubject(platform);
    const calendarId = await sync.ensureAppCalendar(null, TITLE);
    const dates = [-2200, -1300, -1, 0, 1300, 2200].map(dayCount =>
      addDays('2027-01-11', dayCount),
    );
    for (const date of dates) {
      await sync.upsertEvent(calendarId, { ...content, date }, null);
    }
    const entries = await sync.listEntries(calendarId);
    expect(entries.map(({ date }) => date)).toEqual(dates);
  });

  test("omits the user's own events", async () => {
    const { sync, calendarId, addUserEvent } =
      await createSubjectWithEntry(platform);
    await addUserEvent();
    expect(await sync.listEntries(calendarId)).toMatchObject([content]);
  });

  test('an update moves the entry and keeps text that the user added', async () => {
    const { library, sync, calendarId, entryId } =
      await createSubjectWithEntry(platform);
    const body = `${content.url}\nAsk the accountant`;
    library.events.forEach(event => Object.assign(event, { body }));

    await sync.upsertEvent(
      calendarId,
      { ...content, date: '2027-06-01' },
      entryId,
    );

    expect(library.events).toMatchObject([
      { id: entryId, firstDay: '2027-06-01', body },
    ]);
  });

  test('updating a deleted entry creates it again', async () => {
    const { library, sync, calendarId, entryId } =
      await createSubjectWithEntry(platform);
    await library.removeEvent(entryId);
    const calendarEventId = await sync.upsertEvent(
      calendarId,
      content,
      entryId,
    );
    expect(await sync.listEntries(calendarId)).toEqual([
      { ...content, calendarEventId },
    ]);
  });

  test("an id that names a user's event neither overwrites nor removes it", async () => {
    const { library, sync, calendarId, addUserEvent } =
      await createSubjectWithEntry(platform);
    const userEventId = await addUserEvent();
    await sync.upsertEvent(calendarId, content, userEventId);
    await sync.removeEvent(userEventId);
    expect(await library.findEventById(userEventId)).toMatchObject({
      title: 'Dentist',
    });
  });

  test('writes nothing after the user deletes the calendar', async () => {
    const { library, sync, calendarId } =
      await createSubjectWithEntry(platform);
    await library.removeCalendar(calendarId);
    await expect(sync.upsertEvent(calendarId, content, null)).rejects.toThrow(
      `calendarId=${calendarId}`,
    );
    expect(library.events).toEqual([]);
  });

  test('replaces a deleted calendar', async () => {
    const { library, sync, calendarId } =
      await createSubjectWithEntry(platform);
    await library.removeCalendar(calendarId);
    const newId = await sync.ensureAppCalendar(calendarId, TITLE);
    expect(library.calendars.map(({ id }) => id)).toEqual([
      DEFAULT_CALENDAR_ID,
      newId,
    ]);
  });

  test('finds its calendar after a reinstall in another language', async () => {
    const { relaunchApp, calendarId } = await createSubjectWithEntry(platform);
    expect(await relaunchApp().ensureAppCalendar(null, 'キジツ')).toBe(
      calendarId,
    );
  });

  test('finds its empty calendar when the id was never saved', async () => {
    const { sync, relaunchApp } = createSubject(platform);
    const calendarId = await sync.ensureAppCalendar(null, TITLE);
    expect(await relaunchApp().ensureAppCalendar(null, TITLE)).toBe(calendarId);
  });

  test("does not adopt a user's calendar with the same title", async () => {
    const { library, sync } = createSubject(platform);
    const userCalendarId = library.addCalendar({ title: TITLE });
    expect(await sync.ensureAppCalendar(null, TITLE)).not.toBe(userCalendarId);
  });

  test('a retry during a slow ensureAppCalendar yields the same calendar', async () => {
    const { library, sync } = createSubject(platform);
    library.faults.setMode('hang');
    const slowCall = sync.ensureAppCalendar(null, TITLE);
    const retry = sync.ensureAppCalendar(null, TITLE);
    await flushPromises();
    library.faults.completeHungCalls();
    expect(await retry).toBe(await slowCall);
  });

  test('a listing during a slow write includes that entry', async () => {
    const { library, sync } = createSubject(platform);
    const calendarId = await sync.ensureAppCalendar(null, TITLE);
    library.faults.setMode('hang');
    sync.upsertEvent(calendarId, content, null);
    const listing = sync.listEntries(calendarId);
    await flushPromises();
    library.faults.completeHungCalls();
    expect(await listing).toMatchObject([content]);
  });

  test('removeEvent succeeds twice', async () => {
    const { library, sync, entryId } = await createSubjectWithEntry(platform);
    await sync.removeEvent(entryId);
    await sync.removeEvent(entryId);
    expect(library.events).toEqual([]);
  });

  test('removeAllEvents removes the calendar and succeeds twice', async () => {
    const { library, sync, calendarId } =
      await createSubjectWithEntry(platform);
    await sync.removeAllEvents(calendarId);
    await sync.removeAllEvents(calendarId);
    expect(library.calendars).toMatchObject([{ id: DEFAULT_CALENDAR_ID }]);
  });

  test("removeAllEvents keeps the user's own events", async () => {
    const { library, sync, calendarId, addUserEvent } =
      await createSubjectWithEntry(platform);
    await addUserEvent();
    await sync.removeAllEvents(calendarId);
    expect(library.events).toMatchObject([{ title: 'Dentist' }]);
  });

  test.each(['denied', 'restricted'] as const)(
    'rejects while permission is %s',
    async status => {
      const { library, sync } = createSubject(platform);
      library.status = status;
      await expect(sync.requestPermission()).rejects.toThrow(
        PermissionDeniedError,
      );
      await expect(sync.ensureAppCalendar(null, TITLE)).rejects.toThrow(
        PermissionDeniedError,
      );
    },
  );

  test('a failed operation does not block the next', async () => {
    const { library, sync } = createSubject(platform);
    library.faults.setMode('fail');
    await expect(sync.ensureAppCalendar(null, TITLE)).rejects.toThrow(
      'saveCalendar',
    );
    library.faults.setMode('succeed');
    await sync.ensureAppCalendar(null, TITLE);
    expect(library.calendars).toHaveLength(2);
  });
});

test("on Android, a user's calendar that reuses the id is neither adopted nor removed", async () => {
  const { library, sync, calendarId } = await createSubjectWithEntry('android');
  await library.removeCalendar(calendarId);
  library.addCalendar({ id: calendarId });

  await sync.removeAllEvents(calendarId);

  expect(library.calendars).toHaveLength(2);
  expect(await sync.ensureAppCalendar(calendarId, TITLE)).not.toBe(calendarId);
});
