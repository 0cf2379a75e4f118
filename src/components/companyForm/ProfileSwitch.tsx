import { useTranslation } from 'react-i18next';
import type { en } from '../../i18n/en';
import { SwitchField } from '../forms/SwitchField';
import type { CompanyForm } from './useCompanyForm';

interface ProfileSwitchProps {
  form: CompanyForm;
  field: keyof typeof en.company.switches;
}

export function ProfileSwitch({ form, field }: ProfileSwitchProps) {
  const { t } = useTranslation();
  return (
    <SwitchField
      label={t(`company.switches.${field}.label`)}
      help={t(`company.switches.${field}.help`)}
      value={form.draft[field] === true}
      onChange={value => form.updateDraft({ [field]: value })}
    />
  );
}
