import { screen } from '@testing-library/react-native';
import { pressControl, readSavedData, renderApp } from '../../renderApp';
import { buildCompanies, selectCompany } from '../billing/billingFlows';

function listRowCompanyNames(): string[] {
  return screen
    .getAllByRole('checkbox')
    .map(row => /Company \d/.exec(row.props.accessibilityLabel)?.[0] ?? '');
}

async function renderAllCompanies() {
  const services = await renderApp({
    isPro: true,
    companies: buildCompanies(2),
  });
  await selectCompany('All companies');
  return services;
}

test('"All companies" is not offered for one company', async () => {
  await renderApp({ isPro: true, companies: buildCompanies(1) });

  await pressControl(/^Switch company/);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('Home lists the rows of every company, each under its name', async () => {
  await renderAllCompanies();

  expect(new Set(listRowCompanyNames())).toEqual(
    new Set(['Company 1', 'Company 2']),
  );
});

test("marking a row done changes only that row's company", async () => {
  const services = await renderAllCompanies();
  const [checkbox] = screen.getAllByRole('checkbox', { name: /Company 2/ });

  await pressControl(checkbox?.props.accessibilityLabel, 'checkbox');

  const { companies } = await readSavedData(services);
  const doneCounts = companies.map(
    ({ events }) => events.filter(({ status }) => status === 'done').length,
  );
  expect(doneCounts).toEqual([0, 1]);
});

test('choosing one company leaves "All companies"', async () => {
  await renderAllCompanies();

  await selectCompany('Company 2');

  expect(screen.queryByText('Company 1')).toBeNull();
});

test('one card counts the backfilled deadlines of every company', async () => {
  await renderAllCompanies();

  expect(screen.getAllByText(/passed before you started/)).toHaveLength(1);
});

test('the backfilled card opens the list of the chosen company', async () => {
  await renderAllCompanies();

  await pressControl(/passed before you started/);
  await pressControl(/^Company 2, \d+ items/);
  await pressControl(/^Mark all/);

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});
