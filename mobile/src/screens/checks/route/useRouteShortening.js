import { useMutation } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../constants/timeouts';
import { useCheckActions } from '../../../hooks/useCheckActions';
import { DataError } from '../../../utils/dataError';
import { shortenDays } from '../../../utils/shortenDays';

/** Computes and stores a shorter order. Unmounting cancels the computation. */
export function useRouteShortening({ catalog, checks, days }) {
  const { reorderChecks } = useCheckActions(catalog.event.id);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function computeAndStoreOrder(priorityColors) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    const { participationIds, lengthRatio } = await shortenDays({
      checks,
      catalog,
      days,
      priorityColors,
      signal,
      onProgress: setProgress,
    });

    const previousIds = checks.map((check) => check.participationId);
    const changePercent = Math.round((lengthRatio - 1) * 100);
    // The user's own order is kept unless the new one is shorter or has to put colors first.
    const shouldStoreOrder = changePercent < 0 || priorityColors.length > 0;
    const hasChanged = shouldStoreOrder && !isDeepEqual(participationIds, previousIds);
    if (hasChanged && !(await reorderChecks(participationIds))) throw new DataError('storage_failed');
    return { previousIds, changePercent, hasChanged };
  }

  const { mutate, data, error, isPending, status } = useMutation({ mutationFn: computeAndStoreOrder });
  const [debouncedStatus] = useDebounce(status, DOUBLE_TAP_INTERVAL_MS);

  return {
    result: data,
    progress,
    isRunning: isPending,
    hasRecentStatusChange: status !== debouncedStatus,
    error: error?.name === 'AbortError' ? null : error,
    startShortening: mutate,
    cancelShortening: () => controllerRef.current?.abort(),
    restoreOrder: () => reorderChecks(data.previousIds),
  };
}
