import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { CompanyData } from '../../domain/company/companyData';
import { getTiming, isLate } from '../../domain/events/eventTiming';
import { hasProfileMismatch } from '../../domain/procedures/procedurePlan';
import type { ProcedureSummary } from '../../domain/procedures/procedureSummary';
import { useToday } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { getEventTitle } from '../../i18n/eventText';
import { saveProcedure } from '../../store/actions/procedureActions';

/** What to do now about each late filing, and about a profile that contradicts the procedure. */
export function ProcedureNotices({
  companyData,
  procedure,
  events,
}: ProcedureSummary & { companyData: CompanyData }) {
  const { t } = useTranslation();
  const today = useToday();
  const runAction = useRunAction();
  const showToast = useToast();

  function updateProfile() {
    runAction(async store => {
      await saveProcedure(store, companyData.company.id, procedure, {
        updatesProfile: true,
      });
      showToast({ tone: 'success', message: t('company.saved') });
    });
  }

  return (
    <>
      {events.length === 0 && <Notice message={t('procedures.filings.none')} />}
      {events.length > 0 && events.every(({ status }) => status === 'done') && (
        <Notice tone="success" message={t('procedures.detail.allDone')} />
      )}
      {events.map(event => {
        const timing = getTiming(event, today);
        return (
          isLate(timing) && (
            <Notice
              key={event.id}
              tone={timing.state === 'overdue' ? 'danger' : 'info'}
              title={t('detail.whatToDoNow')}
              message={t('procedures.detail.lateNote', {
                title: getEventTitle(t, event, procedure),
                note: t(`rules.${event.ruleKey}.lateNote`),
              })}
            />
          )
        );
      })}
      {hasProfileMismatch(companyData, procedure) && (
        <Notice
          tone="warning"
          title={t('procedures.detail.mismatch.title')}
          message={t('procedures.detail.mismatch.message')}
          actions={[
            {
              label: t('procedures.detail.mismatch.action'),
              onPress: updateProfile,
            },
          ]}
        />
      )}
    </>
  );
}
