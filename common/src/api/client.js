import axios from 'axios';
import { convertToApiError } from './errors.js';
import { sendWithInactivityTimeout } from './inactivityTimeout.js';

/**
 * Creates the HTTP client of one session. `token` is fixed, so work that began for one user can never be
 * sent as another. Every failure rejects with an `ApiError`.
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient({ apiUrl, httpAdapter, token, getLanguage, onUnauthorized }) {
  const api = axios.create({
    baseURL: apiUrl,
    adapter: (config) => sendWithInactivityTimeout(httpAdapter, config),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  api.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  api.interceptors.response.use(undefined, (error) => {
    const apiError = convertToApiError(error);
    if (apiError.status === 401 && token) onUnauthorized();
    throw apiError;
  });
  return api;
}
