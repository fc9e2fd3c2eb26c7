import { createApiClient } from '@meguri/common/api/client';
import { createChecksResponse } from '../../../test/catalogFixtures';
import {
  createHttpStub,
  failWithNetworkError,
  refuseAsUnauthorized,
  refuseWith,
} from '../../../test/httpStub';
import { createTestSqlite } from '../../../test/sqlite';
import { readChecklist } from '../../database/checklists';
import { createDatabases } from '../../database/schema';
import { createChecklistStore } from './checklistStore';
import { createServerClock } from './serverClock';
import { createSyncEngine } from './syncEngine';

const EVENT_ID = 1;
const USER_ID = 'user-1';

let routes;
let requests;
let userDatabase;
let store;
let engine;

beforeEach(async () => {
  routes = { 'GET /checks': () => createChecksResponse(), 'PUT /checks': { rejections: [] } };
  const httpStub = createHttpStub(routes);
  ({ requests } = httpStub);
  ({ userDatabase } = createDatabases(createTestSqlite()));
  const api = createApiClient({ httpAdapter: httpStub.httpAdapter, getLanguage: () => 'en' });
  const clock = createServerClock(userDatabase);
  store = createChecklistStore({ userDatabase, userId: USER_ID, clock });
  engine = createSyncEngine({ api, store, clock, getRetryDelay: (failureCount) => failureCount * 1000 });
  await queueEdits(1);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function queueEdits(editCount) {
  const changes = Array.from({ length: editCount }, () => ({
    participationId: 1,
    fields: { checked: true },
  }));
  return store.applyAction(EVENT_ID, () => changes);
}

function listMethods() {
  return requests.map((request) => request.route.split(' ')[0]);
}

function readStoredChecklist() {
  return readChecklist(userDatabase, { userId: USER_ID, eventId: EVENT_ID });
}

test('a sync pulls, sends in batches and pulls again', async () => {
  await queueEdits(1000);

  await engine.syncEvent(EVENT_ID);

  expect(listMethods()).toEqual(['GET', 'PUT', 'PUT', 'GET']);
});

test('requests made during a sync start one more sync afterwards', async () => {
  await Promise.all([engine.syncEvent(EVENT_ID), engine.syncEvent(EVENT_ID), engine.syncEvent(EVENT_ID)]);

  expect(listMethods()).toEqual(['GET', 'PUT', 'GET', 'GET']);
});

test('joining a sync in progress starts no other', async () => {
  await Promise.all([engine.syncEvent(EVENT_ID), engine.joinSync(EVENT_ID)]);

  expect(listMethods()).toEqual(['GET', 'PUT', 'GET']);
});

test('a hanging event does not delay another', async () => {
  routes['GET /checks'] = ({ params }) =>
    params.eventId === 2 ? new Promise(() => {}) : createChecksResponse();
  engine.syncEvent(2);

  expect(await engine.syncEvent(EVENT_ID)).toEqual({ error: null });
});

test('each failure is retried after a longer delay', async () => {
  routes['GET /checks'] = failWithNetworkError;
  await engine.syncEvent(EVENT_ID);

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 2999);

  expect(requests).toHaveLength(3);
});

test('a 404, as from a proxy during a deployment, is retried', async () => {
  routes['GET /checks'] = refuseWith(404, '<html>Not found</html>');
  await engine.syncEvent(EVENT_ID);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listMethods()).toEqual(['GET', 'GET']);
});

test('a 401 is not retried', async () => {
  routes['PUT /checks'] = refuseAsUnauthorized;
  await engine.syncEvent(EVENT_ID);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listMethods()).toEqual(['GET', 'PUT']);
});

test('a 401 keeps the queue', async () => {
  routes['PUT /checks'] = refuseAsUnauthorized;

  await engine.syncEvent(EVENT_ID);

  expect((await readStoredChecklist()).queue).toHaveLength(1);
});

test('a 200 from a Wi-Fi sign-in page acknowledges nothing', async () => {
  routes['PUT /checks'] = '<html>Accept the terms</html>';

  await engine.syncEvent(EVENT_ID);

  expect((await readStoredChecklist()).queue).toHaveLength(1);
});

test('an edit rejected for its timestamp is sent again only after a pull', async () => {
  routes['PUT /checks'] = {
    rejections: [{ index: 0, code: 'timestamp_in_future', message: 'Check the clock.' }],
  };
  await engine.syncEvent(EVENT_ID);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listMethods()).toEqual(['GET', 'PUT', 'GET', 'PUT']);
});

test('a response that arrives after the engine stopped is not stored', async () => {
  routes['GET /checks'] = () => {
    engine.stopSync();
    return createChecksResponse([{ participationId: 2 }]);
  };

  await engine.syncEvent(EVENT_ID);

  expect((await readStoredChecklist()).synced.checks).toEqual({});
});
