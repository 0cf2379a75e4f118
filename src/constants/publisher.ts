interface PublisherSettings {
  /** The iOS bundle id and the Android application id. */
  applicationId: string;
  appGroup: string;
  urlScheme: string;
  proProductId: string;
  /** While null, the app makes no holiday request. */
  holidayFileUrl: string | null;
  invoiceApp: {
    urlScheme: string;
    androidPackage: string;
    /** While null, the App Store opens on a search for `searchName`. */
    appStoreId: string | null;
    searchName: string;
  };
}

/** The values that the publisher confirms before a release. See docs/release.md. */
export const publisher: PublisherSettings = {
  applicationId: 'jp.kijitsu.app',
  appGroup: 'group.jp.kijitsu.app',
  urlScheme: 'kijitsu',
  proProductId: 'jp.kijitsu.app.pro.yearly',
  holidayFileUrl: null,
  invoiceApp: {
    urlScheme: 'kijitsu-invoice',
    androidPackage: 'jp.kijitsu.invoice',
    appStoreId: null,
    searchName: 'キジツ 請求書',
  },
};
