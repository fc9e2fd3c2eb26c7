import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { getReachabilityKey } from './queryKeys';

/** Reports NetInfo's state to TanStack Query, whose reconnect event triggers refreshes and sync. */
export function connectNetInfo(apiUrl) {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
}

/**
 * Records whether the last request reached a working server: in a crowded hall a phone shows signal and passes no data.
 * @returns {() => void} A function that stops recording.
 */
export function trackReachability(api, queryClient) {
  const queryKey = getReachabilityKey();
  const interceptorId = api.interceptors.response.use(
    (response) => {
      queryClient.setQueryData(queryKey, true);
      return response;
    },
    (error) => {
      if (error.code !== 'cancelled') queryClient.setQueryData(queryKey, !error.isRetryable);
      throw error;
    },
  );
  const removeListener = onlineManager.subscribe(() => queryClient.invalidateQueries({ queryKey }));

  return function stopTracking() {
    api.interceptors.response.eject(interceptorId);
    removeListener();
  };
}
