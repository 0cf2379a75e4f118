import { publisher } from '../../constants/publisher';
import { createUrl } from '../links/url';

export interface StoreUrls {
  storeAppUrl: string;
  webUrl: string;
}

/** The invoicing app's store page. Built from the publisher settings alone, so it holds no user data. */
export function getStoreUrls(
  platform: 'ios' | 'android',
  { androidPackage, appStoreId, searchName } = publisher.invoiceApp,
): StoreUrls {
  if (platform === 'android') {
    const query = { id: androidPackage };
    return {
      storeAppUrl: createUrl('market://details', query),
      webUrl: createUrl('https://play.google.com/store/apps/details', query),
    };
  }
  if (appStoreId === null) {
    return {
      storeAppUrl: createUrl(
        'itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search',
        { media: 'software', term: searchName },
      ),
      webUrl: createUrl('https://apps.apple.com/jp/iphone/search', {
        term: searchName,
      }),
    };
  }
  return {
    storeAppUrl: `itms-apps://apps.apple.com/jp/app/id${appStoreId}`,
    webUrl: `https://apps.apple.com/jp/app/id${appStoreId}`,
  };
}
