import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { ageThresholdsRules } from './ageThresholds';
import { annualFilingsRules } from './annualFilings';
import { consumptionTaxRules } from './consumptionTax';
import { corporateTaxRules } from './corporateTax';
import { customRules } from './custom';
import { hiringRules } from './hiring';
import { incorporationRules } from './incorporation';
import { injuriesRules } from './injuries';
import { labourInsuranceRules } from './labourInsurance';
import { leaveRules } from './leave';
import { officeChangesRules } from './officeChanges';
import { payChangesRules } from './payChanges';
import { payrollTaxRules } from './payrollTax';
import { separationRules } from './separation';
import { socialInsuranceRules } from './socialInsurance';

export const rules: Record<RuleKey, RuleText> = {
  ...ageThresholdsRules,
  ...annualFilingsRules,
  ...consumptionTaxRules,
  ...corporateTaxRules,
  ...customRules,
  ...hiringRules,
  ...incorporationRules,
  ...injuriesRules,
  ...labourInsuranceRules,
  ...leaveRules,
  ...officeChangesRules,
  ...payChangesRules,
  ...payrollTaxRules,
  ...separationRules,
  ...socialInsuranceRules,
};
