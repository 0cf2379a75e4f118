import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  fontFamilies,
  MAX_COMPACT_FONT_SCALE,
  textSizes,
  type ColorName,
} from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof textSizes;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** For text in a fixed bar, a grid or a pill, and for figures that are large already. */
  isCompact?: boolean;
}

export function AppText({
  size = 'body',
  color = 'text',
  isBold,
  isCentered,
  isCompact,
  style,
  ...props
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[
        isBold ? styles.bold : styles.regular,
        sizeStyles[size],
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const sizeStyles = StyleSheet.create(textSizes);

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular, includeFontPadding: false },
  bold: { fontFamily: fontFamilies.bold, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
