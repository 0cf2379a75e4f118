import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/forms/Field';
import { useInputStyles } from '../../components/forms/inputStyles';
import { Row } from '../../components/Row';
import { fontFamilies, textSizes } from '../../constants/theme';
import { parseYenAmount } from '../../domain/simulator/parseYenAmount';
import type { AmountField } from '../../domain/simulator/simulationDraft';
import { useColors } from '../../hooks/useTheme';
import { getLanguage } from '../../i18n/i18n';
import { formatAmount, formatJapaneseYen } from '../../i18n/yenText';

// Both have a comma key, which the number pad lacks.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface AmountInputProps {
  ref: Ref<TextInputInstance>;
  field: AmountField;
  value: string;
  /** After a submit, an empty field is an error too. */
  isSubmitted: boolean;
  onChange: (value: string) => void;
}

/** A yen amount, echoed in 万円 and 億円 so that a missing zero is seen. */
export function AmountInput({
  ref,
  field,
  value,
  isSubmitted,
  onChange,
}: AmountInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`simulator.amounts.${field}.label`);
  const { amount, error } = parseYenAmount(value);
  const isErrorShown =
    error !== null && (isSubmitted || (!isFocused && error !== 'empty'));
  return (
    <Field
      label={label}
      help={t(`simulator.amounts.${field}.help`)}
      error={isErrorShown ? t(`simulator.amountErrors.${error}`) : null}
      trailing={
        amount !== null && (
          <AppText
            aria-live="polite"
            color="primary"
            isBold
            style={styles.echo}
          >
            {formatAmount(t, amount)}
          </AppText>
        )
      }
    >
      <Row
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          isErrorShown && inputStyles.invalid,
        ]}
      >
        <AppText aria-hidden size="bar" color="textSecondary">
          ¥
        </AppText>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="done"
          autoCorrect={false}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
      </Row>
      {amount !== null && amount > 0 && getLanguage(t) === 'en' && (
        <AppText size="secondary" color="primary" style={styles.units}>
          {formatJapaneseYen(amount)}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  echo: { maxWidth: '62%', textAlign: 'right' },
  units: { textAlign: 'right' },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.bar.fontSize,
    includeFontPadding: false,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
