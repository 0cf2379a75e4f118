import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option === value;
        const optionLabel = getOptionLabel(option);
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={isSelected}
            label={optionLabel}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                isCompact
                color={isSelected ? 'onPrimary' : 'text'}
                isBold={isSelected}
                isCentered
              >
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value extends string | number | boolean>({
  help,
  error,
  ...props
}: ChoiceProps<Value> & FieldProps) {
  return (
    <Field label={props.label} help={help} error={error}>
      <SegmentedControl {...props} />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS - 2,
  },
  selected: { backgroundColor: colors.primary },
}));
