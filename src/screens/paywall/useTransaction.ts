import { useRef, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { purchasePro, restorePro } from '../../store/actions/billingActions';
import {
  PURCHASE_NOTICES,
  RESTORE_NOTICES,
  type NoticeKey,
} from './billingNotices';

type Activity = 'purchasing' | 'restoring';

/** Runs one purchase or restore at a time, and holds the notice that the last one ended with. */
export function useTransaction() {
  const store = useAppStore();
  const isRunning = useRef(false);
  const [activity, setActivity] = useState<Activity | null>(null);
  const [noticeKey, setNoticeKey] = useState<NoticeKey | null>(null);

  function startTransaction(
    nextActivity: Activity,
    runTransaction: () => Promise<NoticeKey | null>,
  ): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setActivity(nextActivity);
    setNoticeKey(null);
    runTransaction().then(resultNoticeKey => {
      isRunning.current = false;
      setActivity(null);
      setNoticeKey(resultNoticeKey);
    });
  }

  return {
    activity,
    noticeKey,
    clearNotice: () => setNoticeKey(null),
    startPurchase: () =>
      startTransaction(
        'purchasing',
        async () => PURCHASE_NOTICES[await purchasePro(store)],
      ),
    startRestore: () =>
      startTransaction(
        'restoring',
        async () => RESTORE_NOTICES[await restorePro(store)],
      ),
  };
}
