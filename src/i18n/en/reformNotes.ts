import type { ReformNoteKey } from '../../domain/rules/reformNotes';

export const reformNotes: Record<ReformNoteKey, string> = {
  defence_corporate_tax:
    'The defence surtax (防衛特別法人税) starts with fiscal years that begin on or after 1 April 2026. Its return is required even when the tax is zero.',
  small_asset_limit:
    'The immediate write-off for small assets (少額減価償却資産) covers those under ¥400,000, up from ¥300,000, if acquired from 1 April 2026 to 31 March 2029.',
  non_invoice_credit_80:
    'For purchases without a qualified invoice made up to 30 September 2026, you can credit 80% of the tax.',
  non_invoice_credit_70:
    'For purchases without a qualified invoice made from 1 October 2026 to 30 September 2028, you can credit 70% of the tax.',
  non_invoice_credit_50:
    'For purchases without a qualified invoice made from 1 October 2028 to 30 September 2030, you can credit 50% of the tax.',
  non_invoice_credit_30:
    'For purchases without a qualified invoice made from 1 October 2030 to 30 September 2031, you can credit 30% of the tax.',
  twenty_percent_rule_end:
    'The 20% rule (2割特例) ends with the tax period that contains 30 September 2026. The 30% rule that follows is for individuals only, not companies.',
  food_rate_reduction:
    'The rate on food is lowered from 1 April 2027 to 31 March 2029. Check the rate with the National Tax Agency.',
  income_deductions_2025:
    'For 2025, the basic deduction is ¥580,000 (up to ¥950,000, depending on income) and the minimum salary deduction is ¥650,000. There is a new deduction for certain young relatives (特定親族特別控除).',
  income_deductions_2026:
    'For 2026 and 2027, the basic deduction is up to ¥1,040,000, depending on income, and the minimum salary deduction is ¥740,000.',
  withholding_tables_2027:
    'Use the new withholding tables for pay from January 2027. A 1% defence surtax starts and the reconstruction surtax falls to 1.1%, so the total stays 2.1%, paid on the same slip.',
  single_salary_report:
    'Filing the salary report (給与支払報告書) with the municipality now counts as filing the withholding certificate (源泉徴収票) with the tax office.',
  electronic_report_threshold:
    'A type of report must be filed electronically if you filed 30 or more sheets of it two years earlier. The threshold was 100.',
  child_support_levy:
    'From April 2026’s premium, a child support levy (子ども・子育て支援金) of 0.23%, split equally between staff and company, is billed with health insurance.',
  employment_rate_2026:
    'For general businesses, the employment insurance rate is 14.5/1000 for the year being settled (April 2025 to March 2026) and 13.5/1000 for the year being prepaid.',
  employment_rate_2027:
    'For general businesses, the employment insurance rate is 13.5/1000 for the year being settled (April 2026 to March 2027). Check your form for the rate from April 2027.',
  wage_test_end:
    'Part-timers no longer have to earn ¥88,000 a month (106万円の壁) to be covered.',
  company_size_test_36:
    'Part-timers on 20 hours a week are now covered in companies with 36 or more insured staff, down from 51.',
  company_size_test_21:
    'Part-timers on 20 hours a week are now covered in companies with 21 or more insured staff, down from 36.',
  health_card_end:
    'The old health insurance cards are no longer valid. People use their My Number card (マイナ保険証) or an eligibility certificate (資格確認書).',
  pension_cap_2027:
    'From September 2027, the cap on standard monthly remuneration for the pension rises from ¥650,000 to ¥680,000.',
  pension_cap_2028:
    'From September 2028, the cap on standard monthly remuneration for the pension rises from ¥680,000 to ¥710,000.',
  pension_cap_2029:
    'From September 2029, the cap on standard monthly remuneration for the pension rises from ¥710,000 to ¥750,000.',
  employment_hours_threshold:
    'Employment insurance now covers staff who work 10 hours a week or more, down from 20.',
};
