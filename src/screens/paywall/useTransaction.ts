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

  async function runTransaction(
    nextActivity: Activity,
    transaction: () => Promise<NoticeKey | null>,
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setActivity(nextActivity);
    setNoticeKey(null);
    setNoticeKey(await transaction());
    setActivity(null);
    isRunning.current = false;
  }

  return {
    activity,
    noticeKey,
    clearNotice: () => setNoticeKey(null),
    startPurchase: () =>
      runTransaction(
        'purchasing',
        async () => PURCHASE_NOTICES[await purchasePro(store)],
      ),
    startRestore: () =>
      runTransaction(
        'restoring',
        async () => RESTORE_NOTICES[await restorePro(store)],
      ),
  };
}
