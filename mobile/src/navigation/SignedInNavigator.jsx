import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import useForegroundPolling from '../hooks/useForegroundPolling';
import useSite from '../hooks/useSite';
import AccountDeletionScreen from '../screens/Account/AccountDeletionScreen';
import DevicesScreen from '../screens/Account/DevicesScreen';
import MembersScreen from '../screens/Account/MembersScreen';
import PasswordScreen from '../screens/Account/PasswordScreen';
import AlertDetailScreen from '../screens/Alerts/AlertDetailScreen';
import MutedSitesScreen from '../screens/Alerts/MutedSitesScreen';
import CommandHistoryScreen from '../screens/Control/CommandHistoryScreen';
import HistoryScreen from '../screens/History/HistoryScreen';
import OutageGroupScreen from '../screens/Outages/OutageGroupScreen';
import OutageRegionScreen from '../screens/Outages/OutageRegionScreen';
import PriceZoneScreen from '../screens/Schedule/PriceZoneScreen';
import SlotDetailScreen from '../screens/Schedule/SlotDetailScreen';
import SuggestedPlanScreen from '../screens/Schedule/SuggestedPlanScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import NoSitesScreen from '../screens/Sites/NoSitesScreen';
import SiteSwitcherScreen from '../screens/Sites/SiteSwitcherScreen';
import TemperatureScreen from '../screens/Temperature/TemperatureScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const ACCOUNT_ROUTES = {
  Settings: SettingsScreen,
  AccountDeletion: AccountDeletionScreen,
  Devices: DevicesScreen,
  Members: MembersScreen,
  Password: PasswordScreen,
};
const ROUTES_WITHOUT_SITE = { NoSites: NoSitesScreen, ...ACCOUNT_ROUTES };
const ROUTES_WITH_SITE = {
  Tabs: TabNavigator,
  SiteSwitcher: SiteSwitcherScreen,
  CommandHistory: CommandHistoryScreen,
  Temperature: TemperatureScreen,
  History: HistoryScreen,
  AlertDetail: AlertDetailScreen,
  MutedSites: MutedSitesScreen,
  OutageRegion: OutageRegionScreen,
  OutageGroup: OutageGroupScreen,
  PriceZone: PriceZoneScreen,
  SlotDetail: SlotDetailScreen,
  SuggestedPlan: SuggestedPlanScreen,
  ...ACCOUNT_ROUTES,
};

// From iOS 26 a swipe anywhere goes back by default, which competes with sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A new container would apply a nested navigator's `screen` parameter again, over its state. */
function omitNestedParams(state) {
  const routes = state.routes.map(route => (route.state ? { ...route, params: undefined } : route));
  return { ...state, routes };
}

/** `savedNavigationRef` holds `{siteId, state}`, from which a remount on the same site continues. */
export default function SignedInNavigator({ savedNavigationRef }) {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(() => ({ ...DefaultTheme, dark, colors }), [dark, colors]);
  const site = useSite();
  const savedNavigation = savedNavigationRef.current;
  useForegroundPolling();

  function saveNavigation(state) {
    savedNavigationRef.current = { siteId: site?.id, state: state && omitNestedParams(state) };
  }

  return (
    // The key remounts every screen on a site switch, so no draft or sheet carries over.
    <NavigationContainer
      key={site?.id}
      theme={navigationTheme}
      initialState={savedNavigation?.siteId === site?.id ? savedNavigation?.state : undefined}
      onStateChange={saveNavigation}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(site ? ROUTES_WITH_SITE : ROUTES_WITHOUT_SITE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
