import { publisher } from '../../constants/publisher';
import { getStoreUrls } from './storeUrls';

test("Android opens the package's page on Google Play", () => {
  expect(getStoreUrls('android')).toEqual({
    storeAppUrl: 'market://details?id=jp.kijitsu.invoice',
    webUrl: 'https://play.google.com/store/apps/details?id=jp.kijitsu.invoice',
  });
});

test('without an App Store id, iOS searches for the name', () => {
  const settings = {
    ...publisher.invoiceApp,
    appStoreId: null,
    searchName: 'A B',
  };

  expect(getStoreUrls('ios', settings)).toEqual({
    storeAppUrl:
      'itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software&term=A%20B',
    webUrl: 'https://apps.apple.com/jp/iphone/search?term=A%20B',
  });
});

test("with an App Store id, iOS opens the app's page", () => {
  const settings = { ...publisher.invoiceApp, appStoreId: '123' };

  expect(getStoreUrls('ios', settings)).toEqual({
    storeAppUrl: 'itms-apps://apps.apple.com/jp/app/id123',
    webUrl: 'https://apps.apple.com/jp/app/id123',
  });
});
