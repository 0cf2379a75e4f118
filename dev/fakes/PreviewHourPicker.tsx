import {
  Pressable,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from 'react-native';
import { Sheet } from '../../src/components/Sheet';
import {
  darkColors,
  fontFamilies,
  lightColors,
  MIN_TARGET_SIZE,
  RADIUS,
  textSizes,
} from '../../src/constants/theme';
import { useServices } from '../../src/hooks/useServices';
import type { HourPickerProps } from '../../src/services/NativeViews';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function HourGrid({
  hour: selectedHour,
  accessibilityLabel,
  onChangeHour,
}: HourPickerProps) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {HOURS.map(hour => {
        const isSelected = hour === selectedHour;
        const backgroundColor = isSelected ? colors.primary : colors.tint;
        const color = isSelected ? colors.onPrimary : colors.text;
        return (
          <Pressable
            key={hour}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChangeHour(hour)}
            style={({ pressed }) => [
              styles.option,
              { backgroundColor },
              pressed && styles.pressedOption,
            ]}
          >
            <Text
              style={[
                styles.label,
                { color },
                isSelected && styles.selectedLabel,
              ]}
            >
              {`${hour}:00`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** As on a phone, the picker is inline on iOS and a dialog that opens on mount on Android. */
export function PreviewHourPicker(props: HourPickerProps) {
  if (useServices().platform === 'ios') {
    return <HourGrid {...props} />;
  }
  return (
    <Sheet title={props.accessibilityLabel} onClose={props.onDismiss}>
      <HourGrid
        {...props}
        onChangeHour={hour => {
          props.onChangeHour(hour);
          props.onDismiss();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    // Four options fill a row.
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedOption: { opacity: 0.7 },
  label: { ...textSizes.row, fontFamily: fontFamilies.regular },
  selectedLabel: { fontFamily: fontFamilies.bold },
});
