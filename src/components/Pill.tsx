import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';

const TONES = {
  danger: { content: 'danger', fill: 'dangerBackground' },
  warning: { content: 'warning', fill: 'warningBackground' },
  success: { content: 'success', fill: 'successBackground' },
  info: { content: 'primary', fill: 'tint' },
  accent: { content: 'onAccent', fill: 'accent' },
  plain: { content: 'textSecondary', fill: null },
} satisfies Record<string, { content: ColorName; fill: ColorName | null }>;

export type PillTone = keyof typeof TONES;

interface PillProps {
  text: string;
  tone: PillTone;
  isLarge?: boolean;
}

export function Pill({ text, tone, isLarge }: PillProps) {
  const colors = useColors();
  const { content, fill } = TONES[tone];
  return (
    <View
      style={
        fill && [
          styles.pill,
          isLarge && styles.large,
          { backgroundColor: colors[fill] },
        ]
      }
    >
      <AppText
        isCompact
        size={isLarge ? 'row' : 'secondary'}
        color={content}
        isBold
        isCentered
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: 16 },
  large: { paddingHorizontal: 14, paddingVertical: 4 },
});
