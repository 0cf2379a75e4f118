import type {
  PurchaseStatus,
  RestoreStatus,
} from '../../store/actions/billingActions';

export const NOTICE_TONES = {
  alreadyPro: 'success',
  priceUnavailable: 'warning',
  pending: 'info',
  failed: 'danger',
  timedOut: 'warning',
  saveFailed: 'danger',
  nothingToRestore: 'info',
  restoreFailed: 'danger',
} as const;

/** A key of `pro.notices` in the translations. */
export type NoticeKey = keyof typeof NOTICE_TONES;

export const PURCHASE_NOTICES: Record<PurchaseStatus, NoticeKey | null> = {
  purchased: null,
  cancelled: null,
  pending: 'pending',
  failed: 'failed',
  timedOut: 'timedOut',
  saveFailed: 'saveFailed',
};

export const RESTORE_NOTICES: Record<RestoreStatus, NoticeKey | null> = {
  restored: null,
  nothingToRestore: 'nothingToRestore',
  failed: 'restoreFailed',
  timedOut: 'restoreFailed',
  saveFailed: 'saveFailed',
};
