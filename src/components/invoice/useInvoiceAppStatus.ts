import { useEffect, useReducer, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import {
  checkInvoiceApp,
  type InvoiceAppStatus,
} from '../../store/actions/invoiceActions';

export const POLL_INTERVAL_MS = 2000;

export type CheckStatus = InvoiceAppStatus | 'checking';

function isAppMissing(status: CheckStatus): boolean {
  return status === 'notInstalled' || status === 'offline';
}

/**
 * Checks on mount and on foreground. While the app is missing it also polls, since a download
 * can finish, or the connection return, with no event. A repeated check keeps the last status.
 */
export function useInvoiceAppStatus() {
  const store = useAppStore();
  const { clock, lifecycle } = store.services;
  const [status, setStatus] = useState<CheckStatus>('checking');
  const [wasMissing, setWasMissing] = useState(false);
  const [checkCount, repeatCheck] = useReducer((count: number) => count + 1, 0);
  const isMissing = isAppMissing(status);

  useEffect(() => {
    let isLatestCheck = true;
    checkInvoiceApp(store).then(result => {
      if (isLatestCheck) {
        setStatus(result);
        setWasMissing(previous => previous || isAppMissing(result));
      }
    });
    return () => {
      isLatestCheck = false;
    };
  }, [store, checkCount]);

  useEffect(() => lifecycle.addForegroundListener(repeatCheck), [lifecycle]);

  useEffect(
    () =>
      isMissing ? clock.setTimer(repeatCheck, POLL_INTERVAL_MS) : undefined,
    [clock, isMissing, checkCount],
  );

  return {
    status,
    isMissing,
    isNewlyInstalled: wasMissing && status === 'installed',
    /** Checks again and shows that it is checking. */
    restartCheck() {
      setStatus('checking');
      repeatCheck();
    },
  };
}
