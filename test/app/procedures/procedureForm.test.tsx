import { screen } from '@testing-library/react-native';
import { pressControl, readCompanyData, typeText } from '../../renderApp';
import { listFilings, openProcedures, pickDate } from './steps';

async function fillSeparation() {
  await pressControl('Leaver');
  await typeText('Name (optional)', 'Tanaka');
  await pickDate('Leaving date', '2027-01-31');
}

async function openGroupedForm(tile: string, choice: RegExp) {
  const services = await openProcedures();
  await pressControl(tile);
  await pressControl(choice);
  return services;
}

test('the filings appear before saving', async () => {
  await openProcedures();

  await fillSeparation();

  expect(listFilings()).toEqual([
    'Fri 5 Feb, Social insurance leaver report',
    'Wed 10 Feb, Resident tax leaver report',
    'Fri 12 Feb, Employment insurance leaver report',
    'Fri 26 Feb, Leaver’s withholding certificate',
  ]);
});

test('a switch that is turned off removes its filing', async () => {
  await openProcedures();
  await fillSeparation();

  await pressControl('In employment insurance', 'switch');

  expect(listFilings()).toEqual([
    'Fri 5 Feb, Social insurance leaver report',
    'Wed 10 Feb, Resident tax leaver report',
    'Fri 26 Feb, Leaver’s withholding certificate',
  ]);
});

test('a saved filing appears on Home with the person’s name', async () => {
  await openProcedures({ doneBefore: '2027-02-02' });
  await fillSeparation();

  await pressControl('Add 4 deadlines');
  await pressControl('Home', 'tab');

  expect(
    screen.getByRole('button', {
      name: /^Social insurance leaver report, Fri 5 Feb, Social, Tanaka/,
    }),
  ).toBeOnTheScreen();
});

test('a failed save is reported and keeps the input', async () => {
  const services = await openProcedures();
  await fillSeparation();
  services.storage.faults.setMode('fail', 'setMany');

  await pressControl('Add 4 deadlines');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tanaka')).toBeOnTheScreen();
});

test('going back with input asks first', async () => {
  await openProcedures();
  await fillSeparation();

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('two hires on one day stay separate', async () => {
  await openProcedures();

  for (const name of ['Sato', 'Suzuki']) {
    await pressControl('Hire');
    await typeText('Name (optional)', name);
    await pickDate('Start date', '2027-01-18');
    await pressControl('Add 2 deadlines');
  }
  await pressControl(/^Hire · Sato/);
  await pressControl(/Social insurance enrolment/, 'checkbox');
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /^Hire · Sato.*1\/2/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Hire · Suzuki.*0\/2/ }),
  ).toBeOnTheScreen();
});

test('a filing that is already late shows as overdue, with what to do now', async () => {
  await openProcedures();
  await pressControl('Leaver');

  await pickDate('Leaving date', '2027-01-02');

  expect(screen.getByText('Overdue 4 days')).toBeOnTheScreen();
  expect(
    screen.getByText(/^You can still file\. Until you do, premiums/),
  ).toBeOnTheScreen();
});

test('answers that give no filing are explained and cannot be saved', async () => {
  await openProcedures();
  await pressControl('Hire');
  await pickDate('Start date', '2027-01-18');

  await pressControl('Joins health insurance and pension', 'switch');
  await pressControl('Joins employment insurance', 'switch');

  expect(screen.getByText(/^These answers need no filing/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'No deadlines to add' }),
  ).toBeDisabled();
});

test('a custom deadline is saved with its title, category and date', async () => {
  const services = await openGroupedForm('Other', /^Custom deadline/);

  await typeText('Title', ' Health check ');
  await pickDate('Due date', '2027-01-31');
  await pressControl('Labour', 'radio');
  await pressControl('Add 1 deadline');

  expect((await readCompanyData(services)).procedures).toMatchObject([
    { title: 'Health check', category: 'labour', date: '2027-01-31' },
  ]);
});

test('the chosen age decides the filing', async () => {
  await openProcedures();
  await pressControl('Key birthday');
  await pickDate('Birthday', '2027-01-18');

  await pressControl('75', 'radio');

  expect(listFilings()).toEqual([expect.stringMatching(/^Fri 22 Jan, /)]);
});

describe('bad input', () => {
  test('a missing date gets a message on saving', async () => {
    await openProcedures();
    await pressControl('Bonus');

    await pressControl('Add deadlines');

    expect(screen.getByText('Choose a date for this')).toBeOnTheScreen();
  });

  test('an end date before the start gets a message', async () => {
    await openGroupedForm('Parental leave', /^Maternity leave/);
    await pickDate('First day of leave', '2027-01-20');

    await pickDate('Last day of leave', '2027-01-19');

    expect(
      screen.getByText('Choose a date on or after the first day of leave'),
    ).toBeOnTheScreen();
  });

  test('an empty custom title gets a message, and the date is kept', async () => {
    await openGroupedForm('Other', /^Custom deadline/);
    await pickDate('Due date', '2027-01-29');

    await pressControl('Add 1 deadline');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Fri 29 Jan 2027')).toBeOnTheScreen();
  });

  test('a name of 41 characters is refused with a message', async () => {
    const services = await openProcedures();
    await fillSeparation();

    await typeText('Name (optional)', 'あ'.repeat(41));
    await pressControl('Add 4 deadlines');

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
    expect((await readCompanyData(services)).procedures).toEqual([]);
  });

  test('a date more than five years away gets a message', async () => {
    await openProcedures();
    await pressControl('Bonus');

    await pickDate('Pay day', '2032-01-12');

    expect(
      screen.getByText('Choose a date within 5 years of today'),
    ).toBeOnTheScreen();
  });
});
