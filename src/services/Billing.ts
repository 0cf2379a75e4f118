import type { Entitlement } from '../domain/entitlement';
import type { Unsubscribe } from './Unsubscribe';

export interface Product {
  productId: string;
  localizedPrice: string;
  /** The renewal period, as the store reports it. */
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every method rejects when the store is unreachable or fails. None has a timeout of its own. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchaseProduct(): Promise<PurchaseResult>;
  restorePurchases(): Promise<Entitlement>;
  /** Resolves only with a definite answer from the store. */
  getCurrentEntitlement(): Promise<Entitlement>;
  /**
   * Called for every completed purchase, also a late one or one made outside the app.
   * The transaction is finished after the listener's promise resolves.
   */
  addPurchaseListener(
    listener: (entitlement: Entitlement) => Promise<void>,
  ): Unsubscribe;
}
