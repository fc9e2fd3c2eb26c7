import { useQueryClient } from '@tanstack/react-query';
import { getRefreshKey } from '../context/data/queryKeys';
import { restartRefresh } from '../context/data/restartRefresh';
import { useDataServices } from '../context/DataContext';
import { readUserResource, saveUserResource } from '../database/userData';
import { runInBackground } from '../services/backgroundTask';
import { useOfflineQuery } from './useOfflineQuery';
import { useUserQueryKey } from './useUserQuery';

/*
 * A resource is cached as `{value}`, because null is both a valid value and the result of reading a resource that
 * was never stored.
 */

/** @typedef {import('../database/userData').UserResourceName} UserResourceName */

/**
 * Queries a resource of the signed-in user, which stays on the device until sign-out.
 * @param {UserResourceName} resourceName
 * @param {(api: import('axios').AxiosInstance, signal: AbortSignal) => Promise<unknown>} fetchValue
 */
export function useUserResource(resourceName, fetchValue) {
  const { api, userId, userDatabase } = useDataServices();
  const { data, ...refreshState } = useOfflineQuery({
    queryKey: useUserQueryKey(resourceName),
    readStoredData: () => readUserResource(userDatabase, userId, resourceName),
    async refreshData({ publishData, signal }) {
      const resource = { value: await fetchValue(api, signal) };
      publishData(resource);
      await saveUserResource(userDatabase, userId, resourceName, resource);
    },
    enabled: userId !== null,
    refreshesOnMount: true,
  });
  return { data: data?.value, ...refreshState };
}

/** @param {UserResourceName} resourceName */
export function useUserResourceCache(resourceName) {
  const { userId, userDatabase } = useDataServices();
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey(resourceName);

  /** Applies a change that the server has confirmed. */
  async function updateValue(transformValue) {
    // A refresh that started earlier would restore the previous value.
    await queryClient.cancelQueries({ queryKey: getRefreshKey(queryKey) });
    const current = queryClient.getQueryData(queryKey);
    // A response that arrives after sign-out must not store the resource again.
    if (!current) return;

    const resource = { value: transformValue(current.value) };
    queryClient.setQueryData(queryKey, resource);
    runInBackground(saveUserResource(userDatabase, userId, resourceName, resource));
  }

  function invalidateValue() {
    restartRefresh(queryClient, queryKey);
  }

  return { updateValue, invalidateValue };
}
