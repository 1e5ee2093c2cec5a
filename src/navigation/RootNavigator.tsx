import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { CompareSelectionScreen } from '../screens/compare/CompareSelectionScreen';
import { ListingDetailScreen } from '../screens/listingDetail/ListingDetailScreen';
import { ListingsScreen } from '../screens/listings/ListingsScreen';
import { PickerScreen } from '../screens/picker/PickerScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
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
      {/* "Type instead" focuses Home's field, and a detached field cannot open the keyboard. */}
      <Stack.Screen
        name="Scanner"
        component={ScannerScreen}
        options={{ detachPreviousScreen: false }}
      />
      <Stack.Screen name="Picker" component={PickerScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="Listings" component={ListingsScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="CompareSelection" component={CompareSelectionScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
