import type { ComponentType } from 'react';
import type { LinearGradientProps } from 'react-native-linear-gradient';
import type { GradientProps } from '../NativeViews';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

export function createGradient(
  LinearGradient: ComponentType<LinearGradientProps>,
): ComponentType<GradientProps> {
  return function Gradient({ colors, style }: GradientProps) {
    return (
      <LinearGradient
        colors={colors}
        start={LEFT_EDGE}
        end={RIGHT_EDGE}
        style={style}
      />
    );
  };
}
