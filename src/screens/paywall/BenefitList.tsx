import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PRO_FEATURES, type ProFeature } from '../../domain/entitlement';

/** Export shares the checklist's row. */
type Benefit = Exclude<ProFeature, 'export'>;

const BENEFITS = PRO_FEATURES.filter(feature => feature !== 'export');

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  companies: 'office-building-outline',
  reminders: 'bell-outline',
  checklist: 'format-list-checks',
  calendarSync: 'calendar-sync-outline',
  widget: 'widgets-outline',
  simulator: 'calculator-variant-outline',
  pastYears: 'history',
};

/** Everything that Pro adds, starting with `feature`. */
export function BenefitList({ feature }: { feature?: ProFeature }) {
  const { t } = useTranslation();
  const first = feature === 'export' ? 'checklist' : feature;
  const benefits = first
    ? [first, ...BENEFITS.filter(benefit => benefit !== first)]
    : BENEFITS;
  return benefits.map(benefit => (
    <ListRow
      key={benefit}
      icon={BENEFIT_ICONS[benefit]}
      title={t(`pro.benefits.${benefit}.title`)}
      subtitle={t(`pro.benefits.${benefit}.subtitle`)}
      isTitleBold
    />
  ));
}
