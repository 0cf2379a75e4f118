import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { INJURY_LATE_NOTE, LABOUR_STANDARDS_OFFICE } from './sharedText';

export const injuriesRules = {
  injury_report: {
    title: 'Work injury report',
    explanation:
      'This report (労働者死傷病報告) is needed when an injury or illness at work causes a death or four or more days off.',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: 'Without delay',
    counting:
      'The law says “without delay”, so the day of the accident, {{date}}, is shown.',
    notes: [
      'Care and safety come first. Report as soon as you know the facts.',
      'It is separate from a workers’ compensation claim, and is needed even if no claim is made.',
    ],
    lateNote: INJURY_LATE_NOTE,
    steps: [
      'Get them treatment and make the site safe',
      'Record the time, place and cause, with a sketch of the site',
      'Confirm the diagnosis and the expected time off',
      'File the report online',
      'Help with the compensation claim and decide how to prevent a repeat',
    ],
  },
  minor_injury_report: {
    title: 'Minor work injury report',
    explanation:
      'This quarterly report (労働者死傷病報告) is needed when an injury or illness at work causes one to three days off.',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: 'Within a month of the quarter’s end',
    counting:
      'The last day of the month after the calendar quarter that contains {{date}}.',
    notes: [
      'If the absence reaches four days, report it without delay instead of waiting for this date.',
    ],
    lateNote: INJURY_LATE_NOTE,
    steps: [
      'Record the time, place and cause',
      'Confirm that the absence was one to three days',
      'Check for other accidents in the same quarter',
      'File the report online',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
