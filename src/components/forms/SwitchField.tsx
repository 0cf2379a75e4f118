import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Fill } from '../Row';
import { Touchable } from '../Touchable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchFieldProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({
  label,
  help,
  value,
  onChange,
}: SwitchFieldProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={help}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill>
        <AppText isBold>{label}</AppText>
        {help !== undefined && (
          <AppText size="secondary" color="textSecondary">
            {help}
          </AppText>
        )}
      </Fill>
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
