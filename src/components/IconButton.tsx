import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The default suits the top bar. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onHeader',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
