import { View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export function Dot({ color, size = 8 }: { color: ColorName; size?: number }) {
  const backgroundColor = useColors()[color];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
      }}
    />
  );
}
