import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppStore } from '../appStore';

export function startReconcilers(_store: AppStore): Unsubscribe {
  return () => {};
}
