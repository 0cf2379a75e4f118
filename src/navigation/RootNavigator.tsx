import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useAppState } from '../hooks/useAppStore';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useColors, useIsDark } from '../hooks/useTheme';
import { BackfilledScreen } from '../screens/backfilled/BackfilledScreen';
import { CompaniesScreen } from '../screens/companies/CompaniesScreen';
import { CompanyFormScreen } from '../screens/companyForm/CompanyFormScreen';
import { EventDetailScreen } from '../screens/eventDetail/EventDetailScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProcedureDetailScreen } from '../screens/procedureDetail/ProcedureDetailScreen';
import { ProcedureFormScreen } from '../screens/procedureForm/ProcedureFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { IncomingLinkHandler } from './IncomingLinkHandler';
import { MainTabs } from './MainTabs';
import { PaywallProvider } from './PaywallProvider';
import type { RootParamList } from './routes';

const Stack = createNativeStackNavigator<RootParamList>();

function RootStack() {
  const hasCompany = useAppState(state => state.data.companies.length > 0);
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // On iOS a native stack overrides `StatusBar`, which serves only the screens outside it.
        statusBarStyle: 'light',
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      {hasCompany ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Backfilled" component={BackfilledScreen} />
          <Stack.Screen name="ProcedureForm" component={ProcedureFormScreen} />
          <Stack.Screen
            name="ProcedureDetail"
            component={ProcedureDetailScreen}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Companies" component={CompaniesScreen} />
          <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
            }}
          />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ statusBarStyle: isDark ? 'light' : 'dark' }}
        />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <PaywallProvider>
        <RootStack />
        {isReady && <IncomingLinkHandler />}
      </PaywallProvider>
    </NavigationContainer>
  );
}
