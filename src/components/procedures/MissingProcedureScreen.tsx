import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

export function MissingProcedureScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<TopBar title={t('procedures.detail.title')} hasBackButton />}
    >
      <EmptyState
        icon="file-remove-outline"
        title={t('procedures.missing.title')}
        message={t('procedures.missing.message')}
      >
        <Button
          label={t('procedures.missing.action')}
          variant="outline"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </EmptyState>
    </Screen>
  );
}
