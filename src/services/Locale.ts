import type { Language } from '../domain/language';

export interface Locale {
  /** The supported language that best matches the device's preferences. */
  getDeviceLanguage(): Language;
}
