import { screen } from '@testing-library/react-native';
import { HOME_URL, PAYWALL_URL } from '../../../src/domain/links/appLinks';
import { createCompanyThroughOnboarding, openCompanyForm } from '../../flows';
import {
  pressControl,
  readSavedData,
  renderApp,
  typeText,
} from '../../renderApp';
import { querySheet, renderInstalledSheet } from '../invoice/handoffSteps';
import {
  EVENT_URL,
  expectHome,
  queryLinkedEvent,
  sendUrl,
  startCold,
  TWO_COMPANIES,
} from './linkSteps';

describe('during onboarding', () => {
  test.each([EVENT_URL, HOME_URL, PAYWALL_URL])(
    '%s keeps the typed name',
    async url => {
      const services = await renderApp();
      await typeText('Company name', 'Draft KK');

      await sendUrl(services, url);

      expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
        'Draft KK',
      );
    },
  );

  test('a launch link is not replayed afterwards', async () => {
    await startCold(PAYWALL_URL, {});

    await createCompanyThroughOnboarding();

    expectHome('Sample KK');
  });
});

describe('over a sheet', () => {
  async function sendOverTypedNumber() {
    const services = await renderInstalledSheet(TWO_COMPANIES);
    await pressControl(/^Registration no/);
    await typeText(/^Invoice registration number/, 'T7000');
    await sendUrl(services, EVENT_URL);
  }

  test('the sheet closes and the event opens', async () => {
    const services = await renderInstalledSheet(TWO_COMPANIES);

    await sendUrl(services, EVENT_URL);
    expect(queryLinkedEvent()).toBeOnTheScreen();
    await pressControl('Back');

    expect(querySheet()).toBeNull();
  });

  test('typed text can be kept', async () => {
    await sendOverTypedNumber();

    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('T7000')).toBeOnTheScreen();
  });

  test('the event opens once typed text is discarded', async () => {
    await sendOverTypedNumber();

    await pressControl('Discard');

    expect(queryLinkedEvent()).toBeOnTheScreen();
  });
});

describe('over a form with unsaved input', () => {
  async function sendOverEditedForm() {
    const services = await renderApp(TWO_COMPANIES);
    await openCompanyForm();
    await typeText('Company name', 'Renamed KK');
    await sendUrl(services, EVENT_URL);
  }

  test('keeping the input stays on the form, for the same company', async () => {
    await sendOverEditedForm();

    await pressControl('Keep editing');
    await pressControl('Save');
    await pressControl('Back');

    expectHome('Renamed KK');
  });

  test("discarding it opens the event, with its company's Home behind", async () => {
    await sendOverEditedForm();

    await pressControl('Discard');
    expect(queryLinkedEvent()).toBeOnTheScreen();
    await pressControl('Back');

    expectHome('Second GK');
  });
});

test('a memo that is being typed is saved when a link replaces its screen', async () => {
  const services = await renderApp(TWO_COMPANIES);
  await pressControl(/^Final returns, Consumption, Consumption tax/);
  await typeText('Memo', 'Receipt 42');

  await sendUrl(services, EVENT_URL);

  const { companies } = await readSavedData(services);
  expect(companies[0]?.events.map(({ memo }) => memo)).toContain('Receipt 42');
});

test("the simulator's input outlives a link", async () => {
  const services = await renderApp(TWO_COMPANIES);
  await pressControl('Simulator', 'tab');
  await typeText('Taxable income', '123');

  await sendUrl(services, EVENT_URL);
  await pressControl('Back');
  await pressControl('Simulator', 'tab');

  expect(screen.getByLabelText('Taxable income')).toHaveDisplayValue('123');
});
