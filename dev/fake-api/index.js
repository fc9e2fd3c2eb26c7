import { createAccounts } from './accounts';
import { NOT_FOUND, settleResponse } from './responses';
import { ROUTES } from './routes';

function handleRequest(accounts, { method, url, headers, params, data }) {
  for (const [route, handleRoute] of Object.entries(ROUTES)) {
    const match = `${method} ${url}`.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>\\d+)')}$`);
    if (!match) continue;

    const account = accounts.find(({ token }) => headers.Authorization === `Bearer ${token}`);
    return handleRoute({
      accounts,
      account,
      params: { ...params, ...match.groups },
      body: data && JSON.parse(data),
    });
  }
  return NOT_FOUND;
}

/** Returns the adapters that replace the server. Their state lasts until the app reloads. */
export function createFakeApiAdapters() {
  const accounts = createAccounts();
  return {
    httpAdapter: async (config) => settleResponse(config, handleRequest(accounts, config)),
    openSocket: () => ({ send() {}, close() {} }),
  };
}
