import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useToast } from '../../hooks/useToast';
import { selectIsPro } from '../../store/selectors';

/**
 * Completes the Paywall when Pro starts while it is open, whether by a purchase, a restore or a
 * late approval. Returns whether the user had Pro before it opened.
 */
export function useCompleteOnUnlock(): boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  const { completePaywall } = usePaywall();
  const isPro = useAppState(selectIsPro);
  const isFocused = useIsFocused();
  const [isAlreadyPro, setIsAlreadyPro] = useState(isPro);
  if (isAlreadyPro && !isPro) {
    setIsAlreadyPro(false);
  }

  // Without focus a legal page is on top, and completing would close that page instead.
  const shouldComplete = isPro && !isAlreadyPro && isFocused;
  useEffect(() => {
    if (shouldComplete) {
      showToast({ tone: 'success', message: t('pro.unlocked') });
      completePaywall();
    }
  }, [shouldComplete, showToast, completePaywall, t]);

  return isAlreadyPro;
}
