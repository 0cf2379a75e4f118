export const event = {
  categories: {
    corporate: '法人税等',
    consumption: '消費税',
    withholding: '源泉所得税',
    resident: '住民税',
    social: '社会保険',
    labour: '労働保険',
    annual: '年次',
  },
  kinds: { advisory: '目安', optional: '該当する場合' },
  countdown: {
    remaining: 'あと{{days}}日',
    today: '今日',
    overdue_other: '{{count}}日超過',
    pastTarget: '目安を経過',
    closed: '受付終了',
    backfilled: '登録前',
    done: '完了',
  },
  period: {
    date: '{{date}}',
    month: '{{month}}分',
    monthRange: '{{firstMonth}}〜{{lastMonth}}分',
    payYear: '{{year}}年分',
    year: '{{year}}年度',
  },
  closure: {
    saturday: '土曜日',
    sunday: '日曜日',
    newYear: '年末年始',
    holiday: { sentence: '祝日（{{name}}）', brief: '祝日' },
  },
  shift: {
    sentence: {
      next: '{{date}}は{{reason}}のため、翌開庁日が期限になります',
      previous: '{{date}}は{{reason}}のため、その前の平日を期限にしています',
    },
    brief: {
      next: '{{date}}は{{reason}}のため翌開庁日',
      previous: '{{date}}は{{reason}}のため前倒し',
    },
  },
  checkboxLabel: '完了：{{title}}（{{date}}）',
  markedDone: '完了にしました',
  reopened: '未完了に戻しました',
};
