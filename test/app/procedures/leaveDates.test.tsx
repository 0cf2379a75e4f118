import { screen } from '@testing-library/react-native';
import { pressControl } from '../../renderApp';
import { openProcedures, pickDate } from './steps';

async function fillFirstDay() {
  await openProcedures();
  await pressControl('Parental leave');
  await pressControl(/^Maternity leave/);
  await pickDate('First day of leave', '2027-01-20');
}

test('the live list asks for a missing last day', async () => {
  await fillFirstDay();

  expect(screen.getByText(/^Choose the last day of leave/)).toBeOnTheScreen();
});

test('the live list asks to correct a last day before the first', async () => {
  await fillFirstDay();

  await pickDate('Last day of leave', '2027-01-18');

  expect(screen.getByText(/^Correct the date above/)).toBeOnTheScreen();
});
