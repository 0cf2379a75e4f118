import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { publisher } from '../../constants/publisher';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { restorePro } from '../../store/actions/billingActions';
import { requestNotificationPermission } from '../../store/actions/reminderActions';
import { selectIsPro } from '../../store/selectors';
import { RESTORE_NOTICES } from '../paywall/billingNotices';

const SUBSCRIPTION_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${publisher.proProductId}&package=${publisher.applicationId}`,
};

function UpgradeRow() {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return (
    <ListRow
      icon="star-four-points-outline"
      title={t('pro.settings.upgrade')}
      subtitle={t('pro.headlines.general.subtitle')}
      onPress={() => openPaywall()}
    />
  );
}

function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { platform, linkOpener } = useServices();
  const storeName = t(`pro.storeNames.${platform}`);

  function openSubscriptionPage() {
    linkOpener.openUrl(SUBSCRIPTION_URLS[platform]).catch(() =>
      showToast({
        tone: 'error',
        message: t('pro.settings.manageFailed', { storeName }),
      }),
    );
  }

  return (
    <ListRow
      icon="credit-card-outline"
      title={t('pro.settings.manage')}
      subtitle={t('pro.settings.manageHint', { storeName })}
      trailing={<Icon name="open-in-new" color="textSecondary" />}
      onPress={openSubscriptionPage}
    />
  );
}

function RestoreRow() {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const { primary } = useColors();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase() {
    setIsRestoring(true);
    const noticeKey = RESTORE_NOTICES[await restorePro(store)];
    setIsRestoring(false);
    if (noticeKey) {
      showToast({
        tone: noticeKey === 'nothingToRestore' ? 'info' : 'error',
        message: [
          t(`pro.notices.${noticeKey}.title`),
          t(`pro.notices.${noticeKey}.message`),
        ].join('\n'),
      });
    } else {
      requestNotificationPermission(store);
      showToast({ tone: 'success', message: t('pro.restored') });
    }
  }

  return (
    <ListRow
      icon="restore"
      title={t(isRestoring ? 'pro.restoring' : 'pro.restore')}
      trailing={
        isRestoring && <ActivityIndicator aria-hidden color={primary} />
      }
      isDisabled={isRestoring}
      onPress={restorePurchase}
    />
  );
}

export function PurchaseRows() {
  const { t } = useTranslation();
  const isPro = useAppState(selectIsPro);
  // After an expiry the store's page is where a failed payment is corrected.
  const hasEverSubscribed = useAppState(
    state => state.data.device.entitlement !== null,
  );
  return (
    <>
      {isPro ? (
        <ListRow
          icon="star-four-points-outline"
          title={t('pro.settings.plan')}
          badge={{ tone: 'success', text: t('pro.settings.active') }}
        />
      ) : (
        <UpgradeRow />
      )}
      {hasEverSubscribed && <ManageSubscriptionRow />}
      <RestoreRow />
    </>
  );
}
