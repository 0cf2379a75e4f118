import { useRef, useState } from 'react';
import type { InvoiceIssuer } from '../../domain/invoice/invoiceLink';
import { useAppStore } from '../../hooks/useAppStore';
import {
  openInvoiceApp,
  openInvoiceAppStorePage,
} from '../../store/actions/invoiceActions';
import { useInvoiceAppStatus, type CheckStatus } from './useInvoiceAppStatus';

const DOUBLE_PRESS_INTERVAL_MS = 1000;

type Target = 'app' | 'store';

export type HandoffState = CheckStatus | 'newlyInstalled' | 'openFailed';

export interface Handoff {
  state: HandoffState;
  isAppMissing: boolean;
  /** What the system is being asked to open. */
  openingTarget: Target | null;
  hasStoreFailed: boolean;
  openApp(): void;
  openStore(): void;
  restartCheck(): void;
}

/** `onAppOpened` runs once the system has switched to the invoicing app. */
export function useHandoff(
  issuer: InvoiceIssuer | null,
  onAppOpened: () => void,
): Handoff {
  const store = useAppStore();
  const { status, isMissing, isNewlyInstalled, restartCheck } =
    useInvoiceAppStatus();
  const [openingTarget, setOpeningTarget] = useState<Target | null>(null);
  const [failedTarget, setFailedTarget] = useState<Target | null>(null);
  // A second press can arrive before `openingTarget` has rendered.
  const isOpening = useRef(false);
  const storeOpenTime = useRef(0);

  async function openTarget(target: Target, operation: () => Promise<void>) {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    setOpeningTarget(target);
    try {
      await operation();
      setFailedTarget(null);
    } catch {
      setFailedTarget(target);
    }
    isOpening.current = false;
    setOpeningTarget(null);
  }

  // The sheet stays open behind the store, and Android reports success before it has switched apps.
  async function openStoreOnce() {
    const time = store.services.clock.getNow().getTime();
    if (Math.abs(time - storeOpenTime.current) >= DOUBLE_PRESS_INTERVAL_MS) {
      await openInvoiceAppStorePage(store);
      storeOpenTime.current = time;
    }
  }

  function getState(): HandoffState {
    if (
      failedTarget === 'app' &&
      (status === 'installed' || status === 'unknown')
    ) {
      return 'openFailed';
    }
    return isNewlyInstalled ? 'newlyInstalled' : status;
  }

  return {
    state: getState(),
    isAppMissing: isMissing,
    openingTarget,
    hasStoreFailed:
      failedTarget === 'store' && status !== 'offline' && !isNewlyInstalled,
    openApp() {
      openTarget('app', () => openInvoiceApp(store, issuer).then(onAppOpened));
    },
    openStore() {
      openTarget('store', openStoreOnce);
    },
    restartCheck,
  };
}
