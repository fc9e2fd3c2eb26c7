import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import EventsScreen from '../screens/events/EventsScreen';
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
    </Tab.Navigator>
  );
}
