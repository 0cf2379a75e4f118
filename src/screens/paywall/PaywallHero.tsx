import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { GUTTER } from '../../constants/theme';
import type { ProFeature } from '../../domain/entitlement';
import { createThemedStyles } from '../../hooks/useTheme';

const OVERSCROLL_HEIGHT = 1000;

export function PaywallHero({ feature }: { feature?: ProFeature }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const headline = feature ?? 'general';
  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <View style={styles.badge}>
        <Pill tone="accent" text={t('pro.badge')} />
      </View>
      <AppText role="heading" isCompact size="figure" color="onHeader" isBold>
        {t(`pro.headlines.${headline}.title`)}
      </AppText>
      <AppText color="onHeaderSecondary">
        {t(`pro.headlines.${headline}.subtitle`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: 20,
    backgroundColor: colors.header,
  },
  // Fills the gap under the top bar while iOS bounces the list.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  badge: { alignSelf: 'flex-start', marginBottom: 4 },
}));
