import { screen } from '@testing-library/react-native';
import { buildCompanyData, getEvent, withEventFields } from '../../builders';
import { buildProcedure, INSURED } from '../../procedureBuilders';
import { pressControl, readCompanyData, typeText } from '../../renderApp';
import { openProcedures, openProceduresWith, pickDate } from './steps';

const HIRE = buildProcedure('hire', '2027-01-08', {
  ...INSURED,
  personName: 'Sato',
});

async function openHire() {
  const services = await openProcedures({ procedures: [HIRE] });
  await pressControl(/^Hire · Sato/);
  return services;
}

test('ticking every filing finishes the procedure', async () => {
  await openHire();

  await pressControl(/Social insurance enrolment/, 'checkbox');
  await pressControl(/Employment insurance enrolment/, 'checkbox');
  await pressControl('Back');

  expect(screen.getByText('2/2 done')).toBeOnTheScreen();
  expect(screen.queryByText('In progress')).toBeNull();
});

test('a late filing is overdue and says what to do now', async () => {
  await openProcedures({
    procedures: [buildProcedure('bonus', '2026-12-25', { isPaid: true })],
  });

  await pressControl(/^Bonus, /);

  expect(screen.getByText('Overdue 7 days')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Bonus payment report: You can still/),
  ).toBeOnTheScreen();
});

test('a tick and a memo survive a date change', async () => {
  const data = buildCompanyData({
    hasEmployees: true,
    procedures: [HIRE],
    doneBefore: '2027-01-13',
  });
  const services = await openProceduresWith(
    withEventFields(data, 'hire:social_enrolment', { memo: 'Receipt 42' }),
  );
  await pressControl(/^Hire · Sato/);

  await pressControl('Edit procedure');
  await pickDate('Start date', '2027-01-18');
  await pressControl('Save');

  expect(
    getEvent(await readCompanyData(services), 'social_enrolment'),
  ).toMatchObject({
    due: '2027-01-22',
    status: 'done',
    memo: 'Receipt 42',
  });
});

test('a procedure more than five years old stays editable', async () => {
  await openProcedures({ procedures: [{ ...HIRE, date: '2020-04-01' }] });
  await pressControl(/^Hire · Sato/);

  await pressControl('Edit procedure');
  await typeText('Name (optional)', 'Saito');
  await pressControl('Save');

  expect(
    screen.getByRole('heading', { name: 'Hire · Saito' }),
  ).toBeOnTheScreen();
});

test('a cancelled deletion keeps the procedure', async () => {
  const services = await openHire();

  await pressControl('Delete this procedure');
  await pressControl('Cancel');

  expect((await readCompanyData(services)).procedures).toEqual([HIRE]);
});

test('a confirmed deletion removes the procedure’s events', async () => {
  const services = await openHire();

  await pressControl('Delete this procedure');
  await pressControl('Delete');

  const { events } = await readCompanyData(services);
  expect(events.filter(event => event.procedureId !== null)).toEqual([]);
});

test('a deletion that began at an event’s detail returns to the tabs', async () => {
  await openProcedures({ procedures: [HIRE] });
  await pressControl('Home', 'tab');
  await pressControl(/^Social insurance enrolment, /);
  await pressControl(/procedure/i);

  await pressControl('Delete this procedure');
  await pressControl('Delete');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a failed deletion is reported and keeps the procedure', async () => {
  const services = await openHire();
  services.storage.faults.setMode('fail', 'setMany');

  await pressControl('Delete this procedure');
  await pressControl('Delete');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Hire · Sato' }),
  ).toBeOnTheScreen();
});
