import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but true outside a navigator, where that hook throws. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
