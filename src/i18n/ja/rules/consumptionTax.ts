import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  ESTIMATED_PAYMENT_LATE_NOTE,
  INTERIM_LATE_NOTE,
  NATIONAL_RETURN_LATE_NOTE,
  TAX_OFFICE,
} from './sharedText';

export const consumptionTaxRules = {
  consumption_final: {
    title: '消費税の確定申告',
    explanation:
      '売上にかかる消費税から仕入れや経費の消費税を差し引き、申告・納付します。',
    office: TAX_OFFICE,
    timeLimit: '決算日から2か月（延長時は3か月）',
    counting:
      '決算日の翌日から2か月です。消費税の申告期限の延長を届け出ている場合は3か月です。',
    notes: [
      '赤字の年でも納付額が出ることがあります。納税資金を早めに確保しておきましょう。',
      '法人税の申告期限を延長しただけでは、消費税の期限は延びません。別に届出が必要です。',
    ],
    lateNote: NATIONAL_RETURN_LATE_NOTE,
    steps: [
      '売上と仕入れを税率・課税区分ごとに集計する',
      '受け取ったインボイスの保存と登録番号を確かめる',
      '原則課税・簡易課税など、今期の計算方法を確かめる',
      '申告書と付表を作って提出する',
      '中間納付・見込納付を差し引いた税額を納付する',
    ],
  },
  consumption_estimated_payment: {
    title: '消費税の見込納付',
    explanation:
      '消費税の申告期限を延長している会社が、利子税を避けるために見込みの税額を先に納めます。',
    office: TAX_OFFICE,
    timeLimit: '決算日から2か月',
    counting: '決算日の翌日から2か月です。延長する前の申告期限と同じ日です。',
    notes: ['申告期限を延長しても、この日の翌日から利子税がかかります。'],
    lateNote: ESTIMATED_PAYMENT_LATE_NOTE,
    steps: [
      '期末までの売上と仕入れから消費税を試算する',
      '中間納付した額を差し引く',
      '地方消費税と合わせて納付する',
      '確定申告で精算できるよう納付額を控える',
    ],
  },
  consumption_interim: {
    title: '消費税の中間申告',
    explanation:
      '前期の消費税（国税分）が48万円を超えた会社が、今期分の一部を前払いします。',
    office: TAX_OFFICE,
    timeLimit: '原則、対象期間の終了から2か月',
    counting:
      '対象期間の末日の翌日から2か月です。年11回の場合、1か月目の分は2か月目の分と同じ期限です。消費税の申告期限を延長していれば、1・2か月目の分が3か月目の分と同じ期限になります。',
    notes: [
      '回数は前期の消費税（国税分）で決まります。48万円超は年1回、400万円超は年3回、4,800万円超は年11回です。',
      '申告書を出さなくても、前期の実績で申告したものとみなされます。納付は必要です。',
    ],
    lateNote: INTERIM_LATE_NOTE,
    steps: [
      '前期の申告書で国税分の年税額と今期の回数を確かめる',
      '税務署の案内やe-Taxの通知で今回の税額を確かめる',
      '売上が下がっていれば仮決算による申告を検討する',
      '地方消費税と合わせて納付する',
    ],
  },
  consumption_election: {
    title: '消費税の選択届出（翌期分）',
    explanation:
      '翌期から簡易課税を選ぶ・やめる、または課税事業者の選択をやめる場合の届出期限です。',
    office: TAX_OFFICE,
    timeLimit: '決算日まで（休日でも延びません）',
    counting:
      '翌期が始まる日の前日、つまり決算日です。土日や祝日でも翌開庁日には延びません。',
    notes: [
      'この期限は休日でも延びません。決算日が日曜日のとき、月曜日に提出すると適用が1年遅れます。',
      '翌期からインボイスの登録を取り消す届出は、これより早い{{invoiceCancellationDate}}（翌期の初日の15日前）が期限です。',
      '2割特例を使った期の翌期は、この日より後でも簡易課税を選べる特例があります。期限は税務署にご確認ください。',
    ],
    lateNote:
      '変更しないなら影響はありません。この日を過ぎて提出した届出は、原則として翌々期からの適用になります。急ぐ事情があれば、早めに税理士にご相談ください。',
    steps: [
      '翌期の売上と設備投資の予定を見積もる',
      '簡易課税や免税の要件を満たすか、前期の課税売上高で確かめる',
      '原則課税と簡易課税の税額を比べる',
      'インボイスの登録を続けるか決める',
      '変更する場合は届出書を提出し、提出日の記録を残す',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
