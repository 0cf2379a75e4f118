import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/forms/Chip';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { GUTTER } from '../../constants/theme';
import type { Progress } from '../../domain/events/eventQueries';
import { CATEGORIES } from '../../domain/rules/ruleKeys';
import { createThemedStyles } from '../../hooks/useTheme';
import { STATUS_FILTERS, type ScheduleFilter } from './scheduleSections';

interface ScheduleFiltersProps {
  filter: ScheduleFilter;
  progress: Progress;
  onChange: (filter: ScheduleFilter) => void;
}

export function ScheduleFilters({
  filter,
  progress,
  onChange,
}: ScheduleFiltersProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { doneCount, totalCount } = progress;
  const counts = {
    open: totalCount - doneCount,
    done: doneCount,
    all: totalCount,
  };
  return (
    <View style={styles.filters}>
      <View style={styles.gutter}>
        <SegmentedControl
          label={t('schedule.statusLabel')}
          options={STATUS_FILTERS}
          getOptionLabel={status =>
            `${t(`schedule.statuses.${status}`)} ${counts[status]}`
          }
          value={filter.status}
          onChange={status => onChange({ ...filter, status })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('schedule.categoryLabel')}
        contentContainerStyle={[styles.gutter, styles.chips]}
      >
        {[null, ...CATEGORIES].map(category => (
          <Chip
            key={category}
            role="radio"
            label={
              category
                ? t(`event.categories.${category}`)
                : t('schedule.allCategories')
            }
            dotColor={category ?? undefined}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  filters: {
    gap: 2,
    paddingTop: 10,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  gutter: { paddingHorizontal: GUTTER },
  chips: { gap: 6 },
}));
