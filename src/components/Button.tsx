import { ActivityIndicator, StyleSheet } from 'react-native';
import { GUTTER, RADIUS, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  success: { content: 'onPrimary', fill: 'success' },
  danger: { content: 'onPrimary', fill: 'danger' },
  accent: { content: 'onAccent', fill: 'accent' },
  outline: { content: 'primary', fill: 'surface', outline: 'primary' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, outline }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outline, { borderColor: colors[outline] }],
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText
        size="row"
        color={content}
        isBold={fill !== undefined}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  outline: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
