import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../hooks/useMessages';
import ApplicationsScreen from '../screens/applications/ApplicationsScreen';
import EventsScreen from '../screens/events/EventsScreen';
import MyCircleScreen from '../screens/profile/MyCircleScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function HomeTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  const badgeLabel = unreadCount > 0 ? t('inbox.unreadCount', { unreadCount }) : undefined;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={{ title: t('tabs.events'), iconName: 'calendar' }}
      />
      <Tab.Screen
        name="MyCircle"
        component={MyCircleScreen}
        options={{ title: t('tabs.myCircle'), iconName: 'edit-3', badgeLabel }}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ title: t('tabs.applications'), iconName: 'file-text' }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('tabs.settings'), iconName: 'settings' }}
      />
    </Tab.Navigator>
  );
}
