import { buildCompanyData } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { renderProApp, waitForReconcilers } from '../reconcilerSetup';
import { pressControl, readSavedData } from '../renderApp';

const companies = [
  buildCompanyData({ id: 'kept', name: 'Kept KK' }),
  buildCompanyData({ id: 'deleted', name: 'Deleted KK', yearEndMonth: 12 }),
];

/** The companies that the storage, the notifications and the calendar mention. */
async function listMentionedCompanies(services: FakeServices) {
  const listIds = (records: unknown) =>
    ['kept', 'deleted'].filter(id => JSON.stringify(records).includes(id));
  const savedData = await readSavedData(services);
  return {
    events: listIds(savedData.companies),
    reminders: listIds(services.reminders.getPendingNotifications()),
    entries: listIds(services.calendar.getEntries()),
  };
}

async function deleteCompany(services: FakeServices, name: string) {
  await pressControl('Settings');
  await pressControl(/^Manage companies/);
  await pressControl(`Delete ${name}`);
  await pressControl('Delete company');
  await waitForReconcilers(services);
}

test('acceptance 12: deleting a company removes its events, reminders and calendar entries', async () => {
  const services = await renderProApp({
    companies,
    settings: { calendarSync: true },
  });
  const bothIds = ['kept', 'deleted'];
  expect(await listMentionedCompanies(services)).toEqual({
    events: bothIds,
    reminders: bothIds,
    entries: bothIds,
  });

  await deleteCompany(services, 'Deleted KK');

  expect(await listMentionedCompanies(services)).toEqual({
    events: ['kept'],
    reminders: ['kept'],
    entries: ['kept'],
  });
});

test('acceptance 12: deleting the only company leaves no reminder and no entry', async () => {
  const services = await renderProApp({ settings: { calendarSync: true } });

  await deleteCompany(services, 'Sample KK');

  expect(services.reminders.getPendingNotifications()).toEqual([]);
  expect(services.calendar.getEntries()).toEqual([]);
});
