import { screen } from '@testing-library/react-native';
import {
  buildFirstHire,
  DIRECTORS,
  saveProcedures,
} from '../../procedureBuilders';
import { pressControl, readSavedData } from '../../renderApp';
import { listFilings, openProceduresWith, pickDate } from './steps';

async function fillDirectorHire() {
  const services = await openProceduresWith(DIRECTORS);
  await pressControl('Hire');
  await pickDate('Start date', '2027-01-18');
  await pressControl('Joins as a director', 'switch');
  return services;
}

test('a director gets only the social insurance filing', async () => {
  await fillDirectorHire();

  expect(listFilings()).toEqual(['Fri 22 Jan, Social insurance enrolment']);
});

test('a director leaves the company without employees', async () => {
  const services = await fillDirectorHire();

  await pressControl('Add 1 deadline');

  const { companies } = await readSavedData(services);
  expect(companies[0]?.company).toEqual(DIRECTORS.company);
});

test('a saved director can be corrected to an employee', async () => {
  await fillDirectorHire();
  await pressControl('Add 1 deadline');
  await pressControl(/^Hire, /);
  await pressControl('Edit procedure');

  await pressControl('Joins as a director', 'switch');

  expect(listFilings()).toHaveLength(5);
});

test('a hire before the first one says that the registration moves', async () => {
  await openProceduresWith(
    saveProcedures(DIRECTORS, buildFirstHire('2027-02-01')),
  );
  await pressControl('Hire');

  await pickDate('Start date', '2027-01-18');

  expect(screen.getByText(/registration moves here/)).toBeOnTheScreen();
});
