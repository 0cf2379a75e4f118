import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/forms/OptionRow';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { LANGUAGES } from '../../domain/language';
import { useAppState } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { getTranslator } from '../../i18n/i18n';
import { setLanguage } from '../../store/actions/settingsActions';

export function LanguageRow() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const chosenLanguage = useAppState(state => state.data.settings.language);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language.title')}
        value={t('settings.language.ownName')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('settings.language.title')}
          onClose={() => setIsOpen(false)}
        >
          <Card isDivided>
            {[null, ...LANGUAGES].map(language => (
              <OptionRow
                key={language}
                title={
                  language
                    ? getTranslator(language)('settings.language.ownName')
                    : t('settings.language.device')
                }
                isSelected={language === chosenLanguage}
                onPress={() => {
                  setIsOpen(false);
                  runAction(store => setLanguage(store, language));
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
