import { notifyManager, useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Notice from '../components/Notice';

/** `ExpiredSessionDialog` and `NotFoundPage` report these. */
const ACCESS_ERROR_STATUSES = [401, 403, 404];

function hasRefetchError({ state: { data, error } }) {
  return data !== undefined && error !== null && !ACCESS_ERROR_STATUSES.includes(error.status);
}

const FAILED_QUERY_FILTERS = { type: 'active', predicate: hasRefetchError };

/** Shown while a query on screen keeps its previous data, because its last refetch failed. */
export default function StaleDataNotice() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  // The cache also emits events during another component's render. `batchCalls` defers them.
  const subscribe = useCallback(
    (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  const hasStaleData = useSyncExternalStore(
    subscribe,
    () => queryCache.findAll(FAILED_QUERY_FILTERS).length > 0,
  );
  const isRefetching = useIsFetching(FAILED_QUERY_FILTERS) > 0;
  if (!hasStaleData) return null;

  return (
    <div className="sticky top-14 z-10 -mt-4 mb-6 rounded-b-xl bg-page pt-4 lg:top-0">
      <Notice tone="warning">
        <div className="flex items-center justify-between gap-3">
          {t('common.refreshFailed')}
          <Button
            isSmall
            className="text-text sm:-my-2"
            isLoading={isRefetching}
            onClick={() => queryClient.refetchQueries(FAILED_QUERY_FILTERS)}
          >
            {t('common.retry')}
          </Button>
        </div>
      </Notice>
    </div>
  );
}
