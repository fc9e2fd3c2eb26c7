import { revokeSession } from '@meguri/common/api/auth';
import { createApiClient } from '@meguri/common/api/client';
import { useQueryClient } from '@tanstack/react-query';
import { getAdapter } from 'axios';
import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { i18n } from '../locales';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const queryClient = useQueryClient();
  const [session, setSession] = useStoredState('console.session', null);
  const [hasExpired, setHasExpired] = useState(false);
  const token = session?.token;

  const api = useMemo(
    () =>
      createApiClient({
        apiUrl: '/',
        httpAdapter: getAdapter('xhr'),
        token,
        getLanguage: () => i18n.language,
        onUnauthorized: () => {
          setHasExpired(true);
          setSession(null);
        },
      }),
    [token, setSession],
  );

  // One user's cached responses must not be shown to the next.
  useLayoutEffect(() => () => queryClient.clear(), [queryClient, token]);

  async function signOut() {
    // The token leaves this browser even if the server cannot be reached to revoke it.
    await Promise.allSettled([revokeSession(api)]);
    setHasExpired(false);
    setSession(null);
  }

  return (
    <SessionContext
      key={token}
      value={{ api, user: session?.user, hasExpired, startSession: setSession, signOut }}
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
