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
    title: '労働保険の年度更新',
    explanation:
      '前年4月〜3月の労災保険・雇用保険の保険料を精算し、今年度分を概算で申告・納付します。',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '6月1日〜7月10日',
    counting: '毎年6月1日から7月10日までに申告します。',
    notes: [
      '申告書は5月下旬に緑色の封筒で届きます。後から請求書は届かないため、申告と一緒に納付します。',
      '口座振替で遅くなるのは納付日だけです。申告の期限は変わりません。',
      LABOUR_ASSOCIATION_NOTE,
    ],
    lateNote:
      '期限後でも申告できます。申告しないままだと国が保険料を決定し、追徴金がかかることがあります。労働局に連絡して、早めに申告・納付しましょう。',
    steps: [
      '緑色の封筒で届いた申告書を確かめる',
      '前年4月〜3月の賃金を、労災保険と雇用保険の対象者別に集計する',
      '確定保険料と今年度の概算保険料を計算する',
      '概算保険料が40万円以上（一方の保険だけなら20万円以上）なら分割するか決める',
      '申告書を提出し、保険料を納付する（口座振替なら提出だけ行う）',
    ],
  },
  labour_direct_debit: {
    title: '労働保険料の口座振替',
    explanation:
      '年度更新で申告した保険料の全期分または第1期分が、口座から引き落とされます。',
    office: '登録した金融機関の口座',
    timeLimit: '9月6日',
    counting: '口座振替の全期分・第1期分の振替日は、毎年9月6日です。',
    notes: [
      '口座振替でも、年度更新の申告は7月10日までに必要です。',
      LABOUR_ASSOCIATION_NOTE,
    ],
    lateNote:
      '引き落としができなかった場合は、納付書で納めます。延滞金がかかることもあるため、早めに労働局に連絡しましょう。',
    steps: [
      '年度更新の申告書の控えで金額を確かめる',
      '前日までに口座の残高を用意する',
      '引き落とされたことを確かめて記帳する',
    ],
  },
  labour_instalment_2: {
    title: '労働保険料の納付（第2期）',
    explanation: '分割（延納）にした概算保険料の、2回目を納めます。',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '10月31日（口座振替は11月14日）',
    counting:
      '第2期の納期限は10月31日です。口座振替の場合は11月14日に引き落とされます。',
    notes: [INSTALMENT_CONDITION_NOTE, LABOUR_ASSOCIATION_NOTE],
    lateNote: LABOUR_PAYMENT_LATE_NOTE,
    steps: [
      '申告書の控えで第2期の金額を確かめる',
      '納付書を用意する（口座振替なら残高を確かめる）',
      '納付して記帳する',
    ],
  },
  labour_instalment_3: {
    title: '労働保険料の納付（第3期）',
    explanation: '分割（延納）にした概算保険料の、最後の回を納めます。',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: '1月31日（口座振替は2月14日）',
    counting:
      '第3期の納期限は翌年1月31日です。口座振替の場合は2月14日に引き落とされます。',
    notes: [INSTALMENT_CONDITION_NOTE, LABOUR_ASSOCIATION_NOTE],
    lateNote: LABOUR_PAYMENT_LATE_NOTE,
    steps: [
      '申告書の控えで第3期の金額を確かめる',
      '納付書を用意する（口座振替なら残高を確かめる）',
      '納付して記帳する',
    ],
  },
  overtime_agreement: {
    title: '36協定の届出',
    explanation:
      '時間外労働や休日労働をしてもらうために、労使協定を結んで届け出ます。',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: '新しい期間が始まる前日まで',
    counting:
      '協定の起算日の前日です。届出のない日ができないよう、休日なら直前の開庁日にしています。',
    notes: [
      '36協定は届け出た日から有効になり、さかのぼることはできません。',
      '自動更新の条項があっても、毎回あらためて届け出ます。',
    ],
    lateNote:
      '届け出るまでの間は、法定時間外労働や休日労働をさせることができません。すぐに届け出て、それまでは残業を控えましょう。',
    steps: [
      '残業の実績をもとに、対象の業務と上限時間を決める',
      '労働者の過半数代表者を選出してもらう',
      '協定を結び、協定届を作る',
      '事業場ごとに労働基準監督署へ届け出る',
      '協定の内容を従業員に周知する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
