import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Fill } from '../../components/Row';
import { ToastHost } from '../../components/toast/ToastHost';
import { createThemedStyles, useIsDark } from '../../hooks/useTheme';

interface RecoveryLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** A full screen that needs neither the store nor the navigator. */
export function RecoveryLayout(props: RecoveryLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <Fill>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...props} />
        </ScrollView>
        <ToastHost />
      </Fill>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
