import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from './src/hooks/useReducedMotion';
import { ServicesContext } from './src/hooks/useServices';
import { IsDarkContext } from './src/hooks/useTheme';
import { createToastStore, ToastContext } from './src/hooks/useToast';
import { i18n } from './src/i18n/i18n';
import { StoreGate } from './src/navigation/StoreGate';
import { ErrorBoundary } from './src/screens/recovery/ErrorBoundary';
import type { Services } from './src/services/Services';

export default function App({ services }: { services: Services }) {
  const [toastStore] = useState(() => createToastStore(services.clock));
  const isMotionReduced = useSystemReducedMotion();
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <ReducedMotionContext value={isMotionReduced}>
            <IsDarkContext value={isDark}>
              <ToastContext value={toastStore}>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary>
                  <StoreGate />
                </ErrorBoundary>
              </ToastContext>
            </IsDarkContext>
          </ReducedMotionContext>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
