import { screen } from '@testing-library/react-native';
import { renderProApp } from '../reconcilerSetup';
import { pressControl, readSavedData } from '../renderApp';

const name = /^Sync to calendar/;

test('acceptance 11: with calendar permission denied, the switch returns to off and a toast says why', async () => {
  const services = await renderProApp();
  services.calendar.permissionState = 'denied';
  await pressControl('Settings');

  await pressControl(name, 'switch');
  await pressControl('Start syncing');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(screen.getByText(/^Sync needs full calendar/)).toBeOnTheScreen();
  expect((await readSavedData(services)).settings.calendarSync).toBe(false);
});
