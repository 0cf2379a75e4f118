export const home = {
  nextDeadline_other: '次の期限・{{count}}件',
  noNextDeadline: '次の期限はありません',
  progress: '今期の進捗',
  upcoming: 'これからの期限',
  seeAll: 'すべて見る',
  empty: {
    title: 'すべて完了しています',
    message: '新しい年度の期限は、自動で追加されます',
    action: '年間予定を見る',
  },
  finalReturns: {
    title: '決算申告',
    paymentTitle: '見込納付',
    names: {
      corporate_final: '法人税',
      local_corporate_final: '地方税',
      consumption_final: '消費税',
      corporate_estimated_payment: '法人税等の納付',
      consumption_estimated_payment: '消費税の納付',
    },
  },
  backfilled: {
    cardTitle_other: '登録前に過ぎた期限が{{count}}件あります',
    cardHint: '済んでいるものは、まとめて完了にできます',
    title: '登録前の期限',
    intro:
      'キジツを使い始める前の期限です。済んでいれば完了に、まだなら「未対応」を押すと、期限超過としてホームに表示します。',
    keep: '未対応',
    kept: 'ホームに表示します',
    markAll_other: '{{count}}件すべてを完了にする',
    markedAll_other: '{{count}}件を完了にしました',
    emptyTitle: '確認が終わりました',
    emptyMessage: 'これからの期限は、ホームに表示されます',
    emptyAction: 'ホームに戻る',
  },
  consumptionCheck: {
    cardTitle: '新しい年度が始まりました',
    cardHint: '今期の消費税の設定を確認してください',
    sheetTitle: '{{year}}の消費税',
    message:
      '課税・免税の別と中間申告の回数は、年度ごとに変わることがあります。前期の申告がまだなら、申告のあとで確認してください。',
    confirm: 'この内容で確定する',
    later: 'あとで',
  },
};
