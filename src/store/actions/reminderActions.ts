import type { AppStore } from '../appStore';

/** Never rejects. */
export async function requestNotificationPermission(
  _store: AppStore,
): Promise<void> {}
