import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createDeferred } from '../../test/deferred';
import { flushQueryUpdates } from '../../test/queries';
import { renderDataHook } from '../../test/renderDataHook';
import { useOfflineQuery } from './useOfflineQuery';

const QUERY_KEY = ['record'];

test('a slow read of the device does not replace data that was published during it', async () => {
  const storedData = createDeferred();
  const { result } = await renderDataHook(() => ({
    queryClient: useQueryClient(),
    ...useOfflineQuery({
      queryKey: QUERY_KEY,
      readStoredData: () => storedData.promise,
      refreshData: async ({ publishData }) => publishData('refreshed'),
    }),
  }));
  await act(async () => result.current.queryClient.setQueryData(QUERY_KEY, 'published'));
  await flushQueryUpdates();

  await act(async () => storedData.resolve(null));
  await flushQueryUpdates();

  expect(result.current.data).toBe('refreshed');
});
