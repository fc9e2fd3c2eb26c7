import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import axios from 'axios';
import { createFakeApiAdapters } from '.';
import openapi from '../../server/openapi.json';
import { TEST_LOGINS } from '../testLogins.mjs';
import { ROUTES } from './routes';

const ID = 900001;
const CHECK_EDIT = { participationId: ID, updatedAt: '2027-04-10T01:00:00.000Z', checked: true };
const ITEM_EDIT = {
  participationId: ID,
  updatedAt: '2027-04-10T01:00:00.000Z',
  itemId: '7b0e4a52-6f0b-4c57-9a55-0d3c8a1e2f64',
  title: 'New book',
};
const BODY_BY_ROUTE = {
  'post /auth/signup': { email: 'new@example.com', password: 'long-password', displayName: 'Aoi' },
  'post /auth/login': TEST_LOGINS.attendee,
  'patch /me': { displayName: 'Aoi' },
  'put /checks': { edits: [CHECK_EDIT] },
};

const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openapi, 'openapi');

function listSchemaErrors(responseDefinition, data) {
  const reference = responseDefinition.content?.['application/json'].schema.$ref;
  if (!reference) return data === undefined ? [] : ['the response must have no body'];
  return ajv.validate(`openapi${reference}`, data) ? [] : ajv.errors;
}

function createApi() {
  return axios.create({ adapter: createFakeApiAdapters().httpAdapter, validateStatus: () => true });
}

async function createSignedInApi() {
  const api = createApi();
  const { data: session } = await api.post('/auth/login', TEST_LOGINS.attendee);
  api.defaults.headers.Authorization = `Bearer ${session.token}`;
  return api;
}

test.each(Object.keys(ROUTES))('%s responds as server/openapi.json describes', async (route) => {
  const [method, path] = route.split(' ');
  const api = await createSignedInApi();
  await api.put('/checks', { edits: [CHECK_EDIT, ITEM_EDIT] });

  const { status, data } = await api.request({
    method,
    url: path.replace(/\{\w+\}/, ID),
    params: { eventId: ID, circleIds: `${ID}` },
    data: BODY_BY_ROUTE[route],
  });

  const { responses } = openapi.paths[path][method];
  expect(Object.keys(responses)).toContain(String(status));
  expect(listSchemaErrors(responses[status], data)).toEqual([]);
});

test('a request without a token gets 401 with the error body of the server', async () => {
  const { status, data } = await createApi().get('/checks');

  expect(status).toBe(401);
  expect(listSchemaErrors(openapi.paths['/checks'].get.responses.default, data)).toEqual([]);
});

test('a wrong password gets 422', async () => {
  const response = await createApi().post('/auth/login', { ...TEST_LOGINS.attendee, password: 'wrong' });

  expect(response).toMatchObject({ status: 422, data: { code: 'invalid_credentials' } });
});

test('an endpoint that the fake lacks gets 404', async () => {
  expect((await createApi().post('/media')).status).toBe(404);
});

test('the latest update of a field wins in any arrival order', async () => {
  const api = await createSignedInApi();

  await api.put('/checks', {
    edits: [{ participationId: ID, updatedAt: '2027-04-10T02:00:00.000Z', memo: 'new' }],
  });
  await api.put('/checks', { edits: [{ ...CHECK_EDIT, memo: 'old' }] });

  const { data } = await api.get('/checks', { params: { eventId: ID } });
  expect(data.checks).toMatchObject([{ checked: true, memo: 'new' }]);
});
