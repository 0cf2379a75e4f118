export const invoice = {
  appName: '請求書アプリ',
  installed: 'インストール済み',
  notInstalled: '未インストール',
  create: '請求書を作成',
  title: '請求書アプリで作成',
  subtitle: '姉妹アプリを開きます。終わったらここに戻れます。',
  missingSubtitle: '姉妹アプリがまだインストールされていません。',
  passCompany: '会社情報を引き継ぐ',
  severalCompanies: '引き継ぐのは1社です。会社名をタップして選べます',
  changeCompany: '会社を変更',
  chooseCompany: '請求書を発行する会社',
  fields: {
    companyName: '会社名',
    registrationNumber: '登録番号',
  },
  enterNumber: '入力する',
  noNumber: '未入力',
  exempt:
    '免税事業者は適格請求書（インボイス）を発行できないため、登録番号は引き継ぎません。',
  privacy: '渡すのはこの項目だけ。端末の外には送りません',
  nothingPassed: '会社の情報は何も渡さずに開きます。',
  storePrivacy: '会社の情報をストアに送ることはありません',
  features: {
    invoices: {
      title: 'スマホで請求書を作成',
      detail: '期限の管理はキジツ、請求書は姉妹アプリで',
    },
    prefill: {
      title: '会社情報の入力は不要',
      detail: '会社名・消費税の区分・登録番号を引き継げます',
    },
    return: {
      title: '終わったらキジツへ',
      detail: '開いていた画面にそのまま戻れます',
    },
  },
  storeName: { ios: 'App Store', android: 'Google Play' },
  checking: 'アプリを確認しています',
  checkAgain: 'もう一度確認する',
  openApp: '請求書アプリを開く',
  continue: '続けて請求書アプリを開く',
  openStore: '{{storeName}}で見る',
  notices: {
    offline: {
      title: 'オフラインです',
      message: 'インストールするには、インターネットに接続してください。',
    },
    unknown: {
      title: 'アプリを確認できませんでした',
      message: 'インストール済みなら、このまま開けます。',
    },
    openFailed: {
      title: '請求書アプリを開けませんでした',
      message:
        'もう一度試すか、{{storeName}}でアップデートを確認してください。',
    },
    storeFailed: {
      title: 'ストアを開けませんでした',
      message:
        'もう一度試すか、{{storeName}}で「{{appName}}」を検索してください。',
    },
    newlyInstalled: {
      title: 'インストールできました',
      message: 'このまま請求書の作成に進めます。',
    },
  },
  created: '請求書を作成しました',
  eventNotFound: 'この期限は、変更または削除されたため見つかりません',
};
