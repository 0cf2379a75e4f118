export const companies = {
  listTitle: '登録している会社',
  count_other: '{{count}}社',
  add: '会社を追加',
  deleteLabel: '{{name}}を削除',
  freeLimit: '無料版は1社、Proなら{{limit}}社まで登録できます',
  remaining_other: 'あと{{count}}社登録できます',
  atLimit: '登録できるのは{{limit}}社までです。追加するには1社削除してください',
  readOnly:
    '無料版で編集できるのは、最初に登録した1社だけです。ほかの会社の記録もそのまま残っています。',
  deletion: {
    title: '{{name}}を削除しますか？',
    message:
      'この会社の期限、リマインダー、カレンダーの予定、試算の履歴と、次の記録が削除されます。元には戻せません。',
    doneEvents: '完了した期限',
    memos: 'メモ',
    procedures: '手続き',
    lastCompany: 'ほかに会社がないため、削除すると最初の登録画面に戻ります。',
    confirm: '会社を削除する',
    deleted: '会社を削除しました',
  },
};
