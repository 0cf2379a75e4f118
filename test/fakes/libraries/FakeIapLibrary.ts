import type {
  ErrorCode,
  ProductSubscription,
  Purchase,
  PurchaseError,
} from 'react-native-iap';
import type { IapLibrary } from '../../../src/services/device/createBilling';
import { ListenerSet } from '../../../src/services/ListenerSet';

type Request<Method extends keyof IapLibrary> = Parameters<
  IapLibrary[Method]
>[0];

/** Mirrors react-native-iap: outcomes reach only the listeners, and a lost connection fails each call. */
export class FakeIapLibrary implements IapLibrary {
  isReachable = true;
  isConnected = false;
  products: ProductSubscription[] = [];
  ownedPurchases: Purchase[] = [];
  /** Moved to `ownedPurchases` by `restorePurchases`. */
  restorablePurchases: Purchase[] = [];
  /** Emitted before `requestPurchase` resolves. Null leaves the payment sheet open. */
  purchaseOutcome: Purchase | `${ErrorCode}` | null = null;
  purchaseRequests: Request<'requestPurchase'>[] = [];
  finishRequests: Request<'finishTransaction'>[] = [];
  updateListeners = new ListenerSet<Purchase>();
  errorListeners = new ListenerSet<PurchaseError>();

  async initConnection() {
    this.isConnected = this.isReachable;
    return this.isConnected;
  }

  async fetchProducts({ type }: Request<'fetchProducts'>) {
    this.assertConnected();
    return type === 'subs' ? this.products : [];
  }

  async getAvailablePurchases() {
    this.assertConnected();
    return this.ownedPurchases;
  }

  async restorePurchases() {
    this.assertConnected();
    this.ownedPurchases.push(...this.restorablePurchases.splice(0));
  }

  async requestPurchase(request: Request<'requestPurchase'>) {
    this.purchaseRequests.push(request);
    const outcome = this.isConnected ? this.purchaseOutcome : 'not-prepared';
    if (typeof outcome === 'string') {
      this.errorListeners.emitEvent({
        code: outcome as ErrorCode,
        message: outcome,
      });
    } else if (outcome) {
      this.emitPurchase(outcome);
    }
    return [];
  }

  async finishTransaction(request: Request<'finishTransaction'>) {
    this.assertConnected();
    this.finishRequests.push(request);
    if ('isAcknowledgedAndroid' in request.purchase) {
      request.purchase.isAcknowledgedAndroid = true;
    }
  }

  purchaseUpdatedListener(listener: (purchase: Purchase) => void) {
    return { remove: this.updateListeners.addListener(listener) };
  }

  purchaseErrorListener(listener: (error: PurchaseError) => void) {
    return { remove: this.errorListeners.addListener(listener) };
  }

  emitPurchase(purchase: Purchase): void {
    this.ownedPurchases = [purchase];
    this.updateListeners.emitEvent(purchase);
  }

  private assertConnected(): void {
    if (!this.isConnected) {
      throw new Error('Billing client not ready');
    }
  }
}
