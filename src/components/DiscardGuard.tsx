import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Set it after a successful save: the screen then closes without a question. */
  isFinished?: boolean;
}

/** Asks before the screen closes with unsaved input, by button, gesture or Android back. */
export function DiscardGuard({
  hasUnsavedInput,
  isFinished,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return blockedAction ? (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  ) : null;
}
