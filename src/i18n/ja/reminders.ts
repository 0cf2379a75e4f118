export const reminders = {
  title: 'リマインダー',
  defaultsHint: 'すべての期限に適用',
  offset: '{{days}}日前',
  dayBefore: '前日',
  time: '{{hour}}:00',
  timeHint: '{{hour}}:00に通知',
  hour: {
    title: '通知する時刻',
    note: '1時間単位で選べます。この端末の時刻で通知します',
  },
  unlock: 'Proで通知を受け取る',
  none: {
    done: '完了しているため、通知しません',
    backfilled: '登録前の期限は通知しません',
    past: '通知する日時は、すべて過ぎています',
  },
  off: {
    title: '通知がオフになっています',
    message: 'リマインダーを受け取るには、端末の設定で通知を許可してください。',
  },
  notAsked: {
    title: '通知の許可が必要です',
    message: '許可するまで、この端末にはリマインダーが届きません。',
    action: '通知を許可する',
  },
  outOfDate: {
    title: 'リマインダーを更新できませんでした',
    message: '最新の変更を端末に登録できませんでした。',
  },
  openSettings: '端末の設定を開く',
  openSettingsFailed: '端末の設定を開けませんでした',
  changeFailed: 'リマインダーを変更できませんでした。もう一度お試しください',
  titleWithKind: '{{title}}（{{kind}}）',
  listSeparator: '、',
  notification: {
    channelName: '期限のリマインダー',
    due: '{{date}}まで・{{countdown}}',
    summary: '{{eventCount}}件の期限：{{companies}}',
    openApp: {
      title: '通知を続けるには、キジツを開いてください',
      body: '近づいている期限があります。アプリを開くと、この先のリマインダーが設定されます。',
    },
  },
  calendar: {
    title: 'カレンダーに同期',
    destination: {
      ios: '専用のカレンダー「キジツ」に書き込みます。iCloudに保存される場合があります',
      android: '端末の専用カレンダー「キジツ」に保存',
    },
    progress: '期限を書き込んでいます（{{doneCount}}/{{totalCount}}件）',
    confirm: {
      title: 'カレンダーに同期しますか？',
      message:
        '専用のカレンダー「キジツ」を作ります。iCloudカレンダーをお使いの場合、予定はiCloudに保存され、ほかの端末にも表示されます。',
      included: '書き込むのは、期限の名前・日付・会社名です',
      excluded: 'メモや個人の名前は書き込みません',
      removal: '同期をオフにすると、予定は削除されます',
      action: '同期を始める',
    },
    enabled: 'カレンダーに期限を書き込みました',
    denied:
      '同期するには、端末の設定でカレンダーへのアクセスを許可してください',
    deniedAction: '設定',
    failed: 'カレンダーに同期できませんでした。もう一度お試しください',
    timedOut: 'カレンダーの応答がないため、続きはあとで同期します',
    removalFailed:
      '同期をオフにしました。削除できなかった予定は、あとで削除します',
    noAccess: {
      title: 'カレンダーの同期が止まっています',
      message: 'この端末のカレンダーへのアクセスが許可されていません。',
      action: 'アクセスを許可する',
    },
    outOfDate: {
      title: 'カレンダーを更新できませんでした',
      message: '次にアプリを開いたときに、もう一度同期します。',
    },
  },
};
