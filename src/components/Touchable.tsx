import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const handlePress = useDoubleTapGuard(label, onPress);
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        props.disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    />
  );
}

/** Joins the visible texts of a control into its label. */
export function joinLabel(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
