import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'react-native-iap';
import { FakeClock } from '../../../test/fakes/FakeClock';
import {
  buildPlayProduct,
  PRODUCT_ID,
} from '../../../test/fakes/libraries/buildStoreProducts';
import { FakeIapLibrary } from '../../../test/fakes/libraries/FakeIapLibrary';
import { flushPromises } from '../../../test/flushPromises';
import type { Entitlement } from '../../domain/entitlement';
import { createBilling } from './createBilling';

const NOW = new Date('2027-01-11T00:00:00Z');
const proEntitlement = {
  isPro: true,
  productId: PRODUCT_ID,
  verifiedAt: NOW.toISOString(),
};

function buildPurchase(
  fields: Partial<PurchaseAndroid | PurchaseIOS> = {},
): Purchase {
  return {
    id: 'purchase-1',
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    isAutoRenewing: true,
    quantity: 1,
    store: 'google',
    transactionDate: NOW.getTime(),
    ...fields,
  };
}

function createSubject() {
  const iap = new FakeIapLibrary();
  iap.products = [buildPlayProduct()];
  const clock = new FakeClock(NOW);
  const billing = createBilling({ iap, productId: PRODUCT_ID, clock });
  const listener = jest.fn(async (_entitlement: Entitlement) => {});
  async function startListening() {
    billing.addPurchaseListener(listener);
    await flushPromises();
  }
  async function emitPurchase(purchase: Purchase) {
    iap.emitPurchase(purchase);
    await flushPromises();
  }
  return { iap, billing, listener, startListening, emitPurchase };
}

describe('getProduct', () => {
  test("resolves to the store's price", async () => {
    const { billing } = createSubject();
    expect(await billing.getProduct()).toMatchObject({
      localizedPrice: '¥2,400',
    });
  });

  test('rejects when the store does not list the product', async () => {
    const { iap, billing } = createSubject();
    iap.products = [];
    await expect(billing.getProduct()).rejects.toThrow(
      `productId=${PRODUCT_ID}`,
    );
  });
});

describe('getCurrentEntitlement', () => {
  test.each([
    ['an active subscription', [buildPurchase()], true],
    [
      'a subscription in its grace period',
      [buildPurchase({ expirationDateIOS: 1 })],
      true,
    ],
    ['no purchase', [], false],
    [
      'a pending purchase',
      [buildPurchase({ purchaseState: 'pending' })],
      false,
    ],
    ['another product', [buildPurchase({ productId: 'other' })], false],
  ])('answers for %s', async (_description, purchases, isPro) => {
    const { iap, billing } = createSubject();
    iap.ownedPurchases = purchases;
    expect(await billing.getCurrentEntitlement()).toEqual({
      ...proEntitlement,
      isPro,
    });
  });

  test('rejects when the store is unreachable', async () => {
    const { iap, billing } = createSubject();
    iap.isReachable = false;
    await expect(billing.getCurrentEntitlement()).rejects.toThrow(
      'unavailable',
    );
  });

  test('rejects when the state of the purchase is unknown', async () => {
    const { iap, billing } = createSubject();
    iap.ownedPurchases = [buildPurchase({ purchaseState: 'unknown' })];
    await expect(billing.getCurrentEntitlement()).rejects.toThrow(
      'purchaseState=unknown',
    );
  });

  test('reconnects after the store disconnects', async () => {
    const { iap, billing } = createSubject();
    await billing.getCurrentEntitlement();
    iap.isConnected = false;
    iap.ownedPurchases = [buildPurchase()];
    expect(await billing.getCurrentEntitlement()).toEqual(proEntitlement);
  });
});

test('restorePurchases queries the store after synchronising', async () => {
  const { iap, billing } = createSubject();
  iap.restorablePurchases = [buildPurchase()];
  expect(await billing.restorePurchases()).toEqual(proEntitlement);
});

