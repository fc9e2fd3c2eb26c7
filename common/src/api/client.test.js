import { CanceledError } from 'axios';
import { createApiClient } from './client.js';

function createClient(httpAdapter, options) {
  return createApiClient({
    apiUrl: 'https://api.example.com',
    httpAdapter,
    getLanguage: () => 'ja',
    ...options,
  });
}

function createRefusingAdapter(status, data) {
  return jest.fn().mockRejectedValue({ response: { status, data, headers: {} } });
}

/** An adapter that reports progress at each of `progressTimesMs` and responds at `responseTimeMs`. */
function createSlowAdapter({ progressTimesMs = [], responseTimeMs }) {
  return (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      progressTimesMs.forEach((timeMs) => setTimeout(() => config.onDownloadProgress({}), timeMs));
      setTimeout(() => resolve({ status: 200, data: '{}', headers: {} }), responseTimeMs);
    });
}

/** Runs all timers and returns the response or the error of `request`. */
async function settleRequest(request) {
  const result = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Authorization', 'Bearer secret'],
  ['Accept-Language', 'ja'],
])('sends the header %s: %s', async (headerName, expectedValue) => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, data: '{}', headers: {} });

  await createClient(httpAdapter, { token: 'secret' }).get('/me');

  expect(httpAdapter.mock.lastCall[0].headers[headerName]).toBe(expectedValue);
});

test('a refusal keeps the code and message of the server', async () => {
  const body = { code: 'applications_closed', message: 'Applications have closed.' };
  const httpAdapter = createRefusingAdapter(422, body);

  const error = await settleRequest(createClient(httpAdapter).post('/applications'));

  expect(error).toMatchObject({ status: 422, ...body });
});

test('a 401 ends the session', async () => {
  const onUnauthorized = jest.fn();
  const httpAdapter = createRefusingAdapter(401, { code: 'unauthorized', message: 'Sign in.' });

  await settleRequest(createClient(httpAdapter, { token: 'revoked', onUnauthorized }).get('/me'));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('the HTML page of a captive portal is a network error', async () => {
  const httpAdapter = async () => ({ status: 200, data: '<html>Wi-Fi login</html>', headers: {} });

  const error = await settleRequest(createClient(httpAdapter).get('/events'));

  expect(error.code).toBe('network');
});

test('a request times out after 15 s without progress', async () => {
  const httpAdapter = createSlowAdapter({ responseTimeMs: 15_001 });

  const error = await settleRequest(createClient(httpAdapter).get('/events'));

  expect(error.code).toBe('timeout');
});

test('a slow download that makes progress completes', async () => {
  const httpAdapter = createSlowAdapter({ progressTimesMs: [14_000, 28_000], responseTimeMs: 42_000 });

  const response = await settleRequest(createClient(httpAdapter).get('/events'));

  expect(response.status).toBe(200);
});
