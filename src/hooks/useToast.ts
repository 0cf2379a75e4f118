import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts. Only the last one, which is on top, draws the toast. */
  hostIds: string[];
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(clock: Clock): StoreApi<ToastState> {
  let cancelTimer: Unsubscribe | undefined;
  return createStore<ToastState>((setState, getState) => ({
    toast: null,
    hostIds: [],
    showToast(toast) {
      cancelTimer?.();
      cancelTimer = clock.setTimer(getState().hideToast, TOAST_DURATION_MS);
      setState({ toast });
    },
    hideToast() {
      cancelTimer?.();
      setState({ toast: null });
    },
  }));
}

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);
ToastContext.displayName = 'ToastContext';

/** Returns `showToast`, whose identity never changes. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext).getState().showToast;
}
