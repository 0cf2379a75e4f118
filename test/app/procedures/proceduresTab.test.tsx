import { screen } from '@testing-library/react-native';
import { addDays } from '../../../src/domain/dates/isoDate';
import { buildCompanyData, TODAY } from '../../builders';
import {
  buildFirstHire,
  buildProcedure,
  INSURED,
} from '../../procedureBuilders';
import { pressControl, renderApp } from '../../renderApp';
import { NOBODY_PAID, openProcedures } from './steps';

test('without procedures, the tab explains the idea', async () => {
  await openProcedures();

  expect(
    screen.getByText('Most filings are due in 5 or 10 days'),
  ).toBeOnTheScreen();
});

test.each([
  ['Parental leave', 'Maternity leave', 'Record maternity leave'],
  ['Parental leave', 'Childcare leave', 'Record childcare leave'],
  ['Other', 'Work injury', 'Record a work injury'],
  ['Other', 'Start of pay', 'Record the start of pay'],
  ['Other', 'Custom deadline', 'Add a custom deadline'],
])('"%s" offers "%s"', async (tile, choice, expectedTitle) => {
  await openProcedures();

  await pressControl(tile);
  await pressControl(new RegExp(`^${choice},`));

  expect(
    screen.getByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test('a directors-only company is offered maternity leave but no childcare leave', async () => {
  await openProcedures({ hasEmployees: false });

  expect(
    screen.getByRole('button', { name: 'Maternity leave' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Parental leave' })).toBeNull();
});

test('a directors-only company is not offered a work injury', async () => {
  await openProcedures({ hasEmployees: false });

  await pressControl('Other');

  expect(screen.getByText('Custom deadline')).toBeOnTheScreen();
  expect(screen.queryByText('Work injury')).toBeNull();
});

test('a company that pays nobody is told why its list is short', async () => {
  await openProcedures({ ...NOBODY_PAID, hasEmployees: false });

  expect(screen.getByText(/^Insurance filings begin once/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Bonus' })).toBeNull();
});

test('a procedure with many filings shows the next three and counts the rest', async () => {
  await openProcedures({ procedures: [buildFirstHire('2027-01-08')] });

  expect(screen.getByText('Register with Hello Work')).toBeOnTheScreen();
  expect(screen.queryByText('Employment insurance enrolment')).toBeNull();
  expect(screen.getByText('2 more')).toBeOnTheScreen();
});

test('procedures in progress come first by next deadline, then finished ones by date', async () => {
  await openProcedures({
    doneBefore: TODAY,
    procedures: [
      buildProcedure('bonus', '2026-07-10', { isPaid: true }),
      buildProcedure('remuneration_change', '2026-12-25'),
      buildProcedure('dependant_change', '2026-11-02'),
      buildProcedure('hire', '2027-01-08', INSURED),
    ],
  });

  const titles = screen
    .getAllByRole('button', { name: /\d\/\d/ })
    .map(card => String(card.props.accessibilityLabel).split(',')[0]);

  expect(titles).toEqual(['Hire', 'Pay change', 'Dependant change', 'Bonus']);
});

test('of 300 finished procedures, only the first are rendered', async () => {
  const procedures = Array.from({ length: 300 }, (_, index) =>
    buildProcedure('dependant_change', addDays('2026-12-01', -index), {
      id: `change-${index}`,
    }),
  );

  await openProcedures({ procedures, doneBefore: TODAY });

  expect(screen.getByText('300 items')).toBeOnTheScreen();
  expect(screen.getAllByText('1/1 done').length).toBeLessThan(50);
});

test('a pay change past its target never reads "Overdue"', async () => {
  await openProcedures({
    procedures: [buildProcedure('remuneration_change', '2026-07-25')],
  });
  expect(screen.getByText('Past target')).toBeOnTheScreen();
  expect(screen.queryByText(/Overdue/)).toBeNull();

  await pressControl(/^Pay change, .* 2026/);

  expect(screen.getByText('Past target')).toBeOnTheScreen();
  expect(screen.queryByText(/Overdue/)).toBeNull();
});

test('a tile of a read-only company opens no form', async () => {
  await renderApp({
    companies: [buildCompanyData(), buildCompanyData({ id: 'company-2' })],
    device: { lastCompanyId: 'company-2' },
  });
  await pressControl('Procedures', 'tab');
  expect(screen.getByText('Read-only')).toBeOnTheScreen();

  await pressControl('Hire');

  expect(screen.queryByText('Record a hire')).toBeNull();
});
