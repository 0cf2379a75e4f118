import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';

export const customRules = {
  custom_deadline: {
    title: '独自の期限',
    explanation: '固定資産税の納付や健康診断など、ご自身で追加した期限です。',
    office: '通知書などで確認',
    timeLimit: '指定した日まで',
    counting: '入力した{{date}}をそのまま期限にしています。',
    notes: [
      'この期限は休日でも動きません。休日の扱いは、通知書や提出先で確認してください。',
    ],
    lateNote:
      'まだ済んでいなければ、提出先や支払先に連絡して対応を確認しましょう。',
    steps: [
      '通知書などで内容と期限を確かめる',
      '必要な書類や資金を用意する',
      '手続きを済ませて控えを保管する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
