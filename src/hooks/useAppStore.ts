import { createContext } from 'react';
import { useStore } from 'zustand';
import type { IsoDate } from '../domain/dates/isoDate';
import type { AppState, AppStore } from '../store/appStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);
AppStoreContext.displayName = 'AppStoreContext';

/** The store to pass to actions. */
export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext);
}

/** `selector` must return a stable value: a primitive or a part of the state, never a new array or object. */
export function useAppState<Value>(
  selector: (state: AppState) => Value,
): Value {
  return useStore(useAppStore().state, selector);
}

export function useToday(): IsoDate {
  return useAppState(state => state.today);
}
