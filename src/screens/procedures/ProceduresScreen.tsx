import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { CompanyStrip } from '../../components/company/CompanyStrip';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import {
  withSelectedCompany,
  type SelectedCompanyProps,
} from '../../components/company/withSelectedCompany';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { groupProcedures } from '../../domain/procedures/procedureSummary';
import { ProcedureCard } from './ProcedureCard';
import { ProcedureChooser } from './ProcedureChooser';

const SECTIONS = [
  { key: 'inProgress', icon: 'progress-clock' },
  { key: 'finished', icon: 'check-all' },
] as const;

function ProceduresContent({ companyData }: SelectedCompanyProps) {
  const { t } = useTranslation();
  const { company } = companyData;
  const sections = useMemo(() => {
    const groups = groupProcedures(companyData);
    return SECTIONS.map(section => ({
      ...section,
      data: groups[section.key],
    })).filter(({ data }) => data.length > 0);
  }, [companyData]);

  return (
    <Screen header={<TopBar title={t('common.tabs.Procedures')} />}>
      <CompanyStrip company={company} />
      <SectionList
        key={company.id}
        sections={sections}
        keyExtractor={({ procedure }) => procedure.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ProcedureCard companyId={company.id} {...item} />
          </View>
        )}
        renderSectionHeader={({ section }) => (
          <SectionTitle
            isListHeader
            icon={section.icon}
            title={t(`procedures.${section.key}`)}
            trailing={t('common.itemCount', { count: section.data.length })}
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReadOnlyNotice companyId={company.id} />
            <ProcedureChooser company={company} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="file-document-edit-outline"
            title={t('procedures.empty.title')}
            message={t('procedures.empty.message')}
          />
        }
      />
    </Screen>
  );
}

export const ProceduresScreen = withSelectedCompany(ProceduresContent);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
  header: { gap: 16, padding: GUTTER, paddingBottom: 8 },
  item: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
