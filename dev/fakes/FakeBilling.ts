import { publisher } from '../../src/constants/publisher';
import type { Entitlement } from '../../src/domain/entitlement';
import type {
  Billing,
  Product,
  PurchaseResult,
} from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import { ListenerSet } from '../../src/services/ListenerSet';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { FaultInjector } from '../../test/fakes/FaultInjector';

export const PURCHASE_OUTCOMES = [
  'succeed',
  'cancel',
  'pending',
  'fail',
  'hang',
] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export class FakeBilling implements Billing {
  faults = new FaultInjector<Billing>();
  /** The store's own record, which the app learns only by a query or a purchase. */
  isSubscribed = false;
  /** After 'pending' or 'hang', `completePurchase` lets the purchase succeed late. */
  purchaseOutcome: PurchaseOutcome = 'succeed';
  purchaseRequestCount = 0;
  /** One for each completed purchase, oldest first. */
  transactions: { isFinished: boolean }[] = [];
  private listeners = new ListenerSet<Entitlement, Promise<void>>();

  constructor(private clock: Clock) {}

  getProduct(): Promise<Product> {
    return this.faults.runCall<Product>('getProduct', () => ({
      productId: publisher.proProductId,
      localizedPrice: '¥2,400',
      period: { unit: 'year', count: 1 },
    }));
  }

  purchaseProduct(): Promise<PurchaseResult> {
    this.purchaseRequestCount += 1;
    return this.faults.runCall('purchaseProduct', () => this.runPurchase());
  }

  restorePurchases(): Promise<Entitlement> {
    return this.faults.runCall('restorePurchases', () => this.getEntitlement());
  }

  getCurrentEntitlement(): Promise<Entitlement> {
    return this.faults.runCall('getCurrentEntitlement', () =>
      this.getEntitlement(),
    );
  }

  addPurchaseListener(
    listener: (entitlement: Entitlement) => Promise<void>,
  ): Unsubscribe {
    const unsubscribe = this.listeners.addListener(listener);
    this.deliverUnfinishedTransactions();
    return unsubscribe;
  }

  /** Completes a purchase as the store does when it is late, approved or made outside the app. */
  completePurchase(): Promise<void> {
    this.isSubscribed = true;
    this.transactions.push({ isFinished: false });
    return this.deliverUnfinishedTransactions();
  }

  private async runPurchase(): Promise<PurchaseResult> {
    switch (this.purchaseOutcome) {
      case 'succeed':
        await this.completePurchase();
        return { status: 'purchased', entitlement: this.getEntitlement() };
      case 'cancel':
        return { status: 'cancelled' };
      case 'pending':
        return { status: 'pending' };
      case 'fail':
        throw new Error('The purchase failed: purchaseOutcome=fail');
      case 'hang':
        return new Promise(() => {});
    }
  }

  /** A transaction stays unfinished while there is no listener or a listener rejects. */
  private async deliverUnfinishedTransactions(): Promise<void> {
    const unfinished = this.transactions.filter(
      ({ isFinished }) => !isFinished,
    );
    if (unfinished.length === 0 || this.listeners.size === 0) {
      return;
    }
    const results = await Promise.allSettled(
      this.listeners.emitEvent(this.getEntitlement()),
    );
    for (const transaction of unfinished) {
      transaction.isFinished = results.every(
        ({ status }) => status === 'fulfilled',
      );
    }
  }

  private getEntitlement(): Entitlement {
    return {
      isPro: this.isSubscribed,
      productId: publisher.proProductId,
      verifiedAt: this.clock.getNow().toISOString(),
    };
  }
}
