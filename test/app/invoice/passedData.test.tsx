import { screen } from '@testing-library/react-native';
import { buildCompany, buildCompanyData } from '../../builders';
import {
  pressControl,
  readSavedData,
  renderHome,
  restartApp,
} from '../../renderApp';
import {
  confirmHandoff,
  openSheet,
  renderInstalledSheet,
  VALID_NUMBER,
} from './handoffSteps';

const PASS_SWITCH = 'Pass on company details';
const registeredCompany = buildCompanyData({
  invoiceRegistrationNumber: VALID_NUMBER,
});
const secondCompany = buildCompanyData({ id: 'company-2', name: 'Second GK' });

test('the sheet shows the three values', async () => {
  await renderInstalledSheet({ companies: [registeredCompany] });

  expect(screen.getByText('Company').parent).toHaveTextContent(/Sample KK/);
  expect(screen.getByText('Taxable')).toBeOnTheScreen();
  expect(screen.getByText(VALID_NUMBER)).toBeOnTheScreen();
});

test('the link carries the three values', async () => {
  const services = await renderInstalledSheet({
    companies: [registeredCompany],
  });

  expect(await confirmHandoff(services)).toEqual({
    companyName: 'Sample KK',
    consumptionStatus: 'taxable',
    registrationNumber: VALID_NUMBER,
  });
});

test("the link carries today's status, not one that starts later", async () => {
  const profileHistory = [{ ...buildCompany(), validUntil: '2027-03-31' }];
  const services = await renderInstalledSheet({
    companies: [
      buildCompanyData({ consumptionStatus: 'exempt', profileHistory }),
    ],
  });

  expect(await confirmHandoff(services)).toMatchObject({
    consumptionStatus: 'taxable',
  });
});

describe('the switch', () => {
  test('off passes nothing', async () => {
    const services = await renderInstalledSheet();

    await pressControl(PASS_SWITCH, 'switch');

    expect(await confirmHandoff(services)).toBeNull();
  });

  test('is remembered after a restart', async () => {
    const services = await renderInstalledSheet();
    await pressControl(PASS_SWITCH, 'switch');

    await restartApp(services);
    await openSheet();

    expect(screen.getByRole('switch', { name: PASS_SWITCH })).not.toBeChecked();
  });

  test.each(['fail', 'hang'] as const)(
    'off passes nothing when writes %s',
    async mode => {
      const services = await renderInstalledSheet();
      services.storage.faults.setMode(mode, 'setMany');

      await pressControl(PASS_SWITCH, 'switch');

      expect(await confirmHandoff(services)).toBeNull();
    },
  );
});

describe('an exempt company', () => {
  const companies = [
    buildCompanyData({
      consumptionStatus: 'exempt',
      invoiceRegistrationNumber: VALID_NUMBER,
    }),
  ];

  test('is told that it cannot issue qualified invoices', async () => {
    await renderInstalledSheet({ companies });

    expect(
      screen.getByText(/can't issue qualified invoices/),
    ).toBeOnTheScreen();
  });

  test('passes no number, although one is stored', async () => {
    const services = await renderInstalledSheet({ companies });

    expect(await confirmHandoff(services)).toMatchObject({
      consumptionStatus: 'exempt',
      registrationNumber: null,
    });
  });
});

describe('when Home shows all companies', () => {
  async function renderAllCompaniesSheet() {
    const services = await renderHome({
      isPro: true,
      companies: [registeredCompany, secondCompany],
    });
    services.linkOpener.installInvoiceApp();
    await pressControl(/^Switch company/);
    await pressControl(/^All companies/, 'radio');
    await openSheet();
    return services;
  }

  async function chooseSecondCompany() {
    await pressControl('Change company, Sample KK');
    await pressControl('Second GK', 'radio');
  }

  test('the sheet says that one company is passed', async () => {
    await renderAllCompaniesSheet();

    expect(screen.getByText(/^One company is passed/)).toBeOnTheScreen();
  });

  test('the chosen company is passed, without data of the other', async () => {
    const services = await renderAllCompaniesSheet();

    await chooseSecondCompany();

    expect(await confirmHandoff(services)).toMatchObject({
      companyName: 'Second GK',
      registrationNumber: null,
    });
  });

  test("choosing a company keeps Home's selection", async () => {
    await renderAllCompaniesSheet();

    await chooseSecondCompany();
    await pressControl('Cancel');

    expect(
      screen.getByRole('button', { name: 'Switch company: All companies' }),
    ).toBeOnTheScreen();
  });
});

describe('a read-only company', () => {
  const options = {
    companies: [registeredCompany, secondCompany],
    device: { lastCompanyId: 'company-2' },
  };

  test('can hand off', async () => {
    const services = await renderInstalledSheet(options);

    expect(await confirmHandoff(services)).toMatchObject({
      companyName: 'Second GK',
    });
  });

  test('is not offered a number to enter', async () => {
    await renderInstalledSheet(options);

    expect(screen.getByText('Not entered')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Registration no/ }),
    ).toBeNull();
  });

  test('can turn the switch off', async () => {
    const services = await renderInstalledSheet(options);

    await pressControl(PASS_SWITCH, 'switch');

    expect(
      (await readSavedData(services)).settings.passesCompanyToInvoiceApp,
    ).toBe(false);
  });
});
