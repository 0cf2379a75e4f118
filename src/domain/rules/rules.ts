import type { DeadlineRule } from './deadlineRule';
import type { RuleKey } from './ruleKeys';
import { consumptionRules } from './tables/consumptionRules';
import { corporateRules } from './tables/corporateRules';
import { firstYearRules } from './tables/firstYearRules';
import { hireRules } from './tables/hireRules';
import { labourInsuranceRules } from './tables/labourInsuranceRules';
import { payrollTaxRules } from './tables/payrollTaxRules';
import { personnelRules } from './tables/personnelRules';
import { separationRules } from './tables/separationRules';
import { socialInsuranceRules } from './tables/socialInsuranceRules';
import { workplaceRules } from './tables/workplaceRules';

/** The month of the law that the rules reflect. */
export const LAW_MONTH = '2026-12';

/** Change it with any rule: the next launch then recomputes the dates of open events. */
export const RULES_VERSION = `${LAW_MONTH}.1`;

export const RULES: Record<RuleKey, DeadlineRule> = {
  ...corporateRules,
  ...consumptionRules,
  ...payrollTaxRules,
  ...socialInsuranceRules,
  ...labourInsuranceRules,
  ...firstYearRules,
  ...hireRules,
  ...separationRules,
  ...personnelRules,
  ...workplaceRules,
};
