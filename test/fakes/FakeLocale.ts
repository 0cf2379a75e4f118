import type { Language } from '../../src/domain/language';
import type { Locale } from '../../src/services/Locale';

export class FakeLocale implements Locale {
  constructor(public language: Language) {}

  getDeviceLanguage(): Language {
    return this.language;
  }
}
