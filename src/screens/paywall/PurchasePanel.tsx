import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import type { Translator } from '../../i18n/i18n';
import type { Product } from '../../services/Billing';
import { BillingNotice } from './BillingNotice';
import { useProduct } from './useProduct';
import { useTransaction } from './useTransaction';

function formatPeriod(t: Translator, { unit, count }: Product['period']) {
  return count === 1
    ? t(`pro.singlePeriod.${unit}`)
    : t(`pro.multiplePeriod.${unit}`, { unitCount: count });
}

function TextLink({
  label,
  onPress,
  isDisabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled}>
      <AppText color="primary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The price, the renewal terms, restore, the legal links and the outcome of the last attempt. */
export function PurchasePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform } = useServices();
  const { productState, reloadProduct } = useProduct();
  const { activity, noticeKey, clearNotice, startPurchase, startRestore } =
    useTransaction();
  const visibleNoticeKey =
    noticeKey ??
    (productState.status === 'unavailable' ? 'priceUnavailable' : null);

  function retryProduct() {
    clearNotice();
    reloadProduct();
  }

  function getButtonProps(): ButtonProps {
    if (activity || productState.status === 'loading') {
      const label = t(`pro.${activity ?? 'loadingPrice'}`);
      return { label, isBusy: true, onPress: () => {} };
    }
    if (productState.status === 'unavailable') {
      return { label: t('common.retry'), onPress: retryProduct };
    }
    const { localizedPrice, period } = productState.product;
    return {
      label: t('pro.buy', {
        price: localizedPrice,
        period: formatPeriod(t, period),
      }),
      onPress: startPurchase,
    };
  }

  return (
    <>
      {visibleNoticeKey && <BillingNotice noticeKey={visibleNoticeKey} />}
      <Button variant="accent" {...getButtonProps()} />
      <View>
        <AppText size="secondary" color="textSecondary" isCentered>
          {t('pro.renewal', { storeName: t(`pro.storeNames.${platform}`) })}
        </AppText>
        <Row gap={20} isWrapping style={styles.links}>
          <TextLink
            label={t('pro.restore')}
            isDisabled={activity !== null}
            onPress={startRestore}
          />
          <TextLink
            label={t('pro.terms')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <TextLink
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginBottom: -8 },
});
