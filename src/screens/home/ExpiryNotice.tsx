import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useRunAction } from '../../hooks/useRunAction';
import { dismissExpiryNotice } from '../../store/actions/billingActions';

/** Says that reminders have stopped, until the user dismisses it or renews. */
export function ExpiryNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { openPaywall } = usePaywall();
  const isVisible = useAppState(state => state.data.device.hasExpiryNotice);
  const readOnlyCount = useAppState(state => state.data.companies.length - 1);
  const sentences = [t('pro.expiry.message')];
  if (readOnlyCount > 0) {
    sentences.push(t('pro.expiry.readOnly', { count: readOnlyCount }));
  }
  return isVisible ? (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('pro.expiry.title')}
      message={sentences.join('\n')}
      actions={[
        {
          label: t('pro.expiry.renew'),
          onPress: () => openPaywall('reminders'),
        },
        {
          label: t('pro.expiry.dismiss'),
          onPress: () => runAction(dismissExpiryNotice),
        },
      ]}
    />
  ) : null;
}
