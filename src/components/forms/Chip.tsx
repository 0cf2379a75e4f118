import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  /** `radio` is one of several; `checkbox` is on or off by itself. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  dotColor?: ColorName;
  onPress: () => void;
}

export function Chip({
  label,
  role,
  isSelected,
  isDisabled,
  dotColor,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && (
          <Dot color={isSelected ? 'onPrimary' : dotColor} size={7} />
        )}
        <AppText color={isSelected ? 'onPrimary' : 'text'} isBold={isSelected}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
