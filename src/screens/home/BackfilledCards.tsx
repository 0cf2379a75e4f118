import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { GUTTER } from '../../constants/theme';
import type { CompanyData } from '../../domain/company/companyData';
import { listBackfilledEvents } from '../../domain/events/eventQueries';
import { PromptCard } from './PromptCard';

/** One card for all `companies`. If several have backfilled events, it asks which list to open. */
export function BackfilledCards({ companies }: { companies: CompanyData[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = companies
    .map(data => ({
      company: data.company,
      count: listBackfilledEvents(data).length,
    }))
    .filter(({ count }) => count > 0);
  const [firstEntry] = entries;
  if (!firstEntry) {
    return null;
  }
  const totalCount = entries.reduce((sum, { count }) => sum + count, 0);

  function openList(companyId: string) {
    setIsSheetOpen(false);
    navigation.navigate('Backfilled', { companyId });
  }

  const singleSubtitle =
    companies.length > 1
      ? firstEntry.company.name
      : t('home.backfilled.cardHint');
  return (
    <>
      <PromptCard
        icon="history"
        title={t('home.backfilled.cardTitle', { count: totalCount })}
        subtitle={
          entries.length > 1
            ? t('home.backfilled.companiesHint', { count: entries.length })
            : singleSubtitle
        }
        onPress={() =>
          entries.length > 1
            ? setIsSheetOpen(true)
            : openList(firstEntry.company.id)
        }
      />
      {isSheetOpen && (
        <Sheet
          title={t('home.backfilled.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <View style={styles.rows}>
            {entries.map(({ company, count }) => (
              <ListRow
                key={company.id}
                icon="office-building-outline"
                title={company.name}
                value={t('common.itemCount', { count })}
                onPress={() => openList(company.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -GUTTER } });
