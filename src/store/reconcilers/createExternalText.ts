import { ExternalText } from '../../i18n/externalText';
import { getTranslator } from '../../i18n/i18n';
import type { AppState } from '../appStore';
import { selectLanguage } from '../selectors';

export function createExternalText(state: AppState): ExternalText {
  return new ExternalText(
    getTranslator(selectLanguage(state)),
    state.data.companies,
  );
}
