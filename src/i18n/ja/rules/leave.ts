import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EXEMPTION_LATE_NOTE,
  EXEMPTION_REQUEST_NOTE,
  HELLO_WORK_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const leaveRules = {
  maternity_exemption_request: {
    title: '産休中の保険料免除の申出',
    explanation:
      '産前産後休業取得者申出書を提出して、産休中の社会保険料の免除を受けます。',
    office: PENSION_OFFICE,
    timeLimit: '休業中の提出が目安',
    counting:
      '{{date}}に始まる産休の終了日、{{endDate}}を目安にしています。休日なら直前の開庁日です。',
    notes: [
      EXEMPTION_REQUEST_NOTE,
      '産休は、出産日以前42日（多胎妊娠は98日）と、出産後56日です。',
    ],
    lateNote: EXEMPTION_LATE_NOTE,
    steps: [
      '出産予定日と休業の期間を確かめる',
      '産前産後休業取得者申出書を提出する',
      '免除される月の保険料の天引きを止める',
      '出産日や終了日が予定と変われば変更（終了）届を提出する',
    ],
  },
  childcare_exemption_request: {
    title: '育休中の保険料免除の申出',
    explanation:
      '育児休業等取得者申出書を提出して、育休中の社会保険料の免除を受けます。',
    office: PENSION_OFFICE,
    timeLimit: '休業中の提出が目安',
    counting:
      '{{date}}に始まる育休の終了日、{{endDate}}を目安にしています。休日なら直前の開庁日です。',
    notes: [
      EXEMPTION_REQUEST_NOTE,
      '月末を含まず同じ月のうちに終わる育休は、14日以上の場合に免除されます。',
      '産休から続けて休む場合も、育休の申出が別に必要です。',
    ],
    lateNote: EXEMPTION_LATE_NOTE,
    steps: [
      '子の生年月日と休業の期間を確かめる',
      '免除の対象になる月を確かめる',
      '育児休業等取得者申出書を提出する',
      '免除される月の保険料の天引きを止める',
      '期間を延ばすときや早く復帰するときは届け出る',
    ],
  },
  childcare_benefit_claim: {
    title: '育児休業給付金の初回申請',
    explanation:
      '育休中の従業員が雇用保険の給付金を受け取れるよう、受給資格の確認と初回の申請をします。',
    office: HELLO_WORK_OFFICE,
    timeLimit: '開始から4か月がたつ月の末日まで',
    counting:
      '育休開始日の{{date}}を1日目として、4か月が終わる日の属する月の末日です。',
    notes: [
      'たとえば7月10日に始まる育休は11月30日、7月1日に始まる育休は10月31日が期限です。',
      '2回目以降の申請と、産後パパ育休（出生時育児休業）の給付金は期限が異なります。ハローワークの案内で確認してください。',
    ],
    lateNote:
      '期限後でも、時効（2年）の前なら申請できることがあります。本人への支給が遅れるため、すぐにハローワークに相談しましょう。',
    steps: [
      '本人の雇用保険の加入期間が要件を満たすか確かめる',
      '母子健康手帳の写しと振込先を受け取る',
      '賃金台帳と出勤簿から休業開始時賃金月額証明書を作る',
      '受給資格確認票・初回の支給申請書と一緒に提出する',
      '通知された次回の申請期限を「手続き」に追加する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
