import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParamList } from './routes';
import { usePreloadTabs } from './usePreloadTabs';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Home', icon: 'home-outline' },
  { name: 'Schedule', icon: 'format-list-checks' },
  { name: 'Calendar', icon: 'calendar-month-outline' },
  { name: 'Procedures', icon: 'account-edit-outline' },
  { name: 'Simulator', icon: 'calculator-variant-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  usePreloadTabs(navigation);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);

        function selectTab() {
          // A nested stack listens for this event to return to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText
              isCompact
              size="tab"
              color={color}
              isBold={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
}));
