import { screen } from '@testing-library/react-native';
import { buildCompanyData, getEvent, withEventFields } from '../../builders';
import { createCompanyThroughOnboarding } from '../../flows';
import {
  getButton,
  pressControl,
  readCompanyNames,
  renderApp,
  typeText,
} from '../../renderApp';
import { buildCompanies, openCompanyList } from '../billing/billingFlows';

async function renderCompanyList(companyCount: number, isPro = true) {
  const services = await renderApp({
    isPro,
    companies: buildCompanies(companyCount),
  });
  await openCompanyList();
  return services;
}

test('an added company appears in the list', async () => {
  await renderCompanyList(1);

  await pressControl('Add a company');
  await createCompanyThroughOnboarding();

  expect(getButton(/^Sample KK, Mar year-end/)).toBeOnTheScreen();
});

test('a renamed company appears under its new name', async () => {
  await renderCompanyList(2);

  await pressControl(/^Company 2, .*, Edit$/);
  await typeText('Company name', 'Renamed KK');
  await pressControl('Save');

  expect(getButton(/^Renamed KK, .*, Edit$/)).toBeOnTheScreen();
});

test('adding is disabled at five companies', async () => {
  await renderCompanyList(5);

  expect(getButton('Add a company')).toBeDisabled();
  expect(screen.getByText(/^5 companies is the limit/)).toBeOnTheScreen();
});

test('without Pro every company but the oldest is marked read-only', async () => {
  await renderCompanyList(3, false);

  expect(getButton(/^Company 1, .*, Edit$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, Read-only$/ })).toHaveLength(
    2,
  );
});

describe('deletion', () => {
  test('first counts the records that it removes', async () => {
    const data = buildCompanyData();
    const { id } = getEvent(data, 'corporate_final');
    await renderApp({ companies: [withEventFields(data, id, { memo: 'A' })] });
    await openCompanyList();

    await pressControl('Delete Sample KK');

    expect(screen.getByText('Memos').parent).toHaveTextContent('Memos1 item');
  });

  test('removes nothing when cancelled', async () => {
    const services = await renderCompanyList(2);

    await pressControl('Delete Company 2');
    await pressControl('Cancel');

    expect(await readCompanyNames(services)).toHaveLength(2);
  });

  test('removes only the confirmed company', async () => {
    const services = await renderCompanyList(3);

    await pressControl('Delete Company 2');
    await pressControl('Delete company');

    expect(await readCompanyNames(services)).toEqual([
      'Company 1',
      'Company 3',
    ]);
    expect(screen.queryByText('Company 2')).toBeNull();
  });

  test('that cannot be saved is reported and keeps the company', async () => {
    const services = await renderCompanyList(2);
    services.storage.faults.setMode('fail', 'setMany');

    await pressControl('Delete Company 2');
    await pressControl('Delete company');

    expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
    expect(await readCompanyNames(services)).toHaveLength(2);
  });

  test('of the oldest company makes the next one editable without Pro', async () => {
    await renderCompanyList(2, false);

    await pressControl('Delete Company 1');
    await pressControl('Delete company');

    expect(getButton(/^Company 2, .*, Edit$/)).toBeOnTheScreen();
  });

  test('of the only company returns to onboarding', async () => {
    await renderCompanyList(1);

    await pressControl('Delete Company 1');
    await pressControl('Delete company');

    expect(getButton('Create my deadlines')).toBeOnTheScreen();
  });
});
