import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompanyData } from '../../domain/company/companyData';
import type { CompanyEdit } from '../../domain/company/companyEdit';
import {
  applyScopeChanges,
  type ScopeChange,
} from '../../domain/procedures/payrollTimeline';
import type { ProcedurePlan } from '../../domain/procedures/procedurePlan';
import { formatDate } from '../../i18n/dateText';
import { getProcedureTitle } from '../../i18n/procedureText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Disclosure } from '../Disclosure';
import { EventChangeList } from '../events/EventChangeList';
import { SwitchField } from '../forms/SwitchField';
import { Notice } from '../Notice';

const EMPTY_EDIT: CompanyEdit = {
  details: {},
  profileChanges: {},
  effectiveFrom: null,
};

function ScopeChangeRow({ change }: { change: ScopeChange }) {
  const { t } = useTranslation();
  const start = formatDate(t, change.startDate, 'long');
  return (
    <View style={styles.row}>
      <AppText size="secondary" color="textSecondary">
        {change.endDate === null
          ? t('procedures.profileChange.from', { start })
          : t('procedures.profileChange.range', {
              start,
              end: formatDate(t, change.endDate, 'long'),
            })}
      </AppText>
      <AppText size="row" color="primary" isBold>
        {[change.previousScope, change.scope]
          .map(scope => t(`company.payroll.options.${scope}`))
          .join(' → ')}
      </AppText>
    </View>
  );
}

interface ProfileChangeOfferProps {
  companyData: CompanyData;
  plan: ProcedurePlan;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

function ScopeChanges({
  companyData,
  plan: { scopeChanges },
  isAccepted,
  onChange,
}: ProfileChangeOfferProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.offer}>
      <Card isDivided>
        <View style={styles.row}>
          <SwitchField
            label={t('procedures.profileChange.label')}
            help={t('procedures.profileChange.help')}
            value={isAccepted}
            onChange={onChange}
          />
        </View>
        {isAccepted &&
          scopeChanges.map(change => (
            <ScopeChangeRow key={change.startDate} change={change} />
          ))}
      </Card>
      {isAccepted ? (
        <Disclosure
          title={t('procedures.profileChange.showEvents')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      ) : (
        <Notice
          tone="warning"
          message={t('procedures.profileChange.declined')}
        />
      )}
      {isAccepted && isExpanded && (
        // A `CompanyEdit` has no end date, so the list gets the changed company with the saved events.
        <EventChangeList
          companyData={{
            ...companyData,
            company: applyScopeChanges(companyData.company, scopeChanges),
          }}
          edit={EMPTY_EDIT}
        />
      )}
    </View>
  );
}

/** What `plan` changes besides its own procedure. Draws nothing if that is all it changes. */
export function ProfileChangeOffer(props: ProfileChangeOfferProps) {
  const { t } = useTranslation();
  const { plan, isAccepted } = props;
  return (
    <>
      {plan.scopeChanges.length > 0 && <ScopeChanges {...props} />}
      {isAccepted &&
        [...plan.promotedHires, ...plan.demotedHires].map(hire => (
          <Notice
            key={hire.id}
            message={t(
              plan.promotedHires.includes(hire)
                ? 'procedures.profileChange.promotedHire'
                : 'procedures.profileChange.demotedHire',
              {
                title: getProcedureTitle(t, hire),
              },
            )}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
  row: { paddingVertical: 10 },
});
