import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { lightColors } from '../../constants/theme';

/** Continues the native launch screen while the stored data is read. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <AppLogo size={144} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.header,
  },
});
