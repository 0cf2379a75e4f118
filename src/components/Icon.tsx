import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
