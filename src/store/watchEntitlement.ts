import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from './appStore';

export function watchEntitlement(_store: AppStore): Unsubscribe {
  return () => {};
}
