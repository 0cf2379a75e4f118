import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ReadOnlyNotice } from '../../components/company/ReadOnlyNotice';
import { EventRow } from '../../components/events/EventRow';
import { MissingProcedureScreen } from '../../components/procedures/MissingProcedureScreen';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { GUTTER } from '../../constants/theme';
import { findProcedure } from '../../domain/events/eventQueries';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findCompanyData } from '../../store/appData';
import { DeleteProcedureSheet } from './DeleteProcedureSheet';
import { ProcedureAnswers } from './ProcedureAnswers';
import { ProcedureHeading } from './ProcedureHeading';
import { ProcedureNotices } from './ProcedureNotices';

export function ProcedureDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ProcedureDetail'>) {
  const { t } = useTranslation();
  const { companyId, procedureId } = route.params;
  const companyData = useAppState(state =>
    findCompanyData(state.data, companyId),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const procedure = companyData && findProcedure(companyData, { procedureId });
  if (!companyData || !procedure) {
    return <MissingProcedureScreen />;
  }

  const { type } = procedure;
  const events = companyData.events.filter(
    event => event.procedureId === procedureId,
  );
  return (
    <Screen
      header={<TopBar title={t('procedures.detail.title')} hasBackButton />}
      footer={
        <Button
          label={t('procedures.detail.edit')}
          variant="outline"
          icon="pencil-outline"
          onPress={() =>
            navigation.navigate('ProcedureForm', {
              companyId,
              procedureId,
              type,
            })
          }
        />
      }
    >
      <ScrollContent isEdgeToEdge>
        <ProcedureHeading
          procedure={procedure}
          events={events}
          companyName={companyData.company.name}
        />
        <SectionTitle
          isListHeader
          icon="file-document-multiple-outline"
          title={t(
            type === 'custom' ? 'detail.due' : 'procedures.filings.title',
          )}
          trailing={t('common.itemCount', { count: events.length })}
        />
        {events.map(event => (
          <EventRow key={event.id} event={event} />
        ))}
        <View style={styles.sections}>
          <ReadOnlyNotice companyId={companyId} />
          <ProcedureNotices
            companyData={companyData}
            procedure={procedure}
            events={events}
          />
          <ProcedureAnswers procedure={procedure} />
          <Button
            label={t('procedures.detail.delete')}
            variant="dangerText"
            icon="trash-can-outline"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </View>
      </ScrollContent>
      {isConfirmingDeletion && (
        <DeleteProcedureSheet
          companyData={companyData}
          procedure={procedure}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16, paddingTop: GUTTER, paddingHorizontal: GUTTER },
});
