import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../components/Notice';
import { NOTICE_TONES, type NoticeKey } from './billingNotices';

export function BillingNotice({ noticeKey }: { noticeKey: NoticeKey }) {
  const { t } = useTranslation();
  const title = t(`pro.notices.${noticeKey}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Notice
      tone={NOTICE_TONES[noticeKey]}
      title={title}
      message={t(`pro.notices.${noticeKey}.message`)}
    />
  );
}
