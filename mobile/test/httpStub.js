import { AxiosError, CanceledError } from 'axios';

const requestRejecters = [];

/** A route handler that refuses the request with the API's error body. */
export function refuseWith(status, body) {
  return () => {
    throw new AxiosError('Request failed', undefined, undefined, undefined, {
      status,
      data: body,
      headers: {},
    });
  };
}

export const refuseAsUnauthorized = refuseWith(401, { code: 'unauthorized', message: 'Please sign in.' });
export const refuseAsNotFound = refuseWith(404, { code: 'not_found', message: 'Not found.' });

/** A route handler for a server that cannot be reached. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Creates an axios adapter that responds from `routes`, keyed like `GET /events`. A route is a response body, or
 * a function from `{body, params}` to one. Any other request fails as if the phone were offline.
 */
export function createHttpStub(routes) {
  const requests = [];

  async function sendRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const handler = route in routes ? routes[route] : failWithNetworkError;
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: 200, data: JSON.stringify(data), headers: {}, config };
  }

  function sendCancellableRequest(config) {
    return new Promise((resolve, reject) => {
      requestRejecters.push(reject);
      sendRequest(config).then(resolve, reject);
    });
  }

  return { httpAdapter: sendCancellableRequest, requests };
}

/** Rejects the pending requests of every stub. Their inactivity timers would keep the Jest process alive. */
export function cancelPendingRequests() {
  for (const reject of requestRejecters.splice(0)) reject(new CanceledError());
}

/** Lists the bodies of the `requests` to `route`, such as `PATCH /me`. */
export function listRequestBodies(requests, route) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}
