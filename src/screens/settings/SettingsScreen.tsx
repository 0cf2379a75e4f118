import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { getYear } from '../../domain/dates/isoDate';
import {
  FREE_COMPANY_LIMIT,
  PRO_COMPANY_LIMIT,
} from '../../domain/entitlement';
import { LAW_MONTH } from '../../domain/rules/rules';
import { useAppState } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import type { RootScreenProps } from '../../navigation/routes';
import { selectCompanyData, selectIsPro } from '../../store/selectors';
import { BackupRows } from './BackupRows';
import { InvoiceAppRow } from './InvoiceAppRow';
import { LanguageRow } from './LanguageRow';
import { NotificationRows } from './NotificationRows';
import { PurchaseRows } from './PurchaseRows';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const company = useAppState(selectCompanyData)?.company;
  const count = useAppState(state => state.data.companies.length);
  const limit = useAppState(selectIsPro)
    ? PRO_COMPANY_LIMIT
    : FREE_COMPANY_LIMIT;
  const holidays = useAppState(state => state.holidays);
  return (
    <Screen header={<TopBar title={t('settings.title')} hasBackButton />}>
      <ScrollContent isEdgeToEdge>
        <SectionTitle isListHeader title={t('settings.sections.company')} />
        {company && (
          <ListRow
            icon="pencil-outline"
            title={t('company.editTitle')}
            subtitle={company.name}
            onPress={() =>
              navigation.navigate('CompanyForm', { companyId: company.id })
            }
          />
        )}
        <ListRow
          icon="office-building-outline"
          title={t('common.companySwitcher.manage')}
          value={t(
            count > limit
              ? 'settings.companyCount'
              : 'settings.companyCountOfLimit',
            { count, limit },
          )}
          onPress={() => navigation.navigate('Companies')}
        />
        <SectionTitle
          isListHeader
          title={t('settings.sections.notifications')}
        />
        <NotificationRows />
        <SectionTitle isListHeader title={t('settings.sections.purchases')} />
        {company && <InvoiceAppRow company={company} />}
        <PurchaseRows />
        <SectionTitle isListHeader title={t('settings.sections.backup')} />
        <BackupRows />
        <SectionTitle isListHeader title={t('settings.sections.about')} />
        <LanguageRow />
        <ListRow
          icon="calendar-star"
          title={t('settings.holidays.title')}
          subtitle={t('settings.holidays.status', {
            date: formatDate(t, holidays.dataDate, 'long'),
            year: getYear(holidays.officialEndDate),
          })}
        />
        <ListRow
          icon="scale-balance"
          title={t('settings.law')}
          subtitle={t('settings.asOf', {
            date: formatDate(t, `${LAW_MONTH}-01`, 'yearMonth'),
          })}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="file-document-outline"
          title={t('settings.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <View style={styles.disclaimer}>
          <AppText size="secondary" color="textSecondary">
            {t('settings.disclaimer')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ disclaimer: { padding: GUTTER } });
