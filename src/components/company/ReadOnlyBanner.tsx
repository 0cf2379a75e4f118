import { useTranslation } from 'react-i18next';
import { GUTTER } from '../../constants/theme';
import { usePaywall } from '../../hooks/usePaywall';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { joinLabel, Touchable } from '../Touchable';
import { useIsCompanyEditable } from './ReadOnlyNotice';

/** `ReadOnlyNotice` in one line, for a screen whose list needs the room. */
export function ReadOnlyBanner({ companyId }: { companyId: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const text = t('common.readOnly.banner');
  return useIsCompanyEditable(companyId) ? null : (
    <Touchable
      label={joinLabel(text, t('common.readOnly.action'))}
      onPress={() => openPaywall('companies')}
      style={styles.banner}
    >
      <Icon name="lock-outline" size={18} color="warning" />
      <Fill>
        <AppText size="secondary" color="warning" isBold isCompact>
          {text}
        </AppText>
      </Fill>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.warningBackground,
  },
}));
