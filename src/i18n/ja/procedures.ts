export const procedures = {
  choose: { title: '何がありましたか？', hint: '必要な届出と期限を作ります' },
  groups: { leave: '産休・育休', other: 'その他' },
  scopeNotes: {
    directors: '役員のみの会社のため、育休と労災は表示していません',
    nobodyTitle: '給与を払っていない会社です',
    nobody:
      '社会保険や労働保険の届出は、役員報酬か給与を払い始めてから必要になります。「給与の支払開始」か「入社」を記録すると、ほかの手続きも選べます。',
  },
  inProgress: '進行中',
  finished: '完了',
  progress: '{{totalCount}}件中{{doneCount}}件完了',
  finishedCount: '{{doneCount}}/{{totalCount}} 完了',
  noFilings: '届出なし',
  moreFilings_other: 'ほか{{count}}件',
  empty: {
    title: '多くの届出は5日〜10日以内が期限です',
    message:
      '入社や退職があったら、上から選んで日付を入れるだけ。必要な届出・提出先・期限がここに並びます。',
  },
  types: {
    hire: {
      name: '入社',
      hint: '従業員を雇うときや、役員が加わるとき',
      recordTitle: '入社を記録',
      dateLabel: '入社日',
      dateHelp: '試用期間も含めた初日です。役員は就任日です',
    },
    separation: {
      name: '退職',
      hint: '従業員や役員が辞めるとき',
      recordTitle: '退職を記録',
      dateLabel: '退職日',
      dateHelp: '最終出社日ではなく、有休消化も含めた在籍最終日です',
    },
    payroll_start: {
      name: '給与の支払開始',
      hint: '設立後、初めて役員報酬や給与を払うとき',
      recordTitle: '給与の支払開始を記録',
      dateLabel: '開始日',
      dateHelp: '最初の振込日ではなく、役員報酬や給与が発生する最初の日です',
    },
    bonus: {
      name: '賞与',
      hint: '賞与を支給したとき',
      recordTitle: '賞与を記録',
      dateLabel: '支給日',
      dateHelp: '支給しなかった場合は、支給を予定していた日を選びます',
    },
    remuneration_change: {
      name: '昇給・降給',
      hint: '基本給や手当、役員報酬が変わったとき',
      recordTitle: '昇給・降給を記録',
      dateLabel: '新しい金額の最初の支給日',
      dateHelp:
        '固定給が変わり、3か月の平均が2等級以上動いたときに届出が必要です',
    },
    dependant_change: {
      name: '扶養の変更',
      hint: '扶養する家族が増えたり減ったりしたとき',
      recordTitle: '扶養の変更を記録',
      dateLabel: '変更があった日',
      dateHelp: '出生・結婚・就職などで、家族が扶養に入る日や外れる日です',
    },
    maternity_leave: {
      name: '産休',
      hint: '出産の前後に休むとき。役員も対象です',
      recordTitle: '産休を記録',
      dateLabel: '休業の初日',
      dateHelp: '産前は42日（多胎は98日）、産後は56日までが対象です',
    },
    childcare_leave: {
      name: '育休',
      hint: '従業員が育児休業を取るとき',
      recordTitle: '育休を記録',
      dateLabel: '休業の初日',
      dateHelp: '産休から続けて取る場合は、産休が終わった翌日です',
    },
    age_threshold: {
      name: '年齢到達',
      hint: '40・65・70・75歳になるとき',
      recordTitle: '年齢到達を記録',
      dateLabel: 'その年齢になる誕生日',
      dateHelp: '生年月日ではなく、その年齢を迎える日を選びます',
    },
    office_change: {
      name: '移転・名称変更',
      hint: '会社の所在地や名称が変わったとき',
      recordTitle: '移転・名称変更を記録',
      dateLabel: '変更日',
      dateHelp:
        '登記した日ではなく、実際に変わった日です。税務署と自治体への届出も別に必要です',
    },
    work_injury: {
      name: '労災',
      hint: '従業員が仕事中のけがなどで休んだとき',
      recordTitle: '労災を記録',
      dateLabel: '事故があった日',
      dateHelp: '仕事を休んだ日がなければ、この報告は要りません',
    },
    custom: {
      name: '独自の期限',
      hint: '固定資産税や健康診断など、自分で決める期限',
      recordTitle: '独自の期限を追加',
      dateLabel: '期限',
      dateHelp: '休日でも動かさず、選んだ日をそのまま期限にします',
    },
  },
  questions: {
    joinsSocialInsurance: {
      label: '健康保険・厚生年金に加入する',
      help: '正社員と、その4分の3以上働く人。規模の大きい会社では週20時間以上の人も対象です',
    },
    hasDependants: {
      label: '扶養に入れる家族がいる',
      help: '原則として、年収130万円未満の配偶者や子などです',
    },
    joinsEmploymentInsurance: {
      label: '雇用保険に加入する',
      help: '週20時間以上で、31日以上雇う見込みの人。学生は原則として除きます',
    },
    isFirstEmployee: {
      label: '最初の従業員',
      help: 'ほかに従業員がいない場合です。パート1人でも労働保険の加入が必要です',
    },
    hasSocialInsurance: {
      label: '健康保険・厚生年金に加入している',
      help: '給与から保険料を天引きしている人です',
    },
    hasEmploymentInsurance: {
      label: '雇用保険に加入している',
      help: '週20時間以上働く従業員が対象です。役員は原則として入りません',
    },
    hasResidentTax: {
      label: '住民税を給与から天引きしている',
      help: '本人が自分で納めている場合はオフにします',
    },
    isLastEmployee: {
      label: '最後の従業員',
      help: '退職後に、パートも含めて従業員がいなくなる場合です',
    },
    isPaid: {
      label: '賞与を支給する',
      help: '年金事務所に登録した賞与の月に、誰にも支給しない場合はオフにします',
    },
    companyHasSocialInsurance: {
      label: '会社が健康保険・厚生年金に加入している',
      help: '役員報酬か給与を払っている会社が対象です',
    },
    companyHasLabourInsurance: {
      label: '会社が労働保険に加入している',
      help: '従業員が1人でもいる会社が対象です',
    },
    companyHasEmploymentInsurance: {
      label: '雇用保険の加入者がいる',
      help: '週20時間以上働く従業員がいる会社が対象です',
    },
    requiresImmediateReport: {
      label: '休業が4日以上、または死亡',
      help: '休業が1〜3日ならオフにします。四半期ごとの報告になります',
    },
  },
  form: {
    editTitle: '{{name}}を編集',
    personName: {
      label: '名前（任意）',
      placeholder: '例：田中さん',
      help: '通知やカレンダー、ウィジェットには表示されません',
    },
    title: {
      label: 'タイトル',
      placeholder: '例：固定資産税 第1期',
      help: '通知やカレンダー、ウィジェットにも表示されます',
    },
    category: '区分',
    endDate: { label: '休業の最終日', help: '未定なら、予定の日を選びます' },
    age: {
      label: '迎える年齢',
      option: '{{age}}歳',
      help: '40歳と65歳は介護保険、70歳は厚生年金、75歳は健康保険が変わります',
    },
    isDirector: {
      label: '役員として加わる',
      help: '報酬のある常勤の役員なら、オンにします',
    },
    employeeQuestions: {
      title: '従業員についての質問',
      hint: 'この日は従業員がいない設定のため、省いています',
    },
    hadEmployees:
      '会社の設定では、この日より前から従業員がいます。違う場合は、会社の設定を「役員のみ」に訂正してから記録すると、不要な年度更新が表示されません。',
    errors: {
      titleRequired: 'タイトルを入力してください',
      required: '日付を選んでください',
      tooFar: '今日から前後{{years}}年以内の日付を選んでください',
      beforeStart: '休業の初日以降の日付を選んでください',
      summary: '入力内容を確認してください',
    },
    submit: '期限を追加する',
    submitCount_other: '{{count}}件の期限を追加する',
    nothingToAdd: '追加する期限はありません',
    added_other: '{{count}}件の期限を追加しました',
    saved: '手続きを保存しました',
  },
  filings: {
    title: '必要な届出',
    customTitle: '追加する期限',
    needsValidDate: '上の日付を直すと、期限がここに並びます',
    needsEndDate: '休業の最終日を選ぶと、期限がここに並びます',
    needsDate: '日付を選ぶと、期限がここに並びます',
    none: 'この内容では、必要な届出はありません。加入している保険があれば、オンにしてください。',
    includesPayrollStart: '初めての給与のため「給与の支払開始」も記録します',
  },
  profileChange: {
    label: '会社の設定も更新する',
    help: '「給与を払っている人」を変更し、毎月・毎年の期限に反映します',
    from: '{{start}}から',
    range: '{{start}}〜{{end}}',
    showEvents: '変わる期限を見る',
    declined:
      '会社の設定は変わりません。毎月・毎年の期限が実際と合わなくなることがあります。',
    demotedHire:
      '「{{title}}」より先の入社になるため、労働保険に加入する届出をこちらに移します。',
    promotedHire:
      '「{{title}}」が最初の従業員になるため、労働保険に加入する届出をそちらに追加します。',
  },
  detail: {
    title: '手続きの詳細',
    answers: '記録した内容',
    edit: '手続きを編集',
    delete: 'この手続きを削除',
    allDone: 'この手続きの期限は、すべて完了しました。',
    lateNote: '{{title}}：{{note}}',
    mismatch: {
      title: '会社の設定と合っていません',
      message:
        '「給与を払っている人」にこの手続きが反映されていないため、毎月・毎年の期限が実際と違うことがあります。',
      action: '会社の設定を更新する',
    },
  },
  deletion: {
    title: 'この手続きを削除しますか？',
    message_other:
      '「{{title}}」と{{count}}件の期限を、完了の記録やメモごと削除します。元には戻せません。',
    includesPayrollStart: '一緒に記録した「給与の支払開始」も削除します',
    done: '手続きを削除しました',
  },
  missing: {
    title: 'この手続きは見つかりません',
    message: '手続きか、その会社が削除されています',
    action: '一覧に戻る',
  },
};
