import { act, waitFor } from '@testing-library/react-native';
import { getLoadAttempt, MAX_FIRST_RETRY_DELAY_MS } from '../../test/images';
import { renderDataHook } from '../../test/renderDataHook';
import { useApi } from '../context/SessionContext';
import MediaImage from './MediaImage';

afterEach(() => jest.useRealTimers());

async function renderImage() {
  const routes = {};
  const { result } = await renderDataHook(useApi, { routes, children: <MediaImage url="/media/cut.png" /> });
  jest.useFakeTimers();
  return { api: result.current, routes };
}

async function failLoadAttempt() {
  const attempt = getLoadAttempt();
  await act(async () => attempt.props.onError());
  return attempt;
}

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function goOffline(api) {
  await act(() => api.get('/health').catch(() => {}));
  await advanceTimers(0);
}

test('a failed image is loaded again after a delay', async () => {
  await renderImage();
  const failedAttempt = await failLoadAttempt();

  await advanceTimers(MAX_FIRST_RETRY_DELAY_MS);

  expect(getLoadAttempt() === failedAttempt).toBe(false);
});

test('a failed image is not loaded again while offline', async () => {
  const { api } = await renderImage();
  await goOffline(api);
  const failedAttempt = await failLoadAttempt();

  await advanceTimers(MAX_FIRST_RETRY_DELAY_MS);

  expect(getLoadAttempt() === failedAttempt).toBe(true);
});

test('an image that failed offline is loaded again once the server is reachable', async () => {
  const { api, routes } = await renderImage();
  await goOffline(api);
  const failedAttempt = await failLoadAttempt();
  routes['GET /health'] = {};

  await act(() => api.get('/health'));

  await waitFor(() => expect(getLoadAttempt() === failedAttempt).toBe(false));
});
