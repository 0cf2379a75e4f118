import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { SimulationResultScreen } from '../screens/simulationResult/SimulationResultScreen';
import { SimulationHistoryScreen } from '../screens/simulator/SimulationHistoryScreen';
import { SimulatorScreen } from '../screens/simulator/SimulatorScreen';
import type { SimulatorParamList } from './simulatorRoutes';

const Stack = createNativeStackNavigator<SimulatorParamList>();

/** A stack inside the tab, so that a result keeps the tab bar. */
export function SimulatorStack() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="SimulatorForm" component={SimulatorScreen} />
      <Stack.Screen
        name="SimulationHistory"
        component={SimulationHistoryScreen}
      />
      <Stack.Screen
        name="SimulationResult"
        component={SimulationResultScreen}
      />
    </Stack.Navigator>
  );
}
