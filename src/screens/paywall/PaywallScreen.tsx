import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { usePaywall } from '../../hooks/usePaywall';
import type { RootScreenProps } from '../../navigation/routes';
import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { useCompleteOnUnlock } from './useCompleteOnUnlock';

/** Above this scale a pinned panel could fill a small screen, so it scrolls with the content. */
const MAX_PINNED_FONT_SCALE = 1.3;

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { feature } = route.params;
  const { completePaywall } = usePaywall();
  const isAlreadyPro = useCompleteOnUnlock();
  const isPanelPinned =
    useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;

  const panel = isAlreadyPro ? (
    <>
      <BillingNotice noticeKey="alreadyPro" />
      <Button label={t('pro.continue')} onPress={completePaywall} />
    </>
  ) : (
    <PurchasePanel />
  );

  return (
    <Screen
      background="surface"
      header={
        <TopBar
          title={null}
          actions={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={navigation.goBack}
            />
          }
        />
      }
      footer={isPanelPinned && panel}
    >
      <ScrollContent isEdgeToEdge>
        <PaywallHero feature={feature} />
        <BenefitList feature={feature} />
        {!isPanelPinned && <View style={styles.panel}>{panel}</View>}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { gap: 8, padding: GUTTER } });
