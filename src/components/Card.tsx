import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

interface CardProps {
  /** `inset` is the pale blue panel. */
  variant?: 'plain' | 'inset';
  /** Draws a line between the children, which then bring their own vertical padding. */
  isDivided?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  isDivided,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, styles[variant], !isDivided && styles.padded, style]}
    >
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles[`${variant}Divider`]} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: 12, borderRadius: RADIUS },
  padded: { gap: 8, paddingVertical: 12 },
  plain: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.tint },
  plainDivider: { height: 1, backgroundColor: colors.border },
  insetDivider: { height: 1, opacity: 0.5, backgroundColor: colors.tintBorder },
}));
