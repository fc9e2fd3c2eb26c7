/**
 * A small client of the server's HTTP API for the seed, the browser tests and the development panel.
 * Each method resolves to the response body, and rejects when the status is not 2xx.
 */
export function createClient(apiUrl, token) {
  async function sendRequest(method, path, { headers, body }) {
    const authorization = token && { Authorization: `Bearer ${token}` };
    const response = await fetch(apiUrl + path, { method, body, headers: { ...headers, ...authorization } });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  function sendJson(method, path, data) {
    const request = data
      ? { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(data) }
      : {};
    return sendRequest(method, path, request);
  }

  function postFile(path, content) {
    return sendRequest('POST', path, {
      headers: { 'Content-Type': 'application/octet-stream' },
      body: content,
    });
  }

  /** Resolves to the URL of the stored file. `query` is `{purpose}`, with `eventId` for a cut. */
  async function uploadMedia(bytes, query) {
    const body = new FormData();
    body.append('file', new Blob([bytes]), 'upload');
    const { url } = await sendRequest('POST', `/media?${new URLSearchParams(query)}`, { body });
    return url;
  }

  return {
    get: (path) => sendJson('GET', path),
    post: (path, data) => sendJson('POST', path, data),
    put: (path, data) => sendJson('PUT', path, data),
    patch: (path, data) => sendJson('PATCH', path, data),
    delete: (path) => sendJson('DELETE', path),
    postFile,
    uploadMedia,
  };
}

/** @typedef {{email: string, password: string, token: string, user: object, api: ReturnType<typeof createClient>}} Account */

async function createAccountClient(apiUrl, path, credentials) {
  const { token, user } = await createClient(apiUrl).post(path, credentials);
  return { ...credentials, token, user, api: createClient(apiUrl, token) };
}

/** @returns {Promise<Account>} */
export function signUp(apiUrl, { email, password, displayName }) {
  return createAccountClient(apiUrl, '/auth/signup', { email, password, displayName });
}

/** @returns {Promise<Account>} */
export function signIn(apiUrl, { email, password }) {
  return createAccountClient(apiUrl, '/auth/login', { email, password });
}
