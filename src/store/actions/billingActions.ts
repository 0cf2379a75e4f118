import type { Entitlement } from '../../domain/entitlement';
import type { Product, PurchaseResult } from '../../services/Billing';
import { TimeoutError, withTimeout } from '../../services/withTimeout';
import { isPro } from '../access';
import type { AppStore } from '../appStore';
import { assignDeviceData } from './settingsActions';

export const PRODUCT_TIMEOUT_MS = 15_000;
/** Long, because the user may have to sign in or enter a card during a purchase or restore. */
export const TRANSACTION_TIMEOUT_MS = 120_000;

type FailureStatus = 'failed' | 'timedOut' | 'saveFailed';

export type PurchaseStatus = PurchaseResult['status'] | FailureStatus;

export type RestoreStatus = 'restored' | 'nothingToRestore' | FailureStatus;

/** Saves an entitlement with `isPro=true`. Resolves only once it is stored. */
export function grantEntitlement(
  store: AppStore,
  entitlement: Entitlement,
): Promise<void> {
  return store.commit(data =>
    assignDeviceData(data, { entitlement, hasExpiryNotice: false }),
  );
}

/**
 * Saves the answer to a query that began when `entitlementBeforeQuery` was stored. An answer with
 * `isPro=false` is stale, and is dropped, if another entitlement has been saved since.
 */
async function saveQueryAnswer(
  store: AppStore,
  answer: Entitlement,
  entitlementBeforeQuery: Entitlement | null,
): Promise<void> {
  if (answer.isPro) {
    await grantEntitlement(store, answer);
  } else if (entitlementBeforeQuery?.isPro) {
    await store.commit(data =>
      data.device.entitlement === entitlementBeforeQuery
        ? assignDeviceData(data, { entitlement: answer, hasExpiryNotice: true })
        : data,
    );
  }
}

/** Rejects, keeping the stored entitlement, if the app store gives no definite answer. */
export async function refreshEntitlement(store: AppStore): Promise<void> {
  const { entitlement } = store.state.getState().data.device;
  const answer = await store.services.billing.getCurrentEntitlement();
  await saveQueryAnswer(store, answer, entitlement);
}

export function loadProduct({ services }: AppStore): Promise<Product> {
  return withTimeout(
    services.billing.getProduct(),
    PRODUCT_TIMEOUT_MS,
    services.clock,
  );
}

/** `transaction` keeps running after a timeout, so it still saves a late result. */
function waitForTransaction<Status>(
  store: AppStore,
  transaction: Promise<Status>,
): Promise<Status | FailureStatus> {
  return withTimeout(
    transaction,
    TRANSACTION_TIMEOUT_MS,
    store.services.clock,
  ).catch(error => (error instanceof TimeoutError ? 'timedOut' : 'failed'));
}

async function runPurchase(store: AppStore): Promise<PurchaseStatus> {
  const result = await store.services.billing.purchaseProduct();
  if (result.status === 'purchased') {
    try {
      await grantEntitlement(store, result.entitlement);
    } catch {
      return 'saveFailed';
    }
  }
  return result.status;
}

async function runRestore(store: AppStore): Promise<RestoreStatus> {
  const { entitlement } = store.state.getState().data.device;
  const answer = await store.services.billing.restorePurchases();
  try {
    await saveQueryAnswer(store, answer, entitlement);
  } catch {
    return answer.isPro ? 'saveFailed' : 'nothingToRestore';
  }
  return isPro(store.state.getState().data) ? 'restored' : 'nothingToRestore';
}

/** Never rejects. */
export function purchasePro(store: AppStore): Promise<PurchaseStatus> {
  return waitForTransaction(store, runPurchase(store));
}

/** Never rejects. */
export function restorePro(store: AppStore): Promise<RestoreStatus> {
  return waitForTransaction(store, runRestore(store));
}

export function dismissExpiryNotice(store: AppStore): Promise<void> {
  return store.commit(data =>
    assignDeviceData(data, { hasExpiryNotice: false }),
  );
}
