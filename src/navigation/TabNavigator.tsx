import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ForSaleScreen } from '../screens/listings/ForSaleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="ForSale" component={ForSaleScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
