export const TAX_OFFICE = '所轄の税務署';
export const LOCAL_TAX_OFFICE = '都道府県税事務所・市町村';
export const MUNICIPAL_OFFICE = '市区町村';
export const PENSION_OFFICE = '年金事務所';
export const LABOUR_STANDARDS_OFFICE = '労働基準監督署';
export const LABOUR_PAYMENT_OFFICE = '労働局・労働基準監督署・金融機関';
export const HELLO_WORK_OFFICE = 'ハローワーク';
export const NO_OFFICE = '届出は不要';

export const EARLIER_READING_NOTE =
  '「5日以内」には、初日を数えず期限を1日後とする読み方もあります。ここでは安全のため、早いほうの日付を表示しています。';
export const TOKYO_WARDS_NOTE =
  '東京23区は都税事務所への申告1つで済みます。それ以外の地域は、都道府県と市町村の両方に申告します。';
export const ZERO_TAX_SLIP_NOTE =
  '給与を支払ったときは、税額が0円でも納付書（所得税徴収高計算書）を税務署に提出します。';
export const HALF_YEAR_SCHEME_NOTE =
  '納期の特例を使えるのは、給与を支払う人が常時10人未満で、承認を受けている会社です。';
export const LABOUR_ASSOCIATION_NOTE =
  '労働保険事務組合に委託している場合は、組合が決めた早めの期限に従います。その日付は「手続き」から独自の期限として追加できます。';
export const INSTALMENT_CONDITION_NOTE =
  '分割できるのは、概算保険料が40万円以上（労災保険・雇用保険の一方だけなら20万円以上）の場合です。';
export const BIRTHDAY_NOTE =
  '法律上は、誕生日の前日にその年齢に達します。1日生まれの人は前月に達するため、たとえば10月1日生まれなら9月分の保険料から変わります。';
export const OFFICE_CHANGE_TAX_NOTE =
  '税務署と都道府県・市町村にも、別に異動届出書を提出します。';
export const EXEMPTION_REQUEST_NOTE =
  '申出をしないと免除されません。申し出れば、本人負担分と会社負担分の両方が免除されます。';

export const NATIONAL_RETURN_LATE_NOTE =
  '期限後でも申告できます。無申告加算税や延滞税がかかることがありますが、税務署の指摘より前に自分から申告すれば負担は軽くなります。早めに申告して納付しましょう。';
export const ESTIMATED_PAYMENT_LATE_NOTE =
  '延長後の申告期限までに納めれば滞納にはなりませんが、納付する日まで利子税がかかります。概算でも早めに納めると負担を抑えられます。';
export const INTERIM_LATE_NOTE =
  '期限の翌日から納付する日までの延滞税がかかることがあります。前期の実績による税額を確認して、早めに納付しましょう。';
export const WITHHOLDING_LATE_NOTE =
  '税額の10%の不納付加算税と、延滞税がかかることがあります。税務署の指摘より前に自分から納めれば加算税は5%です。気づいた日に納付しましょう。';
export const RESIDENT_LATE_NOTE =
  '督促状が届き、延滞金がかかることがあります。手元の納入書が使えるか市区町村に確認して、早めに納付しましょう。';
export const LABOUR_PAYMENT_LATE_NOTE =
  '督促状が届き、その指定期限も過ぎると延滞金がかかることがあります。早めに納付し、納付書がなければ労働局に連絡しましょう。';
export const OFFICE_CHANGE_LATE_NOTE =
  '期限後でも提出できます。届け出るまでは通知や納付書が以前の名称・住所あてに送られるため、早めに提出しましょう。';
export const EXEMPTION_LATE_NOTE =
  'この日付は目安です。申し出るまでは保険料の請求が続きます。休業が終わった後の申出に必要な書類を年金事務所に確認して、早めに提出しましょう。';
export const INJURY_LATE_NOTE =
  '遅れていても、すぐに報告してください。報告しないままにすると「労災かくし」として処罰されることがあります。遅れた事情は労働基準監督署に説明しましょう。';

export const REGISTRY_CERTIFICATE_STEP = '変更後の登記事項証明書を用意する';
