import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { PaywallContext, type PaywallController } from '../hooks/usePaywall';
import { requestNotificationPermission } from '../store/actions/reminderActions';
import { selectIsPro } from '../store/selectors';

/** Holds the continuation of the feature that opened the Paywall, which route parameters cannot carry. */
export function PaywallProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const continuation = useRef<() => void>(undefined);
  const store = useAppStore();
  const isPro = useAppState(selectIsPro);
  const isAwaitingPro = useRef(false);

  // Here and not in the screen, because a pending purchase can complete after the Paywall has closed.
  useEffect(() => {
    if (isPro && isAwaitingPro.current) {
      isAwaitingPro.current = false;
      requestNotificationPermission(store);
    }
  }, [isPro, store]);

  const controller = useMemo<PaywallController>(
    () => ({
      openPaywall(feature, onUnlocked) {
        continuation.current = onUnlocked;
        isAwaitingPro.current = true;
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
