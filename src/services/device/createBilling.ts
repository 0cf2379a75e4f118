import type * as Iap from 'react-native-iap';
import type { Entitlement } from '../../domain/entitlement';
import type { Billing, PurchaseResult } from '../Billing';
import type { Clock } from '../Clock';
import { ListenerSet } from '../ListenerSet';
import { parseSubscription, type Subscription } from './parseSubscription';

export type IapLibrary = Pick<
  typeof Iap,
  | 'initConnection'
  | 'fetchProducts'
  | 'getAvailablePurchases'
  | 'requestPurchase'
  | 'restorePurchases'
  | 'finishTransaction'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
>;

interface BillingOptions {
  iap: IapLibrary;
  productId: string;
  clock: Clock;
}

type PurchaseStatus = PurchaseResult['status'];

/** The outcomes that the library reports as errors. */
const STATUS_BY_ERROR_CODE: Partial<
  Record<`${Iap.ErrorCode}`, PurchaseStatus>
> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

export function createBilling({
  iap,
  productId,
  clock,
}: BillingOptions): Billing {
  const listeners = new ListenerSet<Entitlement, Promise<void>>();
  /** Keyed by purchase id. */
  const unfinishedPurchases = new Map<string, Iap.Purchase>();
  let lastDelivery = Promise.resolve();
  let purchaseSubscription: Iap.EventSubscription | undefined;

  function createEntitlement(isPro: boolean): Entitlement {
    return { isPro, productId, verifiedAt: clock.getNow().toISOString() };
  }

  /** StoreKit also emits refunded transactions, and expired ones that were never finished. */
  function isActivePurchase(purchase: Iap.Purchase): boolean {
    const isRevoked =
      'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
    const expiryTime =
      'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
    return !isRevoked && (!expiryTime || expiryTime > clock.getNow().getTime());
  }

  /** If this fails, Google Play reports the purchase again at the next query and StoreKit at the next launch. */
  async function deliverPurchase(purchase: Iap.Purchase): Promise<void> {
    try {
      if (isActivePurchase(purchase)) {
        await Promise.all(listeners.emitEvent(createEntitlement(true)));
      }
      await iap.finishTransaction({ purchase, isConsumable: false });
    } finally {
      unfinishedPurchases.delete(purchase.id);
    }
  }

  function deliverUnfinishedPurchases(): void {
    lastDelivery = lastDelivery.then(async () => {
      if (listeners.size > 0) {
        await Promise.allSettled(
          [...unfinishedPurchases.values()].map(deliverPurchase),
        );
      }
    });
  }

  function handlePurchaseUpdate(purchase: Iap.Purchase): void {
    if (
      purchase.productId === productId &&
      purchase.purchaseState === 'purchased'
    ) {
      unfinishedPurchases.set(purchase.id, purchase);
      deliverUnfinishedPurchases();
    }
  }

  /** Precedes every call, since Google Play can disconnect. A live connection is reused. */
  async function connectToStore(): Promise<void> {
    purchaseSubscription ??= iap.purchaseUpdatedListener(handlePurchaseUpdate);
    if (!(await iap.initConnection())) {
      throw new Error(
        'The store is unavailable: initConnection returned false',
      );
    }
  }

  async function fetchSubscription(): Promise<Subscription> {
    await connectToStore();
    const items = await iap.fetchProducts({ skus: [productId], type: 'subs' });
    const item = items?.find(({ id }) => id === productId);
    if (item?.type !== 'subs') {
      throw new Error(`The store has no subscription productId=${productId}`);
    }
    return parseSubscription(item);
  }

  /** Resolves to null if the store lists neither an active nor a pending subscription. */
  async function queryPurchaseStatus(): Promise<PurchaseStatus | null> {
    await connectToStore();
    const purchases = (await iap.getAvailablePurchases()).filter(
      purchase => purchase.productId === productId,
    );
    // Google Play does not emit a purchase that completed while the app was closed.
    purchases
      .filter(
        purchase =>
          'isAcknowledgedAndroid' in purchase &&
          purchase.isAcknowledgedAndroid === false,
      )
      .forEach(handlePurchaseUpdate);

    const states = purchases.map(({ purchaseState }) => purchaseState);
    if (states.includes('purchased')) {
      return 'purchased';
    }
    if (states.includes('unknown')) {
      throw new Error(`productId=${productId} has purchaseState=unknown`);
    }
    return states.includes('pending') ? 'pending' : null;
  }

  async function getCurrentEntitlement(): Promise<Entitlement> {
    return createEntitlement((await queryPurchaseStatus()) === 'purchased');
  }

  /** The outcome arrives at the listeners, never in the promise of `requestPurchase`. */
  async function requestSubscription(): Promise<PurchaseStatus> {
    const { subscriptionOffers } = await fetchSubscription();
    const subscriptions: Iap.EventSubscription[] = [];
    return new Promise<PurchaseStatus>((resolve, reject) => {
      subscriptions.push(
        iap.purchaseUpdatedListener(purchase => {
          if (
            purchase.productId === productId &&
            purchase.purchaseState !== 'unknown' &&
            isActivePurchase(purchase)
          ) {
            resolve(purchase.purchaseState);
          }
        }),
        iap.purchaseErrorListener(({ code, message }) => {
          const status = STATUS_BY_ERROR_CODE[code];
          if (status) {
            resolve(status);
          } else {
            reject(
              new Error(`The purchase failed with code=${code}: ${message}`),
            );
          }
        }),
      );
      iap
        .requestPurchase({
          type: 'subs',
          request: {
            apple: { sku: productId },
            google: { skus: [productId], subscriptionOffers },
          },
        })
        .catch(reject);
    }).finally(() => subscriptions.forEach(({ remove }) => remove()));
  }

  return {
    getCurrentEntitlement,

    getProduct: async () => (await fetchSubscription()).product,

    async purchaseProduct() {
      // Buying what is already owned fails on Android and emits no new transaction on iOS.
      const status =
        (await queryPurchaseStatus()) ?? (await requestSubscription());
      return status === 'purchased'
        ? { status, entitlement: createEntitlement(true) }
        : { status };
    },

    async restorePurchases() {
      await connectToStore();
      await iap.restorePurchases();
      return getCurrentEntitlement();
    },

    addPurchaseListener(listener) {
      const unsubscribe = listeners.addListener(listener);
      deliverUnfinishedPurchases();
      // Collects unfinished purchases. If the store is unreachable, the next query does.
      queryPurchaseStatus().catch(() => {});
      return unsubscribe;
    },
  };
}
