import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  HALF_YEAR_SCHEME_NOTE,
  MUNICIPAL_OFFICE,
  RESIDENT_LATE_NOTE,
  TAX_OFFICE,
  WITHHOLDING_LATE_NOTE,
  ZERO_TAX_SLIP_NOTE,
} from './sharedText';

export const payrollTaxRules = {
  withholding_monthly: {
    title: '源泉所得税の納付',
    explanation:
      '給与や税理士などへの報酬から天引きした所得税を、1か月分まとめて納めます。',
    office: TAX_OFFICE,
    timeLimit: '支払月の翌月10日まで',
    counting: '給与や報酬を実際に支払った月の、翌月10日です。',
    notes: [ZERO_TAX_SLIP_NOTE],
    lateNote: WITHHOLDING_LATE_NOTE,
    steps: [
      'その月に支払った給与・賞与と源泉所得税を集計する',
      '税理士などへの報酬から天引きした税額を集計する',
      '納付書（所得税徴収高計算書）を作る',
      'e-Taxや金融機関で納付する（0円なら納付書だけ提出する）',
    ],
  },
  withholding_half_year: {
    title: '源泉所得税の納付（納期の特例）',
    explanation:
      '給与や税理士などへの報酬から天引きした所得税を、半年分まとめて納めます。',
    office: TAX_OFFICE,
    timeLimit: '7月10日・1月20日',
    counting:
      '1〜6月の支払分は7月10日、7〜12月の支払分は翌年1月20日です。途中で特例をやめた場合は、最後の対象月の翌月10日です。',
    notes: [
      HALF_YEAR_SCHEME_NOTE,
      '原稿料やデザイン料などの源泉所得税は特例の対象外です。支払った月の翌月10日までに納めます。',
      ZERO_TAX_SLIP_NOTE,
    ],
    lateNote: WITHHOLDING_LATE_NOTE,
    steps: [
      '対象期間の給与・賞与と源泉所得税を集計する',
      '税理士などへの報酬から天引きした税額を集計する',
      '年末調整の還付額・不足額があれば反映する',
      '納期の特例用の納付書を作る',
      'e-Taxや金融機関で納付する（0円なら納付書だけ提出する）',
    ],
  },
  resident_monthly: {
    title: '住民税（特別徴収）の納付',
    explanation:
      '給与から天引きした住民税を、役員・従業員の住む市区町村ごとに納めます。',
    office: MUNICIPAL_OFFICE,
    timeLimit: '天引きした月の翌月10日まで',
    counting: '給与から天引きした月の、翌月10日です。',
    notes: [
      '税額は毎年6月分から切り替わります。市区町村から届く税額通知書で確認してください。',
    ],
    lateNote: RESIDENT_LATE_NOTE,
    steps: [
      '税額通知書でその月の金額を確かめる',
      '退職や税額変更があれば納入額を直す',
      '市区町村ごとにeLTAXまたは納入書で納付する',
    ],
  },
  resident_half_year: {
    title: '住民税の納付（納期の特例）',
    explanation:
      '給与から天引きした住民税を、市区町村ごとに半年分まとめて納めます。',
    office: MUNICIPAL_OFFICE,
    timeLimit: '12月10日・6月10日',
    counting:
      '6〜11月分は12月10日、12〜5月分は6月10日です。途中で特例をやめた場合は、最後の対象月の翌月10日です。',
    notes: [
      HALF_YEAR_SCHEME_NOTE,
      '承認は市区町村ごとに受けます。源泉所得税の納期の特例とは、対象の月も期限も異なります。',
    ],
    lateNote: RESIDENT_LATE_NOTE,
    steps: [
      '税額通知書で対象期間の金額を合計する',
      '退職や税額変更を反映し、天引きした額と照合する',
      '市区町村ごとにeLTAXまたは納入書で納付する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
