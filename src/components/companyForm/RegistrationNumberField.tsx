import { useTranslation } from 'react-i18next';
import type { RegistrationNumberError } from '../../domain/invoice/registrationNumber';
import { TextField } from '../forms/TextField';

interface RegistrationNumberFieldProps {
  value: string;
  error: RegistrationNumberError | null;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function RegistrationNumberField({
  error,
  ...props
}: RegistrationNumberFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('company.registrationNumber.label')}
      help={t('company.registrationNumber.help')}
      error={error && t(`company.registrationNumber.errors.${error}`)}
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="done"
    />
  );
}
