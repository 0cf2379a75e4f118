import type * as I18nModule from './i18n';

// i18next then applies the English rule, and relies on `_other` where Japanese has no `_one`.
describe('on an engine without Intl.PluralRules, such as Hermes', () => {
  const nativePluralRules = Intl.PluralRules;
  let getTranslator: typeof I18nModule.getTranslator;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    ({ getTranslator } = require('./i18n'));
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules: nativePluralRules });
  });

  it.each([
    { language: 'ja', count: 1, expected: '1日超過' },
    { language: 'ja', count: 2, expected: '2日超過' },
    { language: 'en', count: 1, expected: 'Overdue 1 day' },
    { language: 'en', count: 2, expected: 'Overdue 2 days' },
  ] as const)(
    'translates count=$count in $language',
    ({ language, count, expected }) => {
      expect(
        getTranslator(language)('event.countdown.overdue', { count }),
      ).toBe(expected);
    },
  );
});
