import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';

interface TopBarProps {
  /** A string is drawn as the screen's heading. */
  title: ReactNode;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Drawn below the title, on the same navy. */
  children?: ReactNode;
}

export function TopBar({
  title,
  hasBackButton,
  actions,
  children,
}: TopBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Row
        gap={4}
        style={[styles.titleRow, hasBackButton && styles.withBackButton]}
      >
        {hasBackButton && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Fill>
          {typeof title === 'string' ? (
            <AppText
              isCompact
              role="heading"
              size="bar"
              color="onHeader"
              isBold
              numberOfLines={2}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </Fill>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.header },
  titleRow: { minHeight: 48, paddingLeft: GUTTER, paddingRight: 4 },
  withBackButton: { paddingLeft: 4 },
}));
