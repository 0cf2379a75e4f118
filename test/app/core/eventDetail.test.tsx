import { fireEvent, screen } from '@testing-library/react-native';
import { MEMO_SAVE_DELAY_MS } from '../../../src/screens/eventDetail/useMemoDraft';
import { TOGGLE_SETTLE_MS } from '../../../src/store/actions/eventActions';
import { buildCompanyData, type CompanyDataOptions } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  advanceClock,
  pressControl,
  readSavedData,
  renderApp,
  resumeOn,
  runAndFlush,
  typeText,
} from '../../renderApp';

async function openDetail(rowName: RegExp, options: CompanyDataOptions = {}) {
  const services = await renderApp({
    today: options.today,
    companies: [buildCompanyData(options)],
  });
  await pressControl(rowName);
  return services;
}

const REPORTS = /^Statutory payment reports/;

test('a reform note appears on the period that it concerns', async () => {
  await openDetail(REPORTS);

  expect(
    screen.getAllByText('Tax reform (from January 2027)')[0],
  ).toBeOnTheScreen();
});

test('reform notes that begin in the same month share one heading', async () => {
  await openDetail(REPORTS);

  expect(screen.getAllByText('Tax reform (from January 2027)')).toHaveLength(1);
});

test('a filing window says that it is open', async () => {
  await openDetail(/^Labour insurance annual renewal/, {
    today: '2027-06-21',
    hasEmployees: true,
  });

  expect(screen.getByText('1 June–12 July')).toBeOnTheScreen();
  expect(screen.getByText('Open now')).toBeOnTheScreen();
});

test('an overdue deadline says what to do now', async () => {
  await openDetail(/^Social insurance premium, Mon 4 Jan/, {
    setupDate: '2027-01-01',
  });

  expect(screen.getByText('What to do now')).toBeOnTheScreen();
});

test('a date beyond the official holidays is provisional', async () => {
  await openDetail(/^Final returns, Corporate/, { today: '2027-06-05' });

  expect(
    screen.getByText(
      "2028's holidays are not official yet, so this date is provisional",
    ),
  ).toBeOnTheScreen();
});

test('an election on a closed day says that it does not move', async () => {
  await openDetail(/^Consumption tax elections/, {
    today: '2026-12-20',
    yearEndMonth: 12,
  });

  expect(
    screen.getByText(
      'Offices are closed on 31 December, but this deadline does not move',
    ),
  ).toBeOnTheScreen();
});

test('marking done shows the done date', async () => {
  await openDetail(REPORTS);

  await pressControl('Mark as done');

  expect(screen.getByText('Done on 11 January 2027')).toBeOnTheScreen();
});

test('undoing a reopening restores the first done date', async () => {
  const services = await openDetail(REPORTS);
  await pressControl('Mark as done');
  await advanceClock(services, TOGGLE_SETTLE_MS);
  await resumeOn(services, '2027-01-20');

  await pressControl('Reopen');
  await pressControl('Undo');

  expect(screen.getByText('Done on 11 January 2027')).toBeOnTheScreen();
});

describe('the memo', () => {
  async function readMemos(services: FakeServices): Promise<string[]> {
    const { companies } = await readSavedData(services);
    return companies
      .flatMap(({ events }) => events.map(event => event.memo))
      .filter(Boolean);
  }

  test.each<[string, (services: FakeServices) => Promise<unknown>]>([
    [
      'after a pause in typing',
      services => advanceClock(services, MEMO_SAVE_DELAY_MS),
    ],
    ['on blur', () => fireEvent(screen.getByLabelText('Memo'), 'blur')],
    ['when the screen closes', () => pressControl('Back')],
    [
      'when the app is about to be killed with the field focused',
      services => runAndFlush(() => services.lifecycle.enterBackground()),
    ],
  ])('is saved %s', async (_, trigger) => {
    const services = await openDetail(REPORTS);
    await typeText('Memo', '納付済, "控え"');

    await trigger(services);
    await runAndFlush();

    expect(await readMemos(services)).toEqual(['納付済, "控え"']);
  });

  test('over 500 characters gets a message, and leaving asks first', async () => {
    await openDetail(REPORTS);
    await typeText('Memo', '𠮷'.repeat(501));
    expect(
      screen.getByText('Shorten it to 500 characters to save it'),
    ).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('that failed to save says so, and is saved by a retry', async () => {
    const services = await openDetail(REPORTS);
    services.storage.faults.setMode('fail');
    await typeText('Memo', 'Receipt 123');
    await advanceClock(services, MEMO_SAVE_DELAY_MS);
    expect(screen.getByText("The memo isn't saved yet")).toBeOnTheScreen();

    services.storage.faults.setMode('succeed');
    await pressControl('Try again');

    expect(await readMemos(services)).toEqual(['Receipt 123']);
  });
});
