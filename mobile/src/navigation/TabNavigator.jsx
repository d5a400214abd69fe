import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import AlertsTabBadge from '../components/alerts/AlertsTabBadge';
import NotificationRouter from '../components/alerts/NotificationRouter';
import BottomTabBar from '../components/layout/BottomTabBar';
import AlertsScreen from '../screens/Alerts/AlertsScreen';
import ControlScreen from '../screens/Control/ControlScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import OutagesScreen from '../screens/Outages/OutagesScreen';
import ScheduleScreen from '../screens/Schedule/ScheduleScreen';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <BottomTabBar {...tabBarProps} />;
}

export default function TabNavigator() {
  const { t } = useTranslation();
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{ title: t('common.tabs.dashboard'), icon: 'home-battery' }}
        />
        <Tab.Screen
          name="Control"
          component={ControlScreen}
          options={{ title: t('common.tabs.control'), icon: 'tune-variant' }}
        />
        <Tab.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={{ title: t('common.tabs.schedule'), icon: 'chart-bar' }}
        />
        <Tab.Screen
          name="Outages"
          component={OutagesScreen}
          options={{ title: t('common.tabs.outages'), icon: 'transmission-tower-off' }}
        />
        <Tab.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{ title: t('common.tabs.alerts'), icon: 'bell', Badge: AlertsTabBadge }}
        />
      </Tab.Navigator>
      <NotificationRouter />
    </>
  );
}
