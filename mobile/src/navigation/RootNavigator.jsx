import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SystemBars from '../components/SystemBars';
import { useTheme } from '../context/ThemeContext';
import { useNativeColorScheme } from '../hooks/useNativeColorScheme';
import { useNavigationBarReset } from '../hooks/useNavigationBarReset';
import ApplicationScreen from '../screens/applications/ApplicationScreen';
import CutEditorScreen from '../screens/applications/cut/CutEditorScreen';
import ApplyScreen from '../screens/applications/form/ApplyScreen';
import PaymentScreen from '../screens/applications/payment/PaymentScreen';
import ProductEditorScreen from '../screens/applications/products/ProductEditorScreen';
import ProductListScreen from '../screens/applications/products/ProductListScreen';
import CircleDetailScreen from '../screens/circles/detail/CircleDetailScreen';
import SampleViewerScreen from '../screens/circles/samples/SampleViewerScreen';
import CircleMessagesScreen from '../screens/messages/CircleMessagesScreen';
import InboxScreen from '../screens/messages/InboxScreen';
import MessageEditorScreen from '../screens/messages/MessageEditorScreen';
import ReplyEditorScreen from '../screens/messages/ReplyEditorScreen';
import SavedEventsScreen from '../screens/offline/SavedEventsScreen';
import ArtworkEditorScreen from '../screens/profile/artworks/ArtworkEditorScreen';
import ArtworksScreen from '../screens/profile/artworks/ArtworksScreen';
import CircleEditorScreen from '../screens/profile/CircleEditorScreen';
import CirclePreviewScreen from '../screens/profile/CirclePreviewScreen';
import ReportScreen from '../screens/reports/ReportScreen';
import BlockedUsersScreen from '../screens/settings/BlockedUsersScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import DataDeletionScreen from '../screens/settings/DataDeletionScreen';
import DisplayNameScreen from '../screens/settings/DisplayNameScreen';
import { PrivacyScreen, TermsScreen } from '../screens/settings/LegalScreens';
import AuthNavigator from './AuthNavigator';
import EventTabs from './EventTabs';
import HomeTabs from './HomeTabs';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import ScreenErrorBoundary from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator();

export default function RootNavigator({ onReady }) {
  const { colors, isDark } = useTheme();
  const theme = createNavigationTheme(colors, isDark);
  useNativeColorScheme();
  useNavigationBarReset();

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} onReady={onReady}>
      <SystemBars />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenErrorBoundary {...props} />}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        {/* From iOS 26, a swipe anywhere goes back by default, which competes with panning the map. */}
        <Stack.Screen name="Event" component={EventTabs} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="CircleDetail" component={CircleDetailScreen} />
        <Stack.Screen
          name="SampleViewer"
          component={SampleViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="CircleEditor" component={CircleEditorScreen} />
        <Stack.Screen name="CirclePreview" component={CirclePreviewScreen} />
        <Stack.Screen name="Artworks" component={ArtworksScreen} />
        <Stack.Screen name="ArtworkEditor" component={ArtworkEditorScreen} />
        <Stack.Screen name="Apply" component={ApplyScreen} />
        <Stack.Screen name="Application" component={ApplicationScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="CutEditor" component={CutEditorScreen} />
        <Stack.Screen name="ProductList" component={ProductListScreen} />
        <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
        <Stack.Screen name="CircleMessages" component={CircleMessagesScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="MessageEditor" component={MessageEditorScreen} />
        <Stack.Screen name="ReplyEditor" component={ReplyEditorScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SavedEvents" component={SavedEventsScreen} />
        <Stack.Screen name="Auth" component={AuthNavigator} options={{ animation: 'slide_from_bottom' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme(colors, isDark) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
