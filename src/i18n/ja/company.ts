export const company = {
  onboarding: {
    tagline: '決算月から、1年分の期限がわかります',
    privacy: '登録不要。データはこの端末だけに保存されます',
  },
  addTitle: '会社を追加',
  editTitle: '会社の設定',
  create: '期限を作成する',
  added: '会社を追加しました',
  saved: '保存しました',
  futureProfile: 'ここに表示しているのは、{{date}}から適用される設定です。',
  name: {
    label: '会社名',
    placeholder: '例：サンプル株式会社',
    errors: {
      required: '会社名を入力してください',
      tooLong: '会社名は{{max}}文字以内で入力してください',
    },
  },
  yearEndMonth: {
    label: '決算月',
    help: '事業年度の最後の月です。定款に書かれています',
    error: '決算月を選んでください',
  },
  consumptionStatus: {
    label: '消費税',
    help: 'インボイス登録済み、または2期前の売上が1,000万円超なら課税事業者です',
    exempt: '免税事業者',
    taxable: '課税事業者',
  },
  consumptionInterims: {
    label: '消費税の中間申告',
    options: {
      count0: 'なし',
      count1: '年1回',
      count3: '年3回',
      count11: '年11回',
    },
    help: {
      count0: '前期の消費税（国税分）が48万円以下なら不要です',
      count1: '前期の消費税（国税分）が48万円超〜400万円なら年1回です',
      count3: '前期の消費税（国税分）が400万円超〜4,800万円なら年3回です',
      count11: '前期の消費税（国税分）が4,800万円超なら年11回です',
    },
  },
  payroll: {
    label: '給与を払っている人',
    options: {
      nobody: 'いない',
      directors: '役員のみ',
      employees: '従業員がいる',
    },
    help: {
      nobody: '役員報酬も給与も払っていない会社です',
      directors: '社長ひとりでも、報酬があれば社会保険と年末調整が必要です',
      employees: 'パートやアルバイトも含みます。労働保険の期限が加わります',
    },
  },
  questions: {
    hasWithholding: {
      label: '報酬や家賃を払っていますか？',
      help: '税理士や個人の外注先への報酬、事務所の家賃などです',
    },
    hasDepreciableAssets: {
      label: '設備や備品を持っていますか？',
      help: '10万円以上のパソコン、機械、内装などです',
    },
  },
  switches: {
    withholdingSpecial: {
      label: '源泉所得税の納期の特例',
      help: '税務署の承認を受け、年2回で納付している',
    },
    residentSpecial: {
      label: '住民税の納期の特例',
      help: '市区町村の承認を受け、年2回で納付している',
    },
    hasCorporateInterim: {
      label: '法人税の中間申告',
      help: '前期の法人税が約20万円を超えると必要です。不明ならオンにしておきます',
    },
    hasWithholding: {
      label: '源泉所得税の納付',
      help: '給与や報酬から天引きした所得税を納めます',
    },
    hasResidentTax: {
      label: '住民税の特別徴収',
      help: '給与から天引きした住民税を納めます',
    },
    hasDepreciableAssets: {
      label: '償却資産の申告',
      help: 'パソコンや機械などの事業用資産を、毎年1月に申告します',
    },
    hasFilingExtension: {
      label: '法人税の申告期限の延長',
      help: '申請して1か月の延長を受けている。納付の期限は延びません',
    },
    hasConsumptionFilingExtension: {
      label: '消費税の申告期限の延長',
      help: '法人税とは別に、消費税でも延長の届出をしている',
    },
    hasLabourInstalments: {
      label: '労働保険料の延納',
      help: '概算保険料が40万円以上（保険が片方だけなら20万円以上）で、3回に分けて納めている',
    },
    hasLabourDirectDebit: {
      label: '労働保険料の口座振替',
      help: '引き落とし日は通常の納期限より後になります。申告の期限は同じです',
    },
  },
  more: {
    label: '詳しい設定',
    help: '設立日、申告期限の延長、労働保険、登録番号など',
  },
  newCompany: {
    label: '設立1期目・2期目の会社',
    help: '設立の届出と、短い初年度を反映します',
    dateLabel: '設立日',
    dateHelp:
      '登記上の設立日です。資本金1,000万円以上で設立した会社は、1期目から消費税の課税事業者です',
    dateError: '設立日を選んでください',
  },
  incorporatedOn: {
    label: '設立日（任意）',
    help: '登記上の設立日です。1期目の会社は、設立の届出と短い初年度が反映されます',
    error: '1年以上先の日付は選べません',
  },
  overtimeAgreementStartsOn: {
    label: '36協定の起算日（任意）',
    help: '残業に関する労使協定が始まる日です。毎年その前日までに届け出ます',
    error: '今日から前後{{years}}年以内の日付にしてください',
  },
  registrationNumber: {
    label: 'インボイスの登録番号（任意）',
    help: 'Tと13桁の法人番号です。請求書アプリに引き継げます',
    errors: {
      format: 'Tに続けて13桁の数字を入力してください',
      checkDigit:
        '番号に誤りがあるようです。登録通知書と照らし合わせてください',
    },
  },
  errors: {
    summary: '入力内容を確認してください',
    answer: 'どちらかを選んでください',
  },
  review: {
    title: 'いつからの変更ですか？',
    confirmTitle: '期限の変更を確認',
    options: {
      thisYear: '今期から',
      nextYear: '来期から',
      month: '月を指定する',
      start: '最初から（入力の訂正）',
    },
    fromDate: '{{date}}から',
    monthHint: '{{date}}分から',
    startHint: '過去の年度も含めて訂正します',
    confirm: 'この内容で保存する',
  },
  changes: {
    none: '期限は変わりません。',
    added: '追加される期限',
    removed: 'なくなる期限',
    moved: '日付が変わる期限',
    hasMemo: 'メモあり',
    hasSteps: 'チェックあり',
    showMore_other: 'ほか{{count}}件を表示',
    inputWarning:
      'なくなる期限に、完了の記録やメモがあります。設定を元に戻すと、記録も戻ります。',
  },
};
