import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getProfileAt } from '../../domain/company/profileHistory';
import { useAppState, useAppStore, useToday } from '../../hooks/useAppStore';
import { formatMonthName } from '../../i18n/dateText';
import { isCompanyEditable } from '../../store/access';
import {
  switchCompany,
  switchToAllCompanies,
} from '../../store/actions/selectionActions';
import { selectCompanyData, selectIsAllCompanies } from '../../store/selectors';
import { Button } from '../Button';
import { Card } from '../Card';
import { OptionRow } from '../forms/OptionRow';
import { Sheet } from '../Sheet';

interface CompanySwitcherSheetProps {
  /** Only Home can list all companies at once. */
  offersAllCompanies?: boolean;
  onClose: () => void;
}

export function CompanySwitcherSheet({
  offersAllCompanies = false,
  onClose,
}: CompanySwitcherSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const today = useToday();
  const data = useAppState(state => state.data);
  const selectedId = useAppState(selectCompanyData)?.company.id;
  const isAllSelected = useAppState(selectIsAllCompanies) && offersAllCompanies;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet
      title={t('common.companySwitcher.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.companySwitcher.manage')}
          variant="outline"
          icon="office-building-cog-outline"
          onPress={() => closeAndRun(() => navigation.navigate('Companies'))}
        />
      }
    >
      <Card isDivided>
        {offersAllCompanies && data.companies.length > 1 && (
          <OptionRow
            title={t('common.companySwitcher.all')}
            subtitle={t('common.companySwitcher.allHint')}
            isSelected={isAllSelected}
            onPress={() => closeAndRun(() => switchToAllCompanies(store))}
          />
        )}
        {data.companies.map(({ company }) => (
          <OptionRow
            key={company.id}
            title={company.name}
            subtitle={t('common.companySwitcher.yearEnd', {
              month: formatMonthName(
                t,
                getProfileAt(company, today).yearEndMonth,
              ),
            })}
            isSelected={!isAllSelected && company.id === selectedId}
            badge={
              isCompanyEditable(data, company.id)
                ? undefined
                : t('common.readOnly.label')
            }
            onPress={() => closeAndRun(() => switchCompany(store, company.id))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
