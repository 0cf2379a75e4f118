import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  fontFamilies,
  MAX_COMPACT_FONT_SCALE,
  textSizes,
  type ColorName,
} from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof textSizes;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** For text in a fixed bar or a grid. */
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
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[
        isBold ? styles.bold : styles.regular,
        sizeStyles[size],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const sizeStyles = StyleSheet.create(textSizes);

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular, includeFontPadding: false },
  bold: { fontFamily: fontFamilies.bold, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
