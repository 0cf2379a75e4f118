import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import type { Handoff } from './useHandoff';

/** The next steps that each state offers. */
export function HandoffButtons({ handoff }: { handoff: Handoff }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const appButtonProps = {
    label: t('invoice.openApp'),
    icon: 'open-in-new',
    isBusy: handoff.openingTarget === 'app',
    onPress: handoff.openApp,
  } as const;
  const storeButtonProps = {
    label: t('invoice.openStore', {
      storeName: t(`invoice.storeName.${platform}`),
    }),
    icon: 'tray-arrow-down',
    isBusy: handoff.openingTarget === 'store',
    onPress: handoff.openStore,
  } as const;

  switch (handoff.state) {
    case 'checking':
      return (
        <Button {...appButtonProps} label={t('invoice.checking')} isBusy />
      );
    case 'installed':
      return <Button {...appButtonProps} />;
    case 'newlyInstalled':
      return <Button {...appButtonProps} label={t('invoice.continue')} />;
    case 'notInstalled':
      return <Button {...storeButtonProps} />;
    case 'offline':
      return (
        <Button
          label={t('invoice.checkAgain')}
          icon="refresh"
          onPress={handoff.restartCheck}
        />
      );
    case 'unknown':
      return (
        <View style={styles.buttons}>
          <Button {...appButtonProps} />
          <Button {...storeButtonProps} variant="outline" />
        </View>
      );
    case 'openFailed':
      return (
        <View style={styles.buttons}>
          <Button
            {...appButtonProps}
            label={t('common.retry')}
            icon="refresh"
          />
          <Button {...storeButtonProps} variant="outline" />
        </View>
      );
  }
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
