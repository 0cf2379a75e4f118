import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} />
      </View>
      <AppText role="heading" size="bar" isBold isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 24,
  },
  circle: {
    width: 88,
    height: 88,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
    backgroundColor: colors.tint,
  },
  actions: { maxWidth: '100%', gap: 8, marginTop: 12 },
}));
