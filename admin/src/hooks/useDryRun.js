import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useApi } from '../context/SessionContext';

/** Runs a request that changes nothing, once for each value of `input`. A null `input` sends no request. */
export function useDryRun(input, sendRequest) {
  const api = useApi();
  const instanceId = useId();
  return useQuery({
    queryKey: ['dryRun', instanceId, input],
    queryFn: () => sendRequest(api),
    enabled: input !== null,
    staleTime: 'static',
    gcTime: 0,
    placeholderData: input === null ? undefined : keepPreviousData,
  });
}
