import { useTranslation } from 'react-i18next';
import { getPayrollDraftChanges } from '../../domain/company/companyDraft';
import { getPayrollScope, PAYROLL_SCOPES } from '../../domain/company/payroll';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { Disclosure } from '../Disclosure';
import { Field } from '../forms/Field';
import { SegmentedField } from '../forms/SegmentedControl';
import { TextField } from '../forms/TextField';
import { ConsumptionFields } from './ConsumptionFields';
import { MonthGrid } from './MonthGrid';
import { MoreSettingsFields } from './MoreSettingsFields';
import { NewCompanyFields } from './NewCompanyFields';
import { ProfileSwitch } from './ProfileSwitch';
import type { CompanyForm } from './useCompanyForm';

const QUESTIONS_WITHOUT_PAYROLL = [
  'hasWithholding',
  'hasDepreciableAssets',
] as const;

export function CompanyFields({ form }: { form: CompanyForm }) {
  const { t } = useTranslation();
  const { draft, updateDraft, getError } = form;
  const payrollScope = getPayrollScope(draft);
  const nameError = getError('name');
  return (
    <>
      <TextField
        label={t('company.name.label')}
        placeholder={t('company.name.placeholder')}
        error={
          nameError &&
          t(`company.name.errors.${nameError}`, { max: MAX_NAME_LENGTH })
        }
        characterLimit={MAX_NAME_LENGTH}
        value={draft.name}
        onChangeText={name => updateDraft({ name })}
        onBlur={() => form.checkField('name')}
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="done"
      />
      <Field
        label={t('company.yearEndMonth.label')}
        help={t('company.yearEndMonth.help')}
        error={getError('yearEndMonth') && t('company.yearEndMonth.error')}
      >
        <MonthGrid
          label={t('company.yearEndMonth.label')}
          value={draft.yearEndMonth}
          onChange={yearEndMonth => updateDraft({ yearEndMonth })}
        />
      </Field>
      {form.asksIfNewCompany && <NewCompanyFields form={form} />}
      <ConsumptionFields value={draft} onChange={updateDraft} />
      <SegmentedField
        label={t('company.payroll.label')}
        help={t(`company.payroll.help.${payrollScope}`)}
        options={PAYROLL_SCOPES}
        getOptionLabel={scope => t(`company.payroll.options.${scope}`)}
        value={payrollScope}
        onChange={scope => updateDraft(getPayrollDraftChanges(draft, scope))}
      />
      {payrollScope === 'nobody' &&
        QUESTIONS_WITHOUT_PAYROLL.map(field => (
          <SegmentedField
            key={field}
            label={t(`company.questions.${field}.label`)}
            help={t(`company.questions.${field}.help`)}
            error={getError(field) && t('company.errors.answer')}
            options={[true, false]}
            getOptionLabel={answer => t(answer ? 'common.yes' : 'common.no')}
            value={draft[field]}
            onChange={answer => updateDraft({ [field]: answer })}
          />
        ))}
      {draft.hasWithholding && (
        <ProfileSwitch form={form} field="withholdingSpecial" />
      )}
      {draft.hasResidentTax && (
        <ProfileSwitch form={form} field="residentSpecial" />
      )}
      <ProfileSwitch form={form} field="hasCorporateInterim" />
      <Disclosure
        title={t('company.more.label')}
        hint={t('company.more.help')}
        isExpanded={form.isExpanded}
        onChange={form.setIsExpanded}
      />
      {form.isExpanded && <MoreSettingsFields form={form} />}
    </>
  );
}
