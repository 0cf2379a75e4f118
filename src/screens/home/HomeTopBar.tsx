import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CompanySwitcherSheet } from '../../components/company/CompanySwitcherSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { GUTTER } from '../../constants/theme';
import type { Company } from '../../domain/company/company';
import { InvoiceBarButton } from './InvoiceBarButton';

interface HomeTopBarProps {
  company: Company;
  isAllCompanies: boolean;
  children: ReactNode;
}

export function HomeTopBar({
  company,
  isAllCompanies,
  children,
}: HomeTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const name = isAllCompanies ? t('common.companySwitcher.all') : company.name;
  return (
    <TopBar
      title={
        <Touchable
          label={t('common.companySwitcher.label', { name })}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.switcher}
        >
          <AppText
            isCompact
            size="bar"
            color="onHeader"
            isBold
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
          <Icon name="chevron-down" color="onHeader" />
        </Touchable>
      }
      actions={
        <>
          <InvoiceBarButton company={company} />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <View style={styles.summary}>{children}</View>
      {isSwitcherOpen && (
        <CompanySwitcherSheet
          offersAllCompanies
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
  },
  name: { flexShrink: 1 },
  summary: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 14 },
});