describe('purchaseProduct', () => {
  test.each([
    [
      'a purchase',
      buildPurchase(),
      { status: 'purchased', entitlement: proEntitlement },
    ],
    [
      'a pending payment',
      buildPurchase({ purchaseState: 'pending' }),
      { status: 'pending' },
    ],
    ['Ask to Buy', 'deferred-payment' as const, { status: 'pending' }],
    ['a cancellation', 'user-cancelled' as const, { status: 'cancelled' }],
  ])('reports %s', async (_description, outcome, expected) => {
    const { iap, billing } = createSubject();
    iap.purchaseOutcome = outcome;
    expect(await billing.purchaseProduct()).toEqual(expected);
  });

  test("rejects with the store's error code", async () => {
    const { iap, billing } = createSubject();
    iap.purchaseOutcome = 'network-error';
    await expect(billing.purchaseProduct()).rejects.toThrow(
      'code=network-error',
    );
  });

  test("requests a subscription with the base plan's offer token", async () => {
    const { iap, billing } = createSubject();
    iap.purchaseOutcome = 'user-cancelled';
    await billing.purchaseProduct();
    const subscriptionOffers = [{ sku: PRODUCT_ID, offerToken: 'base-token' }];
    expect(iap.purchaseRequests).toEqual([
      {
        type: 'subs',
        request: {
          apple: { sku: PRODUCT_ID },
          google: { skus: [PRODUCT_ID], subscriptionOffers },
        },
      },
    ]);
  });

  test('does not buy a subscription that is already owned', async () => {
    const { iap, billing } = createSubject();
    iap.ownedPurchases = [buildPurchase()];
    expect(await billing.purchaseProduct()).toMatchObject({
      status: 'purchased',
    });
    expect(iap.purchaseRequests).toEqual([]);
  });

  test('ignores an expired transaction that arrives during the payment', async () => {
    const { iap, billing } = createSubject();
    const result = billing.purchaseProduct();
    await flushPromises();
    iap.emitPurchase(buildPurchase({ expirationDateIOS: NOW.getTime() - 1 }));
    iap.emitPurchase(buildPurchase({ purchaseState: 'pending' }));
    expect(await result).toEqual({ status: 'pending' });
  });

  test('removes its own listeners afterwards', async () => {
    const { iap, billing, startListening } = createSubject();
    await startListening();
    iap.purchaseOutcome = 'user-cancelled';
    await billing.purchaseProduct();
    expect([iap.updateListeners.size, iap.errorListeners.size]).toEqual([1, 0]);
  });
});

describe('addPurchaseListener', () => {
  test('finishes a purchase only after the listener resolves', async () => {
    const { iap, listener, startListening, emitPurchase } = createSubject();
    let resolveListener = () => {};
    listener.mockReturnValue(
      new Promise(resolve => (resolveListener = resolve)),
    );
    await startListening();
    const purchase = buildPurchase();

    await emitPurchase(purchase);
    expect(iap.finishRequests).toEqual([]);
    resolveListener();
    await flushPromises();

    expect(iap.finishRequests).toEqual([{ purchase, isConsumable: false }]);
  });

  test('retries at the next query when the listener rejects', async () => {
    const { iap, billing, listener, startListening, emitPurchase } =
      createSubject();
    listener.mockRejectedValueOnce(new Error('The storage is full'));
    await startListening();

    await emitPurchase(buildPurchase({ isAcknowledgedAndroid: false }));
    expect(iap.finishRequests).toEqual([]);
    await billing.getCurrentEntitlement();
    await flushPromises();

    expect(iap.finishRequests).toHaveLength(1);
  });

  test('delivers once a purchase that completed while the app was closed', async () => {
    const { iap, billing, listener, startListening } = createSubject();
    iap.ownedPurchases = [buildPurchase({ isAcknowledgedAndroid: false })];
    await Promise.all([startListening(), billing.getCurrentEntitlement()]);
    expect(listener.mock.calls).toEqual([[proEntitlement]]);
    expect(iap.finishRequests).toHaveLength(1);
  });

  test('holds a purchase until there is a listener', async () => {
    const { iap, billing, listener, startListening, emitPurchase } =
      createSubject();
    await billing.getProduct();
    await emitPurchase(buildPurchase());
    expect(iap.finishRequests).toEqual([]);
    await startListening();
    expect(listener).toHaveBeenCalledWith(proEntitlement);
  });

  test('neither grants nor finishes a pending purchase', async () => {
    const { iap, listener, startListening, emitPurchase } = createSubject();
    await startListening();
    await emitPurchase(buildPurchase({ purchaseState: 'pending' }));
    expect(listener).not.toHaveBeenCalled();
    expect(iap.finishRequests).toEqual([]);
  });

  test.each([
    ['refunded', { revocationDateIOS: NOW.getTime() }],
    ['expired', { expirationDateIOS: NOW.getTime() - 1 }],
  ])(
    'finishes a transaction that is %s without granting it',
    async (_state, fields) => {
      const { iap, listener, startListening, emitPurchase } = createSubject();
      await startListening();
      await emitPurchase(buildPurchase(fields));
      expect(listener).not.toHaveBeenCalled();
      expect(iap.finishRequests).toHaveLength(1);
    },
  );
});
