export const pro = {
  badge: 'キジツ Pro',
  storeNames: { ios: 'App Store', android: 'Google Play' },
  headlines: {
    general: {
      title: 'どの期限も、\n余裕をもって。',
      subtitle: '通知、チェックリスト、5社までの管理',
    },
    companies: {
      title: '2社目の期限も、\nまとめて管理。',
      subtitle: 'Proなら5社まで登録できます',
    },
    reminders: {
      title: '期限が来る前に、\nお知らせします。',
      subtitle: 'Proなら30日前から前日まで通知が届きます',
    },
    checklist: {
      title: 'やることが、\n順番にわかる。',
      subtitle: 'Proなら手順をすべて確認できます',
    },
    export: {
      title: '1年分の記録を、\nそのまま渡せる。',
      subtitle: 'ProならPDFとCSVに書き出せます',
    },
    calendarSync: {
      title: 'いつもの予定表に、\n期限も並べて。',
      subtitle: 'Proなら端末のカレンダーに同期できます',
    },
    widget: {
      title: '次の期限が、\nひと目でわかる。',
      subtitle: 'Proならホーム画面に残り日数を表示できます',
    },
    simulator: {
      title: '税額の試算を、\n何度でも。',
      subtitle: '無料版の試算は年1回です',
    },
    pastYears: {
      title: '前期の記録も、\nすぐに見返せる。',
      subtitle: 'Proなら過去の年度を開けます',
    },
  },
  benefits: {
    companies: { title: '5社まで登録', subtitle: '会社を切り替えて管理' },
    reminders: {
      title: 'リマインダー',
      subtitle: '30・14・7・3日前と前日に通知',
    },
    checklist: {
      title: 'チェックリストと書き出し',
      subtitle: '手順の全文、PDF・CSV',
    },
    calendarSync: {
      title: 'カレンダー同期',
      subtitle: '端末のカレンダーに期限を表示',
    },
    widget: { title: 'ウィジェット', subtitle: 'ホーム画面に残り日数' },
    simulator: { title: '税額試算が無制限', subtitle: '無料版は年1回' },
    pastYears: { title: '過去の年度', subtitle: '完了日とメモを見返せます' },
  },
  singlePeriod: { day: '日', week: '週', month: '月', year: '年' },
  multiplePeriod: {
    day: '{{unitCount}}日',
    week: '{{unitCount}}週間',
    month: '{{unitCount}}か月',
    year: '{{unitCount}}年',
  },
  buy: '{{price}}／{{period}}で始める',
  loadingPrice: '価格を確認しています',
  purchasing: '購入の手続き中です',
  restoring: '購入履歴を確認しています',
  renewal: '自動更新。{{storeName}}の設定からいつでも解約できます',
  restore: '購入を復元',
  terms: '利用規約',
  continue: '続ける',
  unlocked: 'Proが使えるようになりました',
  restored: '購入を復元しました',
  notices: {
    alreadyPro: {
      title: 'Proをご利用中です',
      message: 'すべての機能をお使いいただけます。',
    },
    priceUnavailable: {
      title: '価格を取得できませんでした',
      message: '通信状況を確認して、もう一度お試しください。',
    },
    pending: {
      title: 'お支払いの承認を待っています',
      message:
        '承認されると、自動でProに切り替わります。この画面は閉じてかまいません。',
    },
    failed: {
      title: '購入を完了できませんでした',
      message: '通信状況とお支払い方法を確認して、もう一度お試しください。',
    },
    timedOut: {
      title: 'ストアから応答がありません',
      message:
        'お支払いが済んでいる場合は、確認が取れしだい自動でProに切り替わります。',
    },
    saveFailed: {
      title: '購入を端末に保存できませんでした',
      message:
        '空き容量を確保してから「購入を復元」をお試しください。再度の請求はありません。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message:
        '購入したときと同じアカウントでストアにサインインしているか、ご確認ください。',
    },
    restoreFailed: {
      title: 'ストアに接続できませんでした',
      message: '通信状況を確認して、もう一度お試しください。',
    },
  },
  settings: {
    upgrade: 'Proにアップグレード',
    plan: 'ご利用プラン',
    active: 'Pro 利用中',
    manage: 'サブスクリプションの管理',
    manageHint: '更新日の確認や解約は{{storeName}}で',
    manageFailed:
      'ページを開けませんでした。{{storeName}}アプリのアカウント画面からご確認ください',
  },
  expiry: {
    title: 'Proの契約が終了し、通知を停止しました',
    message:
      'カレンダー同期とウィジェットも停止しています。記録はすべて残っています。',
    readOnly_other: '2社目以降の{{count}}社は閲覧のみになります。',
    renew: 'Proを再開する',
    dismiss: '閉じる',
  },
};
