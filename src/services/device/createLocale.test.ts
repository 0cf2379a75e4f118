import { createLocale } from './createLocale';

test.each([
  ['ja', 'ja'],
  ['fr', 'en'],
])('a device in %s gets %s', (deviceLanguage, expected) => {
  const locale = createLocale({
    findBestLanguageTag(languageTags) {
      const languageTag = languageTags.find(tag => tag === deviceLanguage);
      return languageTag && { languageTag };
    },
  });
  expect(locale.getDeviceLanguage()).toBe(expected);
});
