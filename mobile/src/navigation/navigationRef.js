import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export function openSignIn() {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Auth');
    return;
  }
  // At launch, a 401 can arrive before the navigator has read the initial URL.
  navigationRef.addListener('ready', function handleReady() {
    navigationRef.removeListener('ready', handleReady);
    navigationRef.navigate('Auth');
  });
}
