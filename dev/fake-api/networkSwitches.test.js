import { createApiClient } from '@meguri/common/api/client';
import { createFakeApiAdapters } from '.';
import { applyNetworkSwitches } from './networkSwitches';

function createApi(switches) {
  const httpAdapter = applyNetworkSwitches(createFakeApiAdapters().httpAdapter, switches);
  return createApiClient({ httpAdapter, getLanguage: () => 'en' });
}

afterEach(() => jest.useRealTimers());

test('the offline switch gives a network error', async () => {
  await expect(createApi({ isOffline: true }).get('/events')).rejects.toMatchObject({ isNetworkError: true });
});

test('the refusal switch gives 422 with a message', async () => {
  await expect(createApi({ refusesRequests: true }).get('/events')).rejects.toMatchObject({
    status: 422,
    message: 'The development panel refused this request.',
  });
});

test('the slow switch delays the response by four seconds', async () => {
  jest.useFakeTimers();
  const onResponse = jest.fn();
  createApi({ isSlow: true }).get('/events').then(onResponse);

  await jest.advanceTimersByTimeAsync(3999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalledTimes(1);
});

test('turning a switch off applies to the next request', async () => {
  const switches = { isOffline: true };
  const api = createApi(switches);

  switches.isOffline = false;

  await expect(api.get('/events')).resolves.toMatchObject({ status: 200 });
});
