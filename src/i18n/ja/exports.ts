export const exportTexts = {
  open: '書き出す',
  title: 'チェックリストを書き出す',
  formatLabel: 'ファイル形式',
  formats: {
    pdf: {
      title: 'PDF',
      hint: '手順とメモ入りのA4書類。印刷や受け渡しに',
      action: 'PDFを書き出す',
      progress: 'PDFを作成しています…',
    },
    csv: {
      title: 'CSV',
      hint: '期限ごとに1行の一覧。Excelなどの表計算に',
      action: 'CSVを書き出す',
      progress: 'CSVを作成しています…',
    },
  },
  privacy: 'ファイルには、メモと入力した氏名が含まれます',
  failed: {
    title: '書き出せませんでした',
    message: '端末の空き容量を確認して、もう一度お試しください。',
  },
  personSuffix: '（{{name}}）',
  columns: {
    title: '件名',
    due: '期限',
    status: '状態',
    memo: 'メモ',
    period: '対象期間',
    category: '区分',
    originalDue: '本来の期限',
    doneOn: '完了日',
  },
  document: {
    title: '期限チェックリスト',
    year: '{{name}}（{{range}}）',
    doneOn: '{{date}} 完了',
    overdue: '期限超過',
    originalDue: '本来の期限 {{date}}',
  },
};
