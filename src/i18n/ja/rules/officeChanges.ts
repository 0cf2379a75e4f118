import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EARLIER_READING_NOTE,
  HELLO_WORK_OFFICE,
  LABOUR_STANDARDS_OFFICE,
  OFFICE_CHANGE_LATE_NOTE,
  OFFICE_CHANGE_TAX_NOTE,
  PENSION_OFFICE,
  REGISTRY_CERTIFICATE_STEP,
} from './sharedText';

export const officeChangesRules = {
  social_office_change: {
    title: '社会保険 名称・所在地変更届',
    explanation:
      '会社の名称や所在地が変わったことを、適用事業所名称／所在地変更（訂正）届で届け出ます。',
    office: PENSION_OFFICE,
    timeLimit: '5日以内',
    counting: '変更日の{{date}}を1日目として5日です。',
    notes: [
      '変更がわかる登記事項証明書を添えます。',
      OFFICE_CHANGE_TAX_NOTE,
      EARLIER_READING_NOTE,
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      '変更届を、変更前の所在地を管轄する年金事務所に提出する',
      '都道府県が変わる場合は健康保険の料率を確かめる',
      '税務署と都道府県・市町村にも異動届出書を提出する',
    ],
  },
  labour_office_change: {
    title: '労働保険 名称・所在地等変更届',
    explanation:
      '会社の名称や所在地が変わったことを、労働保険について届け出ます。',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: '10日以内',
    counting: '変更日の{{date}}の翌日から数えて10日です。',
    notes: [
      'ハローワークでの手続きにこの届出の控えを使うため、先に提出します。',
      OFFICE_CHANGE_TAX_NOTE,
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      '労働保険番号を確かめて変更届を作る',
      '変更後の所在地を管轄する労働基準監督署に提出する',
      'ハローワーク用に控えを保管する',
    ],
  },
  employment_office_change: {
    title: '雇用保険 事業所各種変更届',
    explanation:
      '会社の名称や所在地が変わったことを、事業主事業所各種変更届で届け出ます。',
    office: HELLO_WORK_OFFICE,
    timeLimit: '10日以内',
    counting: '変更日の{{date}}の翌日から数えて10日です。',
    notes: [
      '先に労働保険の名称・所在地等変更届を提出し、その控えと登記事項証明書を添えます。',
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      '労働保険の変更届の控えを用意する',
      '変更後の所在地を管轄するハローワークに提出する',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
