// Five tabs, and the pages that open above them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useColors } from '../context/Palette';
import { AccountsTab } from '../screens/accounts/AccountsTab';
import { BackupPage } from '../screens/backup/BackupPage';
import { CategoriesPage } from '../screens/categories/CategoriesPage';
import { CurrenciesPage } from '../screens/currencies/CurrenciesPage';
import { MoreTab } from '../screens/more/MoreTab';
import { navigator } from '../screens/navigator';
import { OperationsTab } from '../screens/operations/OperationsTab';
import { RecentlyDeletedPage } from '../screens/operations/RecentlyDeletedPage';
import { ReportsTab } from '../screens/reports/ReportsTab';
import type { Routes, TabRoutes } from '../screens/routes';
import { SettingsPage } from '../screens/settings/SettingsPage';
import { StatementPage } from '../screens/statement/StatementPage';
import { TemplatesPage } from '../screens/templates/TemplatesPage';
import { BillPage } from '../screens/utilities/BillPage';
import { PremisesPage } from '../screens/utilities/PremisesPage';
import { ReadingsPage } from '../screens/utilities/ReadingsPage';
import { TariffsPage } from '../screens/utilities/TariffsPage';
import { UtilitiesTab } from '../screens/utilities/UtilitiesTab';
import { FloatingTabBar } from './FloatingTabBar';
import { stacking } from './stacking';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="operations" component={OperationsTab} />
      <Tab.Screen name="accounts" component={AccountsTab} />
      <Tab.Screen name="utilities" component={UtilitiesTab} />
      <Tab.Screen name="reports" component={ReportsTab} />
      <Tab.Screen name="more" component={MoreTab} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactNode {
  return (
    <NavigationContainer
      ref={navigator}
      theme={useColors().dark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator {...stacking}>
        <Stack.Screen name="tabs" component={Tabs} />
        <Stack.Screen name="statement" component={StatementPage} />
        <Stack.Screen name="premises" component={PremisesPage} />
        <Stack.Screen name="readings" component={ReadingsPage} />
        <Stack.Screen name="bill" component={BillPage} />
        <Stack.Screen name="tariffs" component={TariffsPage} />
        <Stack.Screen name="recentlyDeleted" component={RecentlyDeletedPage} />
        <Stack.Screen name="categories" component={CategoriesPage} />
        <Stack.Screen name="currencies" component={CurrenciesPage} />
        <Stack.Screen name="templates" component={TemplatesPage} />
        <Stack.Screen name="backup" component={BackupPage} />
        <Stack.Screen name="settings" component={SettingsPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
