import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import useForegroundPolling from '../hooks/useForegroundPolling';
import useSite from '../hooks/useSite';
import CommandHistoryScreen from '../screens/Control/CommandHistoryScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import NoSitesScreen from '../screens/Sites/NoSitesScreen';
import SiteSwitcherScreen from '../screens/Sites/SiteSwitcherScreen';
import accessRoutes from './routes/accessRoutes';
import alertsRoutes from './routes/alertsRoutes';
import historyRoutes from './routes/historyRoutes';
import outagesRoutes from './routes/outagesRoutes';
import scheduleRoutes from './routes/scheduleRoutes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const ACCOUNT_ROUTES = { Settings: SettingsScreen, ...accessRoutes };
const ROUTES_WITHOUT_SITE = { NoSites: NoSitesScreen, ...ACCOUNT_ROUTES };
const ROUTES_WITH_SITE = {
  Tabs: TabNavigator,
  SiteSwitcher: SiteSwitcherScreen,
  CommandHistory: CommandHistoryScreen,
  ...historyRoutes,
  ...alertsRoutes,
  ...outagesRoutes,
  ...scheduleRoutes,
  ...ACCOUNT_ROUTES,
};

export default function SignedInNavigator() {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(() => ({ ...DefaultTheme, dark, colors }), [dark, colors]);
  const site = useSite();
  useForegroundPolling();

  return (
    // The key remounts every screen on a site switch, so no draft or sheet carries over.
    <NavigationContainer key={site?.id} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(site ? ROUTES_WITH_SITE : ROUTES_WITHOUT_SITE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
