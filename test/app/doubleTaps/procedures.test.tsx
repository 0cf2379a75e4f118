import { screen } from '@testing-library/react-native';
import { buildProcedure, INSURED } from '../../procedureBuilders';
import { pressControl, readCompanyData, typeText } from '../../renderApp';
import { openProcedures, pickDate } from '../procedures/steps';
import { pressTwiceDuringWrite } from './doubleTapFlows';

const HIRE = buildProcedure('hire', '2027-01-08', {
  ...INSURED,
  personName: 'Sato',
});

async function openHire() {
  const services = await openProcedures({ procedures: [HIRE] });
  await pressControl(/^Hire · Sato/);
  return services;
}

test('the form saves one procedure', async () => {
  const services = await openProcedures();
  await pressControl('Leaver');
  await pickDate('Leaving date', '2027-01-31');

  await pressTwiceDuringWrite(services, 'Add 4 deadlines');

  expect((await readCompanyData(services)).procedures).toHaveLength(1);
});

test('saving an edit goes back one screen', async () => {
  const services = await openHire();
  await pressControl('Edit procedure');
  await typeText('Name (optional)', 'Saito');

  await pressTwiceDuringWrite(services, 'Save');

  expect(
    screen.getByRole('heading', { name: 'Hire · Saito' }),
  ).toBeOnTheScreen();
});

test('a deletion removes the procedure and returns to the tab', async () => {
  const services = await openHire();
  await pressControl('Delete this procedure');

  await pressTwiceDuringWrite(services, 'Delete');

  expect((await readCompanyData(services)).procedures).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Procedures' })).toBeSelected();
});

test('updating the company from a procedure records one profile change', async () => {
  const firstHire = buildProcedure('hire', '2027-01-08', {
    ...INSURED,
    isFirstEmployee: true,
  });
  const services = await openProcedures({
    hasEmployees: false,
    procedures: [firstHire],
  });
  await pressControl(/^Hire, /);

  await pressTwiceDuringWrite(services, 'Update the company');

  const { company } = await readCompanyData(services);
  expect(company.profileHistory).toHaveLength(1);
});
