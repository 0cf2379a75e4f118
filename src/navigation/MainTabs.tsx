import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProceduresScreen } from '../screens/procedures/ProceduresScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { TabParamList } from './routes';
import { SimulatorStack } from './SimulatorStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Procedures" component={ProceduresScreen} />
      <Tab.Screen name="Simulator" component={SimulatorStack} />
    </Tab.Navigator>
  );
}
