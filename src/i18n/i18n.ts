import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

export const i18n = createInstance();

i18n.init({
  resources: { ja: { translation: ja }, en: { translation: en } },
  lng: 'ja',
  fallbackLng: false,
  initAsync: false,
  // React Native renders plain text, and the PDF template escapes its own values.
  interpolation: { escapeValue: false },
});

/** For text that is built outside React: notifications, calendar entries, the widget and exports. */
export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}

export function getLanguage(t: Translator): Language {
  return t('formats.language') === 'ja' ? 'ja' : 'en';
}
