import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { isCompanyEditable } from '../../store/access';
import { Notice } from '../Notice';

export function useIsCompanyEditable(companyId: string): boolean {
  return useAppState(state => isCompanyEditable(state.data, companyId));
}

/** Says why a company is read-only. Draws nothing for an editable one. */
export function ReadOnlyNotice({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return useIsCompanyEditable(companyId) ? null : (
    <Notice
      tone="warning"
      icon="lock-outline"
      title={t('common.readOnly.label')}
      message={t('common.readOnly.message')}
      actions={[
        {
          label: t('common.readOnly.action'),
          onPress: () => openPaywall('companies'),
        },
      ]}
    />
  );
}
