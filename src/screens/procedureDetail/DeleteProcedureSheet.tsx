import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { ProfileChangeOffer } from '../../components/procedures/ProfileChangeOffer';
import type { CompanyData } from '../../domain/company/companyData';
import type { Procedure } from '../../domain/procedures/procedure';
import { planDeletion } from '../../domain/procedures/procedurePlan';
import { useSubmitAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { getProcedureTitle } from '../../i18n/procedureText';
import { deleteProcedure } from '../../store/actions/procedureActions';

interface DeleteProcedureSheetProps {
  companyData: CompanyData;
  procedure: Procedure;
  onClose: () => void;
}

export function DeleteProcedureSheet({
  companyData,
  procedure,
  onClose,
}: DeleteProcedureSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const plan = planDeletion(companyData, procedure.id);
  const deletedEvents = companyData.events.filter(event =>
    plan.removed.some(({ id }) => id === event.procedureId),
  );
  // A done filing shows that the procedure really happened, so its profile change stays by default.
  const [updatesProfile, setUpdatesProfile] = useState(
    deletedEvents.every(event => event.status === 'open'),
  );

  function confirmDeletion() {
    submitAction(async store => {
      try {
        await deleteProcedure(store, companyData.company.id, procedure.id, {
          updatesProfile,
        });
      } finally {
        onClose();
      }
      showToast({ tone: 'success', message: t('procedures.deletion.done') });
      // The previous screen may be the detail of an event that no longer exists.
      navigation.dispatch(StackActions.popToTop());
    });
  }

  return (
    <ConfirmSheet
      title={t('procedures.deletion.title')}
      message={t('procedures.deletion.message', {
        title: getProcedureTitle(t, procedure),
        count: deletedEvents.length,
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isSubmitting}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {plan.removed.length > 1 && (
        <Footnote
          icon="information-outline"
          text={t('procedures.deletion.includesPayrollStart')}
        />
      )}
      <ProfileChangeOffer
        companyData={companyData}
        plan={plan}
        isAccepted={updatesProfile}
        onChange={setUpdatesProfile}
      />
    </ConfirmSheet>
  );
}
