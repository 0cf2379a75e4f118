import { createContext } from 'react';
import type { ProFeature } from '../domain/entitlement';
import { useRequiredContext } from './useRequiredContext';

export interface PaywallController {
  /** `onUnlocked` runs after a purchase or restore, once the Paywall has closed. */
  openPaywall(feature?: ProFeature, onUnlocked?: () => void): void;
  /** Closes the Paywall and continues into the feature that opened it. */
  completePaywall(): void;
}

export const PaywallContext = createContext<PaywallController | null>(null);
PaywallContext.displayName = 'PaywallContext';

export function usePaywall(): PaywallController {
  return useRequiredContext(PaywallContext);
}
