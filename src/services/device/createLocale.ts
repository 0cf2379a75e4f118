import { LANGUAGES, type Language } from '../../domain/language';
import type { Locale } from '../Locale';

interface LocalizeLibrary {
  findBestLanguageTag(
    languageTags: readonly Language[],
  ): { languageTag: Language } | undefined;
}

export function createLocale(localize: LocalizeLibrary): Locale {
  return {
    getDeviceLanguage: () =>
      localize.findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  };
}
