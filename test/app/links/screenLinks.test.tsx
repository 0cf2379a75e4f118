import { screen } from '@testing-library/react-native';
import {
  createEventUrl,
  HOME_URL,
  PAYWALL_URL,
} from '../../../src/domain/links/appLinks';
import { buildCompanyData } from '../../builders';
import {
  createTestServices,
  launchApp,
  pressControl,
  renderApp,
} from '../../renderApp';
import {
  EVENT_URL,
  expectHome,
  queryLinkedEvent,
  sendUrl,
  startCold,
  startWarm,
  TWO_COMPANIES,
} from './linkSteps';

describe.each([
  ['cold', startCold],
  ['warm', startWarm],
])('%s', (_startType, startWithUrl) => {
  test("an event link opens that company's event", async () => {
    await startWithUrl(EVENT_URL);

    expect(queryLinkedEvent()).toBeOnTheScreen();
    expect(screen.getByText(/Second GK/)).toBeOnTheScreen();
  });

  test("behind the event is its company's Home", async () => {
    await startWithUrl(EVENT_URL);

    await pressControl('Back');

    expectHome('Second GK');
  });

  test('an event of a read-only company opens', async () => {
    await startWithUrl(EVENT_URL, { ...TWO_COMPANIES, isPro: false });

    expect(queryLinkedEvent()).toBeOnTheScreen();
  });

  test('an unknown event id opens Home with a message', async () => {
    await startWithUrl(createEventUrl('unknown'));

    expectHome('Sample KK');
    expect(
      screen.getByText('That deadline has been changed or removed'),
    ).toBeOnTheScreen();
  });

  test('the paywall link opens the Paywall without Pro', async () => {
    await startWithUrl(PAYWALL_URL, { companies: [buildCompanyData()] });

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  test('the paywall link opens Home with Pro', async () => {
    await startWithUrl(PAYWALL_URL);

    expectHome('Sample KK');
  });
});

test('Home is behind the event, whichever tab was open', async () => {
  const services = await renderApp(TWO_COMPANIES);
  await pressControl('Calendar', 'tab');

  await sendUrl(services, EVENT_URL);
  await pressControl('Back');

  expectHome('Second GK');
});

test('a repeated link opens one Event detail', async () => {
  const services = await startWarm(EVENT_URL);

  await sendUrl(services, EVENT_URL);
  await pressControl('Back');

  expectHome('Second GK');
});

test('the home link closes the screens above the tabs', async () => {
  const services = await renderApp(TWO_COMPANIES);
  await pressControl('Settings');

  await sendUrl(services, HOME_URL);

  expectHome('Sample KK');
});

test('the home link leaves another tab every time', async () => {
  const services = await startWarm(HOME_URL);
  await pressControl('Calendar', 'tab');

  await sendUrl(services, HOME_URL);

  expectHome('Sample KK');
});

test('the app starts on Home if the launch link cannot be read', async () => {
  const services = await createTestServices(TWO_COMPANIES);
  services.incomingLinks.faults.setMode('fail');

  await launchApp(services);

  expectHome('Sample KK');
});
