import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export function openSignIn() {
  if (navigationRef.isReady()) navigationRef.navigate('Auth');
}
