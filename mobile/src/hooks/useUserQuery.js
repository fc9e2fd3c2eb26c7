import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getUserKey } from '../context/data/queryKeys';
import { useApi, useSession } from '../context/SessionContext';

/**
 * Returns the ID of the user whose data the calling component shows. It outlasts an expired session, so that an
 * open form keeps its input while that user signs in again.
 */
export function useOwnerId() {
  const { user, hasExpired } = useSession();
  const [ownerId, setOwnerId] = useState(user?.id);
  if (!hasExpired && ownerId !== user?.id) setOwnerId(user?.id);
  return hasExpired ? ownerId : user?.id;
}

/** Returns a query key below the user's own, which sign-out removes from the cache. */
export function useUserQueryKey(...keyParts) {
  return [...getUserKey(useOwnerId()), ...keyParts];
}

/** Runs `fetchData(api)` while `enabled` is true and a user is signed in. */
export function useUserQuery(queryKey, fetchData, { enabled = true } = {}) {
  const api = useApi();
  const { user } = useSession();
  return useQuery({ queryKey, queryFn: () => fetchData(api), enabled: enabled && Boolean(user) });
}
