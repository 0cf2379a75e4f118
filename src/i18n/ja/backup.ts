export const backup = {
  save: {
    title: 'バックアップを保存',
    never: '未保存です。機種変更のときに必要です',
    last: '前回の保存：{{date}}',
    progress: 'ファイルを作成しています…',
    done: 'バックアップを書き出しました。クラウドやパソコンに保管しておくと安心です',
  },
  restore: {
    title: 'バックアップから復元',
    hint: 'この端末の記録を置き換えます',
    reading: 'ファイルを確認しています…',
    warning:
      'この端末の記録と設定は、バックアップの内容に置き換わります。元には戻せません。',
    fileRecords: '{{date}}のバックアップ',
    currentRecords: 'この端末の記録（置き換わります）',
    readOnly:
      '無料版では、2社目以降は閲覧のみになります。Proをご利用中の方は、設定から購入を復元してください',
    calendarSync: 'カレンダーへの同期は、復元後に設定でオンにしてください',
    confirm: '復元する',
    replace: '置き換えて復元する',
    chooseAnother: '別のファイルを選ぶ',
    unchanged: 'この端末のデータは変更していません',
    done: 'バックアップから復元しました',
  },
  counts: {
    done_other: '完了 {{count}}件',
    memos_other: 'メモ {{count}}件',
    procedures_other: '手続き {{count}}件',
    runs: '税額試算',
  },
  problems: {
    tooLarge: {
      title: 'ファイルが{{max}}MBを超えています',
      message: '名前が「kijitsu-backup」で始まるファイルを選んでください。',
    },
    unreadable: {
      title: 'ファイルを読み込めませんでした',
      message:
        '文字コードが変わっているか、ダウンロードが終わっていません。元のバックアップを端末に保存して、選び直してください。',
    },
    empty: {
      title: 'ファイルが空です',
      message:
        '保存やダウンロードが終わっていない可能性があります。もう一度コピーしてください。',
    },
    truncated: {
      title: 'ファイルが途中で切れているか、壊れています',
      message:
        '保存先からもう一度コピーするか、別のバックアップを選んでください。',
    },
    otherFormat: {
      title: 'キジツのバックアップではありません',
      message: '名前が「kijitsu-backup」で始まるファイルを選んでください。',
    },
    newerFormat: {
      title: '新しいバージョンのバックアップです',
      message: 'ストアでキジツを更新してから、もう一度選んでください。',
    },
    invalidRecords: {
      title: 'バックアップの内容に誤りがあります',
      message:
        '保存後に編集された可能性があります。元のファイルか、別のバックアップを選んでください。',
    },
    tooManyRecords: {
      title: 'バックアップの記録が多すぎます',
      message:
        '1社または1年度の記録が、保存できる量を超えています。別のバックアップを選んでください。',
    },
  },
};
