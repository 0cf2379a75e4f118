import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  BIRTHDAY_NOTE,
  EARLIER_READING_NOTE,
  NO_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const ageThresholdsRules = {
  care_premium_start: {
    title: '介護保険料の控除開始（40歳）',
    explanation: '40歳に達した月の分から、健康保険料に介護保険料が加わります。',
    office: NO_OFFICE,
    timeLimit: '40歳の誕生日の前日',
    counting:
      '誕生日の{{date}}の前日に40歳に達します。その日が属する月の分から保険料がかかります。',
    notes: [BIRTHDAY_NOTE],
    lateNote:
      '届出はなく、保険料は自動で請求に加わります。天引きを始め忘れていた場合は、本人に説明して差額を精算しましょう。',
    steps: [
      '誕生日の前日が属する月を確かめる',
      'その月の分を天引きする給与から介護保険料を加える',
      '手取りが変わることを本人に知らせる',
    ],
  },
  care_premium_end: {
    title: '介護保険料の控除終了（65歳）',
    explanation:
      '65歳に達した月の分から、介護保険料を給与から天引きしなくなります。',
    office: NO_OFFICE,
    timeLimit: '65歳の誕生日の前日',
    counting:
      '誕生日の{{date}}の前日に65歳に達します。その日が属する月の分から天引きをやめます。',
    notes: [
      BIRTHDAY_NOTE,
      '65歳からの介護保険料は、本人が住む市区町村に納めます。',
    ],
    lateNote:
      '届出はなく、保険料は自動で請求から外れます。天引きを続けていた場合は、その分を本人に返しましょう。',
    steps: [
      '誕生日の前日が属する月を確かめる',
      'その月の分を天引きする給与から介護保険料を外す',
      '今後は市区町村に納めることを本人に知らせる',
    ],
  },
  age_70_report: {
    title: '厚生年金 70歳到達届',
    explanation:
      '70歳で厚生年金の加入が終わった後も働き続ける人について、報酬の額を届け出ます。',
    office: PENSION_OFFICE,
    timeLimit: '5日以内',
    counting: '誕生日の{{date}}の前日（70歳に達する日）を1日目として5日です。',
    notes: [
      '提出が必要なのは、70歳時点の報酬による標準報酬月額がそれまでと異なる場合だけです。',
      '厚生年金の保険料は、70歳に達した月の分からかかりません。健康保険は続きます。',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      '標準報酬月額が変わらなければ、提出は不要です。変わる場合は本人の年金額に影響することがあるため、今からでも提出しましょう。',
    steps: [
      '現在の報酬から標準報酬月額にあたる額を求める',
      'それまでの額と異なる場合だけ70歳到達届を提出する',
      '70歳に達した月の分から厚生年金保険料の天引きを止める',
    ],
  },
  age_75_report: {
    title: '健康保険 資格喪失届（75歳）',
    explanation:
      '75歳で後期高齢者医療制度に移る人を、会社の健康保険から外す届出です。',
    office: PENSION_OFFICE,
    timeLimit: '5日以内',
    counting: '75歳の誕生日の{{date}}を1日目として5日です。',
    notes: [
      '健康保険の資格は、前日ではなく75歳の誕生日の当日に失います。',
      '扶養されている家族も同じ日に資格を失うため、国民健康保険などへの加入が必要です。',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      '期限後でも提出できます。扶養されていた家族の保険の切り替えが遅れないよう、早めに提出しましょう。',
    steps: [
      '本人と家族の資格確認書・高齢受給者証があれば回収する',
      '誕生日を喪失日として資格喪失届を提出する',
      '誕生月の分から健康保険料の天引きを止める',
      '扶養されていた家族に次の保険への加入を案内する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
