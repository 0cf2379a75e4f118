import { screen } from '@testing-library/react-native';
import { openCompanyForm } from '../../flows';
import { buildLastSeparation } from '../../procedureBuilders';
import { pressControl, readCompanyData } from '../../renderApp';
import { listFilings, NOBODY_PAID, openProcedures, pickDate } from './steps';

const OFFER = 'Update the company to match';

async function fillFirstHire(date = '2027-01-18') {
  const services = await openProcedures({ hasEmployees: false });
  await pressControl('Hire');
  await pickDate('Start date', date);
  return services;
}

async function openSavedFirstHire() {
  const services = await fillFirstHire();
  await pressControl('Add 5 deadlines');
  await pressControl(/^Hire, /);
  return services;
}

test('a first hire changes the profile from its date by default', async () => {
  const services = await fillFirstHire();
  expect(screen.getByText('Directors only → Employees too')).toBeOnTheScreen();

  await pressControl('Add 5 deadlines');

  expect((await readCompanyData(services)).company).toMatchObject({
    hasEmployees: true,
    profileHistory: [{ hasEmployees: false, validUntil: '2027-01-17' }],
  });
});

test('the offer lists the recurring deadlines that it adds', async () => {
  await fillFirstHire();

  await pressControl('See which deadlines change');

  expect(screen.getByText(/^12 Jul 2027/)).toBeOnTheScreen();
});

test('a first hire on 10 May creates no annual labour declaration for that July', async () => {
  const services = await fillFirstHire('2027-05-10');

  await pressControl('Add 5 deadlines');

  const { company, events } = await readCompanyData(services);
  expect(company.hasEmployees).toBe(true);
  expect(events.map(event => event.ruleKey)).not.toContain(
    'labour_annual_declaration',
  );
});

test('a declined change can be made later from the procedure', async () => {
  const services = await fillFirstHire();
  await pressControl(OFFER, 'switch');
  await pressControl('Add 5 deadlines');
  expect((await readCompanyData(services)).company.hasEmployees).toBe(false);

  await pressControl(/^Hire, /);
  await pressControl('Update the company');

  expect((await readCompanyData(services)).company.hasEmployees).toBe(true);
});

test('a new date for the first hire moves the profile change', async () => {
  const services = await openSavedFirstHire();

  await pressControl('Edit procedure');
  await pickDate('Start date', '2027-01-25');
  await pressControl('Save');

  expect(
    (await readCompanyData(services)).company.profileHistory,
  ).toMatchObject([{ hasEmployees: false, validUntil: '2027-01-24' }]);
});

test('deleting the first hire reverts the profile change', async () => {
  const services = await openSavedFirstHire();

  await pressControl('Delete this procedure');
  expect(screen.getByText('Employees too → Directors only')).toBeOnTheScreen();
  await pressControl('Delete');

  expect((await readCompanyData(services)).company).toMatchObject({
    hasEmployees: false,
    profileHistory: [],
  });
});

test('an option follows the date to the other side of a profile change', async () => {
  await fillFirstHire();
  await pressControl('Add 5 deadlines');
  await pressControl('Hire');
  await pickDate('Start date', '2027-01-25');
  expect(
    screen.getByRole('switch', { name: 'First employee' }),
  ).not.toBeChecked();

  await pickDate('Start date', '2027-01-12');

  expect(screen.getByRole('switch', { name: 'First employee' })).toBeChecked();
});

test('the last employee’s separation changes the profile from the next day', async () => {
  const services = await openProcedures();
  await pressControl('Leaver');
  await pickDate('Leaving date', '2027-01-31');

  await pressControl('Last employee', 'switch');
  await pressControl('Add 6 deadlines');

  expect((await readCompanyData(services)).company).toMatchObject({
    hasEmployees: false,
    profileHistory: [{ hasEmployees: true, validUntil: '2027-01-31' }],
  });
});

test('switching to "Directors only" keeps the last employee’s open filings', async () => {
  const services = await openProcedures({
    procedures: [buildLastSeparation('2027-01-08')],
  });
  await pressControl('Home', 'tab');
  await openCompanyForm();

  await pressControl('Directors only', 'radio');
  await pressControl('Save');

  const { company, events } = await readCompanyData(services);
  expect(company.hasEmployees).toBe(false);
  expect(
    events.filter(
      event => event.procedureId !== null && event.status === 'open',
    ),
  ).toHaveLength(5);
});

test('a directors-only company gets the employee questions only on request', async () => {
  await openProcedures({ hasEmployees: false });
  await pressControl('Leaver');
  expect(screen.queryByText('In employment insurance')).toBeNull();

  await pressControl(/^Questions about employees/);

  expect(screen.getByText('In employment insurance')).toBeOnTheScreen();
});

test('the start of pay makes the other procedures available', async () => {
  await openProcedures({ ...NOBODY_PAID, hasEmployees: false });

  await pressControl('Start of pay');
  await pickDate('Start date', '2027-01-18');
  await pressControl('Add 2 deadlines');

  expect(screen.getByRole('button', { name: 'Bonus' })).toBeOnTheScreen();
});

test('a hire where nobody was paid includes the filings of the start of pay', async () => {
  await openProcedures({ ...NOBODY_PAID, hasEmployees: false });

  await pressControl('Hire');
  await pickDate('Start date', '2027-01-18');

  expect(listFilings()).toEqual(
    expect.arrayContaining([
      'Fri 22 Jan, Register for social insurance',
      'Wed 17 Feb, Payroll office opening notice',
    ]),
  );
});

test('a first hire at a company that already has employees says so', async () => {
  await openProcedures();
  await pressControl('Hire');
  await pickDate('Start date', '2027-01-18');

  await pressControl('First employee', 'switch');

  expect(screen.getByText(/had employees before this date/)).toBeOnTheScreen();
});

test('deleting a first hire with a done filing keeps the employees by default', async () => {
  const services = await openSavedFirstHire();
  await pressControl(/Social insurance enrolment/, 'checkbox');

  await pressControl('Delete this procedure');
  await pressControl('Delete');

  const { company, procedures } = await readCompanyData(services);
  expect(procedures).toEqual([]);
  expect(company.hasEmployees).toBe(true);
});
