import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

focusManager.setEventListener((setFocused) => {
  // iOS reports `inactive` during a permission prompt or Control Center, which must not restart every request.
  const updateFocus = (state) => setFocused(state !== 'background');
  // The listener is removed while the app is unmounted, which is when a recreated Android activity reports `active`.
  updateFocus(AppState.currentState);
  const subscription = AppState.addEventListener('change', updateFocus);
  return () => subscription.remove();
});

/** Requests run regardless of the reported network state and fail visibly, so that the user can retry. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
