import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createCatalogUpdater } from './catalogUpdater';
import { getCatalogKey, getRefreshKey } from './queryKeys';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a live update during the first download starts another refresh', async () => {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(() => new Promise(() => {}));
  new QueryObserver(queryClient, { queryKey: getRefreshKey(getCatalogKey(1)), queryFn }).subscribe(() => {});

  createCatalogUpdater({ queryClient }).scheduleRefresh(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
