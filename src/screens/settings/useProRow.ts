import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../../domain/entitlement';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { selectIsPro } from '../../store/selectors';

/** The `ListRow` props of a paid row. A free user sees the Pro mark, and `onPress` runs after a purchase. */
export function useProRow(feature: ProFeature, onPress: () => void) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return useAppState(selectIsPro)
    ? { onPress }
    : {
        onPress: () => openPaywall(feature, onPress),
        badge: { tone: 'accent', text: t('common.pro') } as const,
      };
}
