import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';

export const customRules = {
  custom_deadline: {
    title: 'Custom deadline',
    explanation:
      'A deadline that you added yourself, such as fixed-asset tax or a health check.',
    office: 'See your notice',
    timeLimit: 'By the date you chose',
    counting: 'The date that you entered, {{date}}, is used as it is.',
    notes: [
      'This date does not move for a weekend or holiday. Check your notice, or ask its sender, about those days.',
    ],
    lateNote:
      'If it is not done yet, contact whoever is expecting it and ask what to do.',
    steps: [
      'Check the details and the date on your notice',
      'Prepare the documents or the money',
      'Complete it and keep a record',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
