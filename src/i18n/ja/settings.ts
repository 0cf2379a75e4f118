export const settings = {
  title: '設定',
  sections: {
    company: '会社',
    notifications: '通知とカレンダー',
    purchases: '連携と購入',
    backup: 'バックアップ',
    about: 'このアプリ',
  },
  companyCount_other: '{{count}}社',
  companyCountOfLimit: '{{count}}/{{limit}}社',
  language: {
    title: '言語',
    ownName: '日本語',
    device: '端末の設定に合わせる',
  },
  holidays: { title: '祝日データ', status: '{{date}}時点・{{year}}年まで確定' },
  law: '対応している法令',
  asOf: '{{date}}時点',
  privacy: 'プライバシー',
  terms: '利用規約',
  disclaimer:
    'キジツは、法令に基づく一般的な期限をお知らせします。役所から届いた通知に別の期限があるときは、そちらに従ってください。',
};
