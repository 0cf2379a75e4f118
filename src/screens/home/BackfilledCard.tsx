import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CompanyData } from '../../domain/company/companyData';
import { listBackfilledEvents } from '../../domain/events/eventQueries';
import { PromptCard } from './PromptCard';

interface BackfilledCardProps {
  companyData: CompanyData;
  /** For Home across companies. */
  companyName?: string;
}

export function BackfilledCard({
  companyData,
  companyName,
}: BackfilledCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = listBackfilledEvents(companyData).length;
  return count === 0 ? null : (
    <PromptCard
      icon="history"
      title={t('home.backfilled.cardTitle', { count })}
      subtitle={companyName ?? t('home.backfilled.cardHint')}
      onPress={() =>
        navigation.navigate('Backfilled', { companyId: companyData.company.id })
      }
    />
  );
}
