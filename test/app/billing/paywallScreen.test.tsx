import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PRO_FEATURES, type ProFeature } from '../../../src/domain/entitlement';
import { AppStoreContext } from '../../../src/hooks/useAppStore';
import { PaywallContext } from '../../../src/hooks/usePaywall';
import { ServicesContext } from '../../../src/hooks/useServices';
import { createToastStore, ToastContext } from '../../../src/hooks/useToast';
import { en } from '../../../src/i18n/en';
import { i18n } from '../../../src/i18n/i18n';
import type { RootParamList } from '../../../src/navigation/routes';
import { PaywallScreen } from '../../../src/screens/paywall/PaywallScreen';
import { createAppStore } from '../../../src/store/appStore';
import { buildAppData } from '../../builders';
import { createTestServices, pressControl, runAndFlush } from '../../renderApp';
import { BUY_LABEL } from './billingFlows';

const Stack = createNativeStackNavigator<RootParamList>();

/** Renders the screen alone, since the app opens it for a subscriber only in a race with a purchase. */
async function renderPaywallScreen(feature: ProFeature, isPro = false) {
  const services = await createTestServices();
  const store = createAppStore(services, buildAppData({ isPro }));
  const controller = { openPaywall: jest.fn(), completePaywall: jest.fn() };
  await i18n.changeLanguage('en');
  await render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ToastContext value={createToastStore(services.clock)}>
          <AppStoreContext value={store}>
            <PaywallContext value={controller}>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="Paywall"
                    component={PaywallScreen}
                    initialParams={{ feature }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </PaywallContext>
          </AppStoreContext>
        </ToastContext>
      </I18nextProvider>
    </ServicesContext>,
  );
  await runAndFlush();
  return controller;
}

test.each(PRO_FEATURES)('feature=%s has its own headline', async feature => {
  await renderPaywallScreen(feature);

  expect(screen.getByRole('heading')).toHaveTextContent(
    en.pro.headlines[feature].title,
  );
});

test('a purchase completes the Paywall exactly once', async () => {
  const { completePaywall } = await renderPaywallScreen('export');

  await pressControl(BUY_LABEL);

  expect(completePaywall).toHaveBeenCalledTimes(1);
});

test('a subscriber is told so and offered no purchase', async () => {
  await renderPaywallScreen('export', true);

  expect(screen.getByText('You already have Pro')).toBeOnTheScreen();
  expect(screen.queryByText(BUY_LABEL)).toBeNull();
});

test('a subscriber can continue into the feature', async () => {
  const { completePaywall } = await renderPaywallScreen('export', true);

  await pressControl('Continue');

  expect(completePaywall).toHaveBeenCalledTimes(1);
});
