import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './routes';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    // Without `flex`, a card grows with its content in a browser instead of scrolling it.
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
    </Stack.Navigator>
  );
}
