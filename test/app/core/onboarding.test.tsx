import { screen } from '@testing-library/react-native';
import { createCompanyThroughOnboarding } from '../../flows';
import {
  pressControl,
  readSavedData,
  renderApp,
  restartApp,
  typeText,
} from '../../renderApp';

test('an empty form names the two required fields', async () => {
  await renderApp();

  await pressControl('Create my deadlines');

  expect(screen.getByText('Enter the company name')).toBeOnTheScreen();
  expect(screen.getByText('Choose the year-end month')).toBeOnTheScreen();
});

test('a name over 40 characters is kept and gets a message', async () => {
  await renderApp();

  await createCompanyThroughOnboarding(() =>
    typeText('Company name', 'a'.repeat(41)),
  );

  expect(
    screen.getByText('Keep the name to 40 characters or fewer'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
    'a'.repeat(41),
  );
});

test('a company that pays nobody must answer both questions', async () => {
  await renderApp();

  await createCompanyThroughOnboarding(() => pressControl('Nobody', 'radio'));

  expect(screen.getAllByText('Choose yes or no')).toHaveLength(2);
});

test('an incorporation date adds the first-year filings', async () => {
  const services = await renderApp();

  await createCompanyThroughOnboarding(async () => {
    await pressControl(/^More settings/);
    await pressControl(/^Incorporation date/);
    await pressControl('Previous month');
    await pressControl('Previous month');
    await pressControl('Mon 16 Nov 2026', 'radio');
  });

  const { companies } = await readSavedData(services);
  expect(companies[0]?.events).toContainEqual(
    expect.objectContaining({
      ruleKey: 'blue_return_application',
      due: '2027-02-15',
    }),
  );
});

test('a chosen language outlasts a restart', async () => {
  const services = await renderApp();

  await pressControl('日本語');
  await restartApp(services);

  expect(
    screen.getByRole('button', { name: '期限を作成する' }),
  ).toBeOnTheScreen();
});

test('a new company is asked for its incorporation date without opening "More settings"', async () => {
  const services = await renderApp();

  await createCompanyThroughOnboarding(async () => {
    await pressControl('In its first or second year', 'switch');
    await pressControl(/^Incorporation date/);
    await pressControl('Tue 5 Jan 2027', 'radio');
  });

  const { companies } = await readSavedData(services);
  expect(companies[0]?.fiscalYears[0]?.startDate).toBe('2027-01-05');
});

test('a new company cannot be saved without its incorporation date', async () => {
  await renderApp();

  await createCompanyThroughOnboarding(() =>
    pressControl('In its first or second year', 'switch'),
  );

  expect(screen.getByText('Choose the incorporation date')).toBeOnTheScreen();
});

test('turning the new company switch off drops the incorporation date', async () => {
  const services = await renderApp();

  await createCompanyThroughOnboarding(async () => {
    await pressControl('In its first or second year', 'switch');
    await pressControl(/^Incorporation date/);
    await pressControl('Tue 5 Jan 2027', 'radio');
    await pressControl('In its first or second year', 'switch');
  });

  const { companies } = await readSavedData(services);
  expect(companies[0]?.company.incorporatedOn).toBeNull();
});
