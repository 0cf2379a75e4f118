import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { INJURY_LATE_NOTE, LABOUR_STANDARDS_OFFICE } from './sharedText';

export const injuriesRules = {
  injury_report: {
    title: '労働者死傷病報告',
    explanation:
      '仕事中のけがや病気で従業員が4日以上休んだとき、または亡くなったときの報告です。',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: '遅滞なく',
    counting:
      '法令上の期限は「遅滞なく」のため、災害が起きた{{date}}を表示しています。',
    notes: [
      '救護と安全の確保を優先し、状況がわかりしだい報告してください。',
      '労災保険の給付の請求とは別の手続きです。労災保険を使わない場合も報告します。',
    ],
    lateNote: INJURY_LATE_NOTE,
    steps: [
      '本人の治療と現場の安全を確保する',
      '日時・場所・原因を記録し、現場の略図を作る',
      '傷病名と休業の見込みを確かめる',
      '労働者死傷病報告を電子申請で提出する',
      '労災保険の請求を手伝い、再発防止策を決める',
    ],
  },
  minor_injury_report: {
    title: '労働者死傷病報告（休業4日未満）',
    explanation:
      '仕事中のけがや病気で従業員が1〜3日休んだときに、四半期ごとに行う報告です。',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: '四半期の翌月末日まで',
    counting:
      '災害が起きた{{date}}が属する四半期（1〜3月、4〜6月、7〜9月、10〜12月）の、翌月の末日です。',
    notes: [
      '休業が4日以上になったときは、この期限を待たず遅滞なく報告します。',
    ],
    lateNote: INJURY_LATE_NOTE,
    steps: [
      '日時・場所・原因を記録する',
      '休業が1〜3日だったことを確かめる',
      '同じ四半期にほかの災害がなかったか確かめる',
      '労働者死傷病報告を電子申請で提出する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
