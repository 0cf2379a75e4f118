import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactNode } from 'react';
import { PaywallContext, type PaywallController } from '../hooks/usePaywall';

/** Holds the continuation of the feature that opened the Paywall, which route parameters cannot carry. */
export function PaywallProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const continuation = useRef<() => void>(undefined);
  const controller = useMemo<PaywallController>(
    () => ({
      openPaywall(feature, onUnlocked) {
        continuation.current = onUnlocked;
        navigation.navigate('Paywall', { feature });
      },
      completePaywall() {
        const onUnlocked = continuation.current;
        continuation.current = undefined;
        navigation.goBack();
        onUnlocked?.();
      },
    }),
    [navigation],
  );
  return <PaywallContext value={controller}>{children}</PaywallContext>;
}
