import type { Procedure } from '../domain/procedures/procedure';
import type { Translator } from './i18n';

/** For example "入社・佐藤さん". It holds a person's name, so it must stay on the app's screens. */
export function getProcedureTitle(t: Translator, procedure: Procedure): string {
  if (procedure.type === 'custom') {
    return procedure.title;
  }
  return [t(`procedures.types.${procedure.type}.name`), procedure.personName]
    .filter(Boolean)
    .join(t('formats.separator'));
}
