import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { TAX_OFFICE } from './sharedText';

export const annualFilingsRules = {
  year_end_adjustment: {
    title: 'Year-end adjustment',
    explanation:
      'The year-end adjustment (年末調整) recalculates each person’s income tax for the year and settles the difference from what was withheld.',
    office: 'Done in your payroll',
    timeLimit: 'With the year’s last pay',
    counting:
      'It is done with the year’s last pay. To keep it within the year, the last business day before 31 December is shown.',
    notes: [
      'If your last pay day is earlier than this, finish in time for that payroll.',
      'Even a sole paid director needs the adjustment and a withholding certificate (源泉徴収票).',
    ],
    lateNote:
      'Settle it soon, in time for January’s certificates and salary reports. Anyone whose deductions were missed can claim them in their own tax return.',
    steps: [
      'Collect each person’s dependant, basic and insurance deduction forms',
      'Collect deduction certificates, and new joiners’ certificates from earlier jobs',
      'Calculate each person’s pay and tax for the year',
      'Settle the difference in payroll and show it on the withholding slip',
      'Give each person their withholding certificate',
    ],
  },
  statutory_reports: {
    title: 'Statutory payment reports',
    explanation:
      'The statutory reports (法定調書) and their summary tell the tax office what you paid last year in salaries, fees and rent.',
    office: TAX_OFFICE,
    timeLimit: 'By 31 January',
    counting: '31 January after the year in which you made the payments.',
    notes: [
      'Directors’ pay, professional fees or rent can make these due even if you have no employees.',
      'Each type of report has its own threshold. Check them in the National Tax Agency’s guide.',
    ],
    lateNote:
      'You can still file. The tax office may ask about missing reports, so send them soon.',
    steps: [
      'Total the year’s salaries and retirement payments',
      'Total the year’s fees and rent for each payee',
      'Prepare the certificates and payment reports (支払調書) that meet the thresholds',
      'File them with the summary sheet (法定調書合計表)',
    ],
  },
  salary_payment_report: {
    title: 'Salary reports to municipalities',
    explanation:
      'The salary report (給与支払報告書) tells each person’s municipality what you paid them last year, so that it can set their resident tax.',
    office: 'Each person’s municipality',
    timeLimit: 'By 31 January',
    counting: '31 January after the year in which you paid the salaries.',
    notes: [
      'It is needed even for a sole paid director, and normally for part-timers and people who left during the year.',
    ],
    lateNote:
      'You can still file. Resident tax from June is worked out from it, so send it soon.',
    steps: [
      'Confirm where each person lived on 1 January, or on the day they left',
      'Prepare each person’s statement from the year-end adjustment',
      'Prepare a cover sheet (総括表) for each municipality',
      'File through eLTAX or on paper',
    ],
  },
  depreciable_asset_return: {
    title: 'Depreciable asset return',
    explanation:
      'The asset return (償却資産申告書) lists the machinery, equipment and fittings that you own on 1 January, for fixed-asset tax.',
    office: 'Municipality (Tokyo wards: metropolitan tax office)',
    timeLimit: 'By 31 January',
    counting:
      '31 January, for assets owned on 1 January, whatever your year-end.',
    notes: [
      'The return is normally needed even if the assets are too small to be taxed.',
      'Land, buildings, vehicles that bear vehicle tax, and software are left out.',
    ],
    lateNote:
      'You can still file. Unreported assets can be taxed for earlier years too, so send it soon.',
    steps: [
      'Check the asset register for what you owned on 1 January',
      'List last year’s additions and disposals',
      'Prepare the return and its asset list (種類別明細書)',
      'File with each municipality where assets are kept',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
