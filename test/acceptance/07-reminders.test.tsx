import { screen } from '@testing-library/react-native';
import { buildCompanyData, getEvent } from '../builders';
import {
  listPendingOffsets,
  openEventDetail,
  renderProApp,
  setUpJapanTimeZone,
  waitForReconcilers,
} from '../reconcilerSetup';
import { pressControl } from '../renderApp';

setUpJapanTimeZone();

const today = '2027-01-12';
const company = buildCompanyData({ today });
// Due on 2027-02-01, in 20 days.
const event = getEvent(company, 'statutory_reports', '2026');

async function switchAllOffsetsOn() {
  const services = await renderProApp({
    today,
    companies: [company],
    settings: { reminderOffsets: [] },
  });
  await openEventDetail(services, event);
  for (const name of ['D-30', 'D-14', 'D-7', 'D-3', 'D-1']) {
    await pressControl(name, 'checkbox');
  }
  return services;
}

test('acceptance 7: an event due in 20 days gets only the 14, 7, 3 and 1-day reminders', async () => {
  const services = await switchAllOffsetsOn();

  expect(listPendingOffsets(services, event)).toEqual([14, 7, 3, 1]);
  expect(screen.getByRole('checkbox', { name: 'D-30' })).toBeDisabled();
});

test('acceptance 7: marking the event done cancels its reminders', async () => {
  const services = await switchAllOffsetsOn();

  await pressControl('Mark as done');
  await waitForReconcilers(services);

  expect(services.reminders.getPendingNotifications()).toEqual([]);
});

test('acceptance 7: Undo restores the reminders', async () => {
  const services = await switchAllOffsetsOn();
  await pressControl('Mark as done');
  await waitForReconcilers(services);

  await pressControl('Undo');
  await waitForReconcilers(services);

  expect(listPendingOffsets(services, event)).toEqual([14, 7, 3, 1]);
});
