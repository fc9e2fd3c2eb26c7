import { revokeSession } from '@meguri/common/api/auth';
import { createApiClient } from '@meguri/common/api/client';
import { useQueryClient } from '@tanstack/react-query';
import { getAdapter } from 'axios';
import { createContext, useCallback, useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { i18n } from '../locales';

const SessionContext = createContext(null);

/** An expired session keeps its `user`, so that open forms stay mounted until that user signs in again. */
export function SessionProvider({ children }) {
  const queryClient = useQueryClient();
  const [session, setSession] = useStoredState('console.session', null);
  const [expiredToken, setExpiredToken] = useState(null);
  const { token, user } = session ?? {};

  const api = useMemo(
    () =>
      createApiClient({
        apiUrl: '/',
        httpAdapter: getAdapter('xhr'),
        token,
        getLanguage: () => i18n.language,
        onUnauthorized: () => setExpiredToken(token),
      }),
    [token],
  );

  // One user's cached responses must not be shown to the next.
  useLayoutEffect(() => () => queryClient.clear(), [queryClient, user?.id]);

  // Repeats the queries that failed with the previous `token`.
  useEffect(() => {
    queryClient.invalidateQueries();
  }, [queryClient, token]);

  const signOut = useCallback(() => {
    // The token leaves this browser at once, even if the server cannot be reached to revoke it.
    revokeSession(api).catch(() => {});
    setSession(null);
  }, [api, setSession]);

  return (
    <SessionContext
      key={user?.id}
      value={{ api, user, hasExpired: token === expiredToken, startSession: setSession, signOut }}
    >
      {children}
    </SessionContext>
  );
}

export function useSession() {
  return useContext(SessionContext);
}

/** @returns {import('axios').AxiosInstance} */
export function useApi() {
  return useSession().api;
}
