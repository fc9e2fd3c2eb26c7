import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

focusManager.setEventListener((setFocused) => {
  // iOS reports `inactive` during a permission prompt or Control Center, which must not restart every request.
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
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
