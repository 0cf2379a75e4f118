import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from './appStore';

export function watchHolidayFile(_store: AppStore): Unsubscribe {
  return () => {};
}
