import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { useFinishPromptOnUnmount } from '../context/SignInPromptContext';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import SocialSignUpScreen from '../screens/auth/SocialSignUpScreen';

const Stack = createNativeStackNavigator();

/** Opens above the current screen and returns to it once the user is signed in. */
export default function AuthNavigator({ navigation }) {
  const isSignedIn = Boolean(useSession().user);
  const isFocused = useIsFocused();
  useFinishPromptOnUnmount();

  useEffect(() => {
    // `goBack` pops the top route, which is Terms or Privacy if the user opened one during the request.
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isSignedIn, isFocused, navigation]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SocialSignUp" component={SocialSignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
