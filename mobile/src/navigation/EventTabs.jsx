import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { EventIdContext } from '../context/EventIdContext';
import MyChecksScreen from '../screens/checks/MyChecksScreen';
import CirclesScreen from '../screens/circles/CirclesScreen';
import MapScreen from '../screens/map/MapScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function EventTabs({ route }) {
  const { t } = useTranslation();
  const { eventId } = route.params;

  return (
    <EventIdContext key={eventId} value={eventId}>
      <Tab.Navigator
        backBehavior="none"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen
          name="Circles"
          component={CirclesScreen}
          options={{ title: t('tabs.circles'), iconName: 'grid' }}
        />
        <Tab.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map'), iconName: 'map' }} />
        <Tab.Screen
          name="MyChecks"
          component={MyChecksScreen}
          options={{ title: t('tabs.myChecks'), iconName: 'star' }}
        />
      </Tab.Navigator>
    </EventIdContext>
  );
}
