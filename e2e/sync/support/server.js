import axios, { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '@meguri/common/api/client';
import { fetchChecks } from '../../../mobile/src/services/checks';

const testServer = JSON.parse(process.env.SYNC_TEST_SERVER);
export const { databaseUrl, eventId, participationIds } = testServer;

/** The axios adapter of a working network. */
export const sendRequest = axios.getAdapter('http');

export async function dropRequest() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export async function dropResponse(config) {
  await sendRequest(config);
  return dropRequest();
}

export function createApi(token, httpAdapter = sendRequest) {
  return createApiClient({
    apiUrl: testServer.url,
    httpAdapter,
    token,
    getLanguage: () => 'en',
    onUnauthorized: () => {},
  });
}

export async function createAccount() {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct-password' };
  const { data: session } = await createApi().post('/auth/signup', {
    ...credentials,
    displayName: 'Attendee',
  });
  return { ...session, credentials };
}

/** Returns the account's `{checks, items}` as the server holds them. */
export function fetchServerRecords(account) {
  return fetchChecks(createApi(account.token), eventId);
}
