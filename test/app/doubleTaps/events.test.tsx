import { screen } from '@testing-library/react-native';
import { en } from '../../../src/i18n/en';
import { buildCompanyData, getEvent } from '../../builders';
import {
  listPendingOffsets,
  openEventDetail,
  renderProApp,
  setUpJapanTimeZone,
} from '../../reconcilerSetup';
import { pressControl, readCompanyData } from '../../renderApp';
import { pressSecondTap, pressTwiceDuringWrite } from './doubleTapFlows';

setUpJapanTimeZone();

const finalReturn = getEvent(
  buildCompanyData(),
  'corporate_final',
  '2026-04..2027-03',
);
const report = getEvent(buildCompanyData(), 'statutory_reports', '2026');

async function renderDetail(event = finalReturn) {
  const services = await renderProApp();
  await openEventDetail(services, event);
  return services;
}

async function renderBackfilledList() {
  const services = await renderProApp();
  await pressControl(/^36 deadlines passed before you started/);
  return services;
}

test('a row is marked done once', async () => {
  const services = await renderProApp();

  await pressTwiceDuringWrite(
    services,
    /Withholding tax payment, Dec/,
    'checkbox',
  );

  expect(screen.getByText('1/50')).toBeOnTheScreen();
});

test('Event detail marks the event done once', async () => {
  const services = await renderDetail();

  await pressTwiceDuringWrite(services, en.detail.markDone);

  expect(
    screen.getByRole('button', { name: en.detail.reopen }),
  ).toBeOnTheScreen();
});

test('a second tap just after the write does not reopen the event', async () => {
  await renderDetail();

  await pressControl(en.detail.markDone);
  await pressSecondTap(en.detail.reopen);

  expect(
    screen.getByRole('button', { name: en.detail.reopen }),
  ).toBeOnTheScreen();
});

test('a checklist step is completed once', async () => {
  const [firstStep = ''] = en.rules.corporate_final.steps;
  const services = await renderDetail();

  await pressTwiceDuringWrite(services, firstStep, 'checkbox');

  const { ruleKey, period } = finalReturn;
  expect(
    getEvent(await readCompanyData(services), ruleKey, period).completedSteps,
  ).toEqual([0]);
});

test('a reminder is turned off once', async () => {
  const services = await renderDetail(report);

  await pressTwiceDuringWrite(services, 'D-7', 'checkbox');

  expect(listPendingOffsets(services, report)).toEqual([14, 3, 1]);
});

test('marking all backfilled events done can still be undone', async () => {
  const services = await renderBackfilledList();

  await pressTwiceDuringWrite(services, 'Mark all 36 as done');
  await pressControl('Undo');

  expect(
    screen.getByRole('button', { name: 'Mark all 36 as done' }),
  ).toBeOnTheScreen();
});

test('one backfilled event is kept as overdue', async () => {
  const services = await renderBackfilledList();

  await pressTwiceDuringWrite(
    services,
    'Not done, Social insurance premium, Nov',
  );

  expect(
    screen.getByRole('button', { name: 'Mark all 35 as done' }),
  ).toBeOnTheScreen();
});
