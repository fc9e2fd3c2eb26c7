import isDeepEqual from 'fast-deep-equal';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { createApiClient } from '@meguri/common/api/client';
import { i18n } from '../locales';
import { clearSession, loadSession, saveSession, saveUser } from '../services/sessionStorage';
import { useAdapters } from './AdaptersContext';
import { useToast } from './ToastContext';

const SIGNED_OUT = { token: null, user: null, hasExpired: false };
const EXPIRED = { ...SIGNED_OUT, hasExpired: true };

const SessionContext = createContext(null);
const ApiContext = createContext(null);

export function SessionProvider({ children }) {
  const { apiUrl, httpAdapter, tokenStorage } = useAdapters();
  const { showErrorToast } = useToast();
  const [session, setSession] = useState(undefined);
  const token = session?.token;

  useEffect(() => {
    loadSession(tokenStorage)
      .catch(showErrorToast)
      .then((storedSession) => setSession(storedSession ?? SIGNED_OUT));
  }, [tokenStorage, showErrorToast]);

  useEffect(() => {
    if (session === EXPIRED) clearSession(tokenStorage).catch(showErrorToast);
    else if (session?.user) saveUser(session.user).catch(showErrorToast);
  }, [session, tokenStorage, showErrorToast]);

  const api = useMemo(() => {
    // A late 401 for an earlier token must not end the current session.
    const onUnauthorized = () => setSession((current) => (current.token === token ? EXPIRED : current));
    return createApiClient({ apiUrl, httpAdapter, token, getLanguage: () => i18n.language, onUnauthorized });
  }, [apiUrl, httpAdapter, token]);

  const startSession = useCallback(
    async (newSession) => {
      await saveSession(tokenStorage, newSession);
      setSession(newSession);
    },
    [tokenStorage],
  );
  const endSession = useCallback(async () => {
    await clearSession(tokenStorage);
    setSession(SIGNED_OUT);
  }, [tokenStorage]);
  const updateUser = useCallback((user) => {
    // A late response for an earlier user must not change the current session.
    setSession((current) =>
      current.user?.id === user.id && !isDeepEqual(current.user, user) ? { ...current, user } : current,
    );
  }, []);
  const value = useMemo(
    () => ({ ...session, startSession, endSession, updateUser }),
    [session, startSession, endSession, updateUser],
  );

  if (!session) return null;
  return (
    <SessionContext value={value}>
      <ApiContext value={api}>{children}</ApiContext>
    </SessionContext>
  );
}

/**
 * @returns {{
 *   user: import('@meguri/common/schema').User | null,
 *   token: string | null,
 *   hasExpired?: boolean,
 *   startSession: (session: import('@meguri/common/schema').Session) => Promise<void>,
 *   endSession: () => Promise<void>,
 *   updateUser: (user: import('@meguri/common/schema').User) => void,
 * }}
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useIsCurrentUser(userId) {
  const { user } = useSession();
  return user !== null && user.id === userId;
}

/** @returns {import('axios').AxiosInstance} The client of the current session. It changes with the token. */
export function useApi() {
  return useContext(ApiContext);
}
