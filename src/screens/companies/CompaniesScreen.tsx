import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import {
  FREE_COMPANY_LIMIT,
  PRO_COMPANY_LIMIT,
} from '../../domain/entitlement';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useRunAction } from '../../hooks/useRunAction';
import type { RootScreenProps } from '../../navigation/routes';
import { assertCanAddCompany } from '../../store/actions/companyActions';
import { findCompanyData } from '../../store/appData';
import { selectIsPro } from '../../store/selectors';
import { CompanyRow } from './CompanyRow';
import { DeleteCompanySheet } from './DeleteCompanySheet';

export function CompaniesScreen({ navigation }: RootScreenProps<'Companies'>) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { openPaywall } = usePaywall();
  const isPro = useAppState(selectIsPro);
  const companies = useAppState(state => state.data.companies);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const companyToDelete = useAppState(state =>
    findCompanyData(state.data, idToDelete),
  );
  const remainingCount = PRO_COMPANY_LIMIT - companies.length;
  const isAtLimit = remainingCount <= 0;

  function openNewCompanyForm() {
    runAction(store => {
      assertCanAddCompany(store.state.getState().data);
      navigation.navigate('CompanyForm');
    });
  }

  function getLimitText(): string {
    if (isAtLimit) {
      return t('companies.atLimit', { limit: PRO_COMPANY_LIMIT });
    }
    return isPro
      ? t('companies.remaining', { count: remainingCount })
      : t('companies.freeLimit', { limit: PRO_COMPANY_LIMIT });
  }

  return (
    <Screen
      header={
        <TopBar title={t('common.companySwitcher.manage')} hasBackButton />
      }
      footer={
        <>
          <AppText size="secondary" color="textSecondary" isCentered>
            {getLimitText()}
          </AppText>
          <Button
            label={t('companies.add')}
            icon={isPro ? 'plus' : 'lock-outline'}
            isDisabled={isAtLimit}
            onPress={openNewCompanyForm}
          />
        </>
      }
    >
      <ScrollContent isEdgeToEdge>
        {!isPro && companies.length > FREE_COMPANY_LIMIT && (
          <View style={styles.notice}>
            <Notice
              tone="warning"
              icon="lock-outline"
              message={t('companies.readOnly')}
              actions={[
                {
                  label: t('common.readOnly.action'),
                  onPress: () => openPaywall('companies'),
                },
              ]}
            />
          </View>
        )}
        <SectionTitle
          isListHeader
          title={t('companies.listTitle')}
          trailing={t('companies.count', { count: companies.length })}
        />
        {companies.map(({ company }) => (
          <CompanyRow
            key={company.id}
            company={company}
            onDelete={() => setIdToDelete(company.id)}
          />
        ))}
      </ScrollContent>
      {companyToDelete && (
        <DeleteCompanySheet
          companyData={companyToDelete}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 12, paddingHorizontal: GUTTER },
});
