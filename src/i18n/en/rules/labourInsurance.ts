import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  INSTALMENT_CONDITION_NOTE,
  LABOUR_ASSOCIATION_NOTE,
  LABOUR_PAYMENT_LATE_NOTE,
  LABOUR_PAYMENT_OFFICE,
  LABOUR_STANDARDS_OFFICE,
} from './sharedText';

export const labourInsuranceRules = {
  labour_annual_declaration: {
    title: 'Labour insurance annual renewal',
    explanation:
      'The annual renewal (年度更新) settles workers’ compensation and employment insurance for last April to March, and prepays this year’s.',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '1 June to 10 July',
    counting: 'It is filed between 1 June and 10 July each year.',
    notes: [
      'The form arrives in late May in a green envelope. No bill follows, so pay when you file.',
      'Direct debit moves only the payment. The filing date stays the same.',
      LABOUR_ASSOCIATION_NOTE,
    ],
    lateNote:
      'You can still file. Otherwise the government may set the premium and add a surcharge. Contact the labour bureau, then file and pay soon.',
    steps: [
      'Check the form in the green envelope',
      'Total last April to March’s wages for each of the two insurances',
      'Calculate last year’s final premium and this year’s estimate',
      'Decide on instalments if the estimate reaches ¥400,000 (¥200,000 with one insurance)',
      'File and pay, or only file if you use direct debit',
    ],
  },
  labour_direct_debit: {
    title: 'Labour insurance direct debit',
    explanation:
      'The premium from your annual renewal, or its first instalment, is taken by direct debit (口座振替).',
    office: 'Your registered bank account',
    timeLimit: '6 September',
    counting:
      'The full premium or first instalment is debited on 6 September each year.',
    notes: [
      'The annual renewal itself is still due by 10 July.',
      LABOUR_ASSOCIATION_NOTE,
    ],
    lateNote:
      'If the debit failed, you pay with a payment slip instead. Interest may be charged, so contact the labour bureau soon.',
    steps: [
      'Find the amount on your copy of the annual renewal',
      'Have the money in the account by the day before',
      'Check that it was debited and record it',
    ],
  },
  labour_instalment_2: {
    title: 'Labour insurance, 2nd instalment',
    explanation:
      'You pay the second instalment (延納 第2期) of this year’s estimated labour insurance premium.',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '31 October (direct debit: 14 November)',
    counting:
      'The second instalment is due on 31 October, or taken on 14 November by direct debit.',
    notes: [INSTALMENT_CONDITION_NOTE, LABOUR_ASSOCIATION_NOTE],
    lateNote: LABOUR_PAYMENT_LATE_NOTE,
    steps: [
      'Find the second instalment on your copy of the declaration',
      'Find the payment slip, or check the balance if you use direct debit',
      'Pay it and record it',
    ],
  },
  labour_instalment_3: {
    title: 'Labour insurance, 3rd instalment',
    explanation:
      'You pay the last instalment (延納 第3期) of this year’s estimated labour insurance premium.',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '31 January (direct debit: 14 February)',
    counting:
      'The third instalment is due on the following 31 January, or taken on 14 February by direct debit.',
    notes: [INSTALMENT_CONDITION_NOTE, LABOUR_ASSOCIATION_NOTE],
    lateNote: LABOUR_PAYMENT_LATE_NOTE,
    steps: [
      'Find the third instalment on your copy of the declaration',
      'Find the payment slip, or check the balance if you use direct debit',
      'Pay it and record it',
    ],
  },
  overtime_agreement: {
    title: 'Overtime agreement filing',
    explanation:
      'Staff may work overtime or on rest days only under a filed Article 36 agreement (36協定届).',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: 'Before the new term starts',
    counting:
      'The day before the agreement’s term starts. If the office is closed, the business day before, so that no day is left uncovered.',
    notes: [
      'The agreement works only from the day it is filed. It cannot be backdated.',
      'File again each time, even if it has an automatic renewal clause.',
    ],
    lateNote:
      'Until it is filed, you cannot ask for work beyond statutory hours or on rest days. File it now, and avoid overtime in the meantime.',
    steps: [
      'Review actual overtime and set the work covered and its limits',
      'Have the staff choose a majority representative',
      'Conclude the agreement and fill in the form',
      'File it for each workplace',
      'Make the agreement known to all staff',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
