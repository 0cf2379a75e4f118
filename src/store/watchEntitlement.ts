import type { Unsubscribe } from '../services/Unsubscribe';
import { grantEntitlement, refreshEntitlement } from './actions/billingActions';
import type { AppStore } from './appStore';

/** Grants every completed purchase, and queries the app store now and on foreground. */
export function watchEntitlement(store: AppStore): Unsubscribe {
  const { billing, lifecycle } = store.services;

  function queryEntitlement() {
    // After a failure the stored entitlement stays in force until the next query.
    refreshEntitlement(store).catch(() => {});
  }

  const removePurchaseListener = billing.addPurchaseListener(entitlement =>
    grantEntitlement(store, entitlement),
  );
  const removeForegroundListener =
    lifecycle.addForegroundListener(queryEntitlement);
  queryEntitlement();
  return () => {
    removePurchaseListener();
    removeForegroundListener();
  };
}
