import { useContext, useImperativeHandle, useRef, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { fontFamilies } from '../../constants/theme';
import { countCharacters } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { FocusedFieldContext } from '../FormScrollView';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

export function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}) {
  const count = countCharacters(text);
  return (
    <AppText
      size="secondary"
      color={count > limit ? 'danger' : 'textSecondary'}
    >
      {`${count}/${limit}`}
    </AppText>
  );
}

// `maxLength` would break Japanese IME composition, so a field shows a counter and validates instead.
interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  value: string;
  characterLimit?: number;
  isLabelHidden?: boolean;
}

export function TextField({
  label,
  help,
  error,
  isLabelHidden,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInputInstance>(null);
  const focusedField = useContext(FocusedFieldContext);
  useImperativeHandle(
    isFocused ? focusedField : null,
    () => inputRef.current as TextInputInstance,
    [],
  );
  return (
    <Field
      label={label}
      help={help}
      error={error}
      isLabelHidden={isLabelHidden}
      trailing={
        characterLimit !== undefined && (
          <CharacterCounter
            text={inputProps.value.trim()}
            limit={characterLimit}
          />
        )
      }
    >
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          { color: colors.text },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    includeFontPadding: false,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
