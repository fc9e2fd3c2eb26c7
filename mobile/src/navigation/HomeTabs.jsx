import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import ApplicationsScreen from '../screens/applications/ApplicationsScreen';
import EventsScreen from '../screens/events/EventsScreen';
import MyCircleScreen from '../screens/profile/MyCircleScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function HomeTabs() {
  const { t } = useTranslation();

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
        options={{ title: t('tabs.myCircle'), iconName: 'edit-3' }}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ title: t('tabs.applications'), iconName: 'file-text' }}
      />
    </Tab.Navigator>
  );
}
