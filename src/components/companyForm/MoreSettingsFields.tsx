import { useTranslation } from 'react-i18next';
import { hasPayroll } from '../../domain/company/payroll';
import { MAX_YEARS_AWAY } from '../../domain/dates/dateLimit';
import type { IsoDate } from '../../domain/dates/isoDate';
import { DateField } from '../forms/DateField';
import { ProfileSwitch } from './ProfileSwitch';
import { RegistrationNumberField } from './RegistrationNumberField';
import type { CompanyForm } from './useCompanyForm';

interface OptionalDateProps {
  form: CompanyForm;
  field: 'incorporatedOn' | 'overtimeAgreementStartsOn';
}

function OptionalDate({ form, field }: OptionalDateProps) {
  const { t } = useTranslation();

  function setDate(date: IsoDate | null) {
    form.updateDraft({ [field]: date });
    form.checkField(field);
  }

  return (
    <DateField
      label={t(`company.${field}.label`)}
      help={t(`company.${field}.help`)}
      error={
        form.getError(field) &&
        t(`company.${field}.error`, { years: MAX_YEARS_AWAY })
      }
      value={form.draft[field]}
      onChange={setDate}
      onClear={() => setDate(null)}
    />
  );
}

export function MoreSettingsFields({ form }: { form: CompanyForm }) {
  const { draft } = form;
  return (
    <>
      {!form.isNewCompany && (
        <OptionalDate form={form} field="incorporatedOn" />
      )}
      {hasPayroll(draft) && (
        <>
          <ProfileSwitch form={form} field="hasWithholding" />
          <ProfileSwitch form={form} field="hasResidentTax" />
          <ProfileSwitch form={form} field="hasDepreciableAssets" />
        </>
      )}
      <ProfileSwitch form={form} field="hasFilingExtension" />
      {draft.hasFilingExtension && draft.consumptionStatus === 'taxable' && (
        <ProfileSwitch form={form} field="hasConsumptionFilingExtension" />
      )}
      {draft.hasEmployees && (
        <>
          <ProfileSwitch form={form} field="hasLabourInstalments" />
          <ProfileSwitch form={form} field="hasLabourDirectDebit" />
        </>
      )}
      {(draft.hasEmployees || form.getError('overtimeAgreementStartsOn')) && (
        <OptionalDate form={form} field="overtimeAgreementStartsOn" />
      )}
      <RegistrationNumberField
        value={draft.registrationNumberText}
        error={form.getError('registrationNumberText')}
        onChangeText={registrationNumberText =>
          form.updateDraft({ registrationNumberText })
        }
        onBlur={() => form.checkField('registrationNumberText')}
      />
    </>
  );
}
