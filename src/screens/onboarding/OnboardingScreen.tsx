import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CompanyFields } from '../../components/companyForm/CompanyFields';
import { useCompanyForm } from '../../components/companyForm/useCompanyForm';
import { Footnote } from '../../components/Footnote';
import { Fill, Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { NEW_COMPANY_DRAFT } from '../../domain/company/companyDraft';
import { useAppState } from '../../hooks/useAppStore';
import { useRunAction, useSubmitAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { getTranslator } from '../../i18n/i18n';
import { addCompany } from '../../store/actions/companyActions';
import { setLanguage } from '../../store/actions/settingsActions';
import { createId } from '../../store/createId';
import { selectLanguage } from '../../store/selectors';
import { OnboardingRestoreButton } from './OnboardingRestoreButton';

function OtherLanguageButton() {
  const runAction = useRunAction();
  const otherLanguage = useAppState(selectLanguage) === 'ja' ? 'en' : 'ja';
  const name = getTranslator(otherLanguage)('settings.language.ownName');
  return (
    <Touchable
      label={name}
      onPress={() => runAction(store => setLanguage(store, otherLanguage))}
    >
      <AppText size="secondary" color="primary" isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const [companyId] = useState(() => createId(clock));
  const form = useCompanyForm(NEW_COMPANY_DRAFT);
  const { submitAction, isSubmitting } = useSubmitAction();

  function saveCompany() {
    const input = form.validateForm();
    if (input) {
      submitAction(store => addCompany(store, companyId, input));
    }
  }

  return (
    <Screen
      background="surface"
      header={<View style={{ height: insets.top }} />}
      footer={
        <>
          <Button
            label={t('company.create')}
            isBusy={isSubmitting}
            onPress={saveCompany}
          />
          <Footnote
            icon="shield-check-outline"
            text={t('company.onboarding.privacy')}
            isCentered
          />
        </>
      }
    >
      <ScrollContent ref={form.scrollRef}>
        <Row gap={12}>
          <AppLogo size={48} />
          <Fill>
            <AppText role="heading" size="title" isBold>
              {t('common.appName')}
            </AppText>
            <AppText size="secondary" color="textSecondary">
              {t('company.onboarding.tagline')}
            </AppText>
          </Fill>
          <OtherLanguageButton />
        </Row>
        <CompanyFields form={form} />
        <OnboardingRestoreButton />
      </ScrollContent>
    </Screen>
  );
}
