import type { Unsubscribe } from '../services/Unsubscribe';
import { removeTemporaryFiles } from './actions/shareTemporaryFile';
import type { AppStore } from './appStore';

/** Removes the exports and backups that an earlier launch left in the cache. */
export function removeLeftoverFiles(store: AppStore): Unsubscribe {
  removeTemporaryFiles(store.services);
  return () => {};
}
