import { screen, waitFor } from '@testing-library/react-native';
import {
  CIRCLE_DETAIL,
  CIRCLE_PATH,
  createCirclePageRoutes,
  REPRESENTATIVE_ID,
} from '../../../test/circlePageFixtures';
import {
  failWithNetworkError,
  listRequestBodies,
  refuseAsUnauthorized,
  refuseWith,
} from '../../../test/httpStub';
import { fillField, pressButton, pressButtonTwice, submitSignInForm } from '../../../test/interactions';
import { AUTHOR_ID, createMessage, createMessagePage } from '../../../test/messageFixtures';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';
import { renderCircle } from '../../../test/renderCircle';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/mocks/expoCrypto'));

async function sendMessage(body) {
  await pressButton('Write a message');
  await fillField('Your message', body);
  await pressButton('Send');
}

test('a sent message of 300 characters shows on the page', async () => {
  const messages = [];
  function addMessage({ body }) {
    messages.push(createMessage(body));
    return messages[0];
  }
  await renderCircle({
    'GET /circles/1/messages': () => createMessagePage(messages),
    'POST /circles/1/messages': addMessage,
  });

  await sendMessage('𠮷'.repeat(300));

  expect(await screen.findByText('𠮷'.repeat(300))).toBeVisible();
});

test('a message of 301 characters is refused with the limit', async () => {
  await renderCircle();

  await sendMessage('𠮷'.repeat(301));

  expect(await screen.findByText('Use at most 300 characters.')).toBeVisible();
});

test('a double tap on Send posts one message', async () => {
  const { requests } = await renderCircle({ 'POST /circles/1/messages': createMessage({ id: 2 }) });
  await pressButton('Write a message');
  await fillField('Your message', 'Hello');

  await pressButtonTwice('Send');

  await screen.findByRole('button', { name: 'Write a message' });
  expect(listRequestBodies(requests, 'POST /circles/1/messages')).toEqual([{ body: 'Hello' }]);
});

test('a message sent again after a failure has the same idempotency key', async () => {
  const { requests } = await renderCircle({ 'POST /circles/1/messages': failWithNetworkError });
  await sendMessage('Hello');
  await screen.findByText(/could not be reached/);

  await pressButton('Send');

  const listKeys = () => requests.map(({ params }) => params?.idempotencyKey).filter(Boolean);
  await waitFor(() => expect(listKeys()).toHaveLength(2));
  expect(new Set(listKeys()).size).toBe(1);
});

test('a refused message keeps its text', async () => {
  const refusal = refuseWith(403, { code: 'message_not_accepted', message: 'Not accepted.' });
  await renderCircle({ 'POST /circles/1/messages': refusal });

  await sendMessage('Hello');

  await screen.findByText('Not accepted.');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello');
});

test('writing while signed out continues after Sign in', async () => {
  await renderCircle({ 'POST /auth/login': { token: 'new-token', user: TEST_USER } }, null);
  await pressButton('Write a message');

  await submitSignInForm();

  expect(await screen.findByLabelText('Your message')).toBeVisible();
});

test('the failure of a message is not shown to another user who signs in', async () => {
  await renderCircle({
    'POST /circles/1/messages': refuseAsUnauthorized,
    'POST /auth/login': { token: 'new-token', user: { ...TEST_USER, id: AUTHOR_ID } },
  });
  await sendMessage('Hello');

  await submitSignInForm();

  await screen.findByLabelText('Your message');
  expect(screen.queryByText(/Try once more/)).toBeNull();
});

test('writing is dropped if the representative signs in', async () => {
  const user = { ...TEST_USER, id: REPRESENTATIVE_ID };
  await renderCircle({ 'POST /auth/login': { token: 'new-token', user } }, null);
  await screen.findByText('We draw cities at night.');
  await pressButton('Write a message');

  await submitSignInForm();

  expect(await screen.findByRole('button', { name: 'Reply to Aoi' })).toBeVisible();
});

test('the messages of an opened circle show after an offline restart', async () => {
  const { adapters } = await renderCircle();
  await screen.findByText('Will you bring postcards?');

  await restartApp(adapters, { path: CIRCLE_PATH });

  expect(await screen.findByText('Will you bring postcards?')).toBeVisible();
});

test('the messages of a checked circle that was never opened show offline', async () => {
  const routes = createCirclePageRoutes({ 'GET /events/1/circle-details': { circles: [CIRCLE_DETAIL] } });
  const { adapters, requests } = await renderApp({ path: 'events/1/checks', user: TEST_USER, routes });
  await waitFor(() => expect(listRequestBodies(requests, 'GET /circles/1/messages')).toHaveLength(1));

  await restartApp(adapters, { path: CIRCLE_PATH });

  expect(await screen.findByText('Will you bring postcards?')).toBeVisible();
});

test('the author can delete a message', async () => {
  const messages = [createMessage()];
  const routes = {
    'GET /circles/1/messages': () => createMessagePage(messages),
    'DELETE /messages/1': () => messages.pop(),
  };
  await renderCircle(routes, { ...TEST_USER, id: AUTHOR_ID });
  await pressButton('Options for the message from Aoi');

  await pressButton('Delete message');
  await pressButton('Delete');

  expect(await screen.findByText('No messages yet.')).toBeVisible();
});

describe('if the refresh after a change fails', () => {
  async function renderOwnMessage() {
    const routes = createCirclePageRoutes({
      'POST /circles/1/messages': ({ body }) => createMessage({ id: 2, ...body }),
      'DELETE /messages/1': null,
    });
    const device = await renderApp({ path: CIRCLE_PATH, user: { ...TEST_USER, id: AUTHOR_ID }, routes });
    await screen.findByText('Will you bring postcards?');
    routes['GET /circles/1/messages'] = failWithNetworkError;
    return device;
  }

  async function deleteMessage() {
    await pressButton('Options for the message from Aoi');
    await pressButton('Delete message');
    await pressButton('Delete');
  }

  test('a sent message shows', async () => {
    await renderOwnMessage();

    await sendMessage('Hello');

    expect(await screen.findByText('Hello')).toBeVisible();
  });

  test('a deleted message is gone', async () => {
    await renderOwnMessage();

    await deleteMessage();

    expect(await screen.findByText('No messages yet.')).toBeVisible();
  });

  test('a deleted message is still gone after an offline restart', async () => {
    const { adapters } = await renderOwnMessage();
    await deleteMessage();
    await screen.findByText('The latest messages need a connection.');

    await restartApp(adapters, { path: CIRCLE_PATH });

    expect(await screen.findByText('No messages yet.')).toBeVisible();
  });
});

test('another attendee cannot delete a message', async () => {
  await renderCircle();

  await pressButton('Options for the message from Aoi');

  await screen.findByText('Report message');
  expect(screen.queryByText('Delete message')).not.toBeOnTheScreen();
});

test('blocking an author hides their downloaded messages', async () => {
  const blocks = [];
  await renderCircle({
    'GET /blocks': { blocks },
    'POST /blocks': ({ body }) => blocks.push({ userId: body.blockedUserId, circleId: null }),
  });
  await pressButton('Options for the message from Aoi');

  await pressButton('Block Aoi');
  await pressButton('Block');

  expect(await screen.findByText('No messages yet.')).toBeVisible();
});

async function signInFromBlockAction(user) {
  const routes = createCirclePageRoutes({ 'POST /auth/login': { token: 'new-token', user } });
  await renderApp({ path: CIRCLE_PATH, routes });
  await pressButton('Options for the message from Aoi');
  await pressButton('Block Aoi');
  await submitSignInForm();
}

test('a block that needed a sign-in continues with its confirmation', async () => {
  await signInFromBlockAction(TEST_USER);

  expect(await screen.findByRole('button', { name: 'Block' })).toBeVisible();
});

test('a block is dropped if the author of the message signs in', async () => {
  await signInFromBlockAction({ ...TEST_USER, id: AUTHOR_ID });
  await screen.findByRole('button', { name: 'Options for the message from Aoi' });

  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

test('older messages load from the cursor of the previous page', async () => {
  const firstPage = createMessagePage([createMessage({ id: 9 })], 9);
  const secondPage = createMessagePage([createMessage({ id: 4, body: 'See you in spring.' })]);
  const routes = createCirclePageRoutes({
    'GET /circles/1/messages': ({ params }) => (params.cursor === 9 ? secondPage : firstPage),
  });
  await renderApp({ path: `${CIRCLE_PATH}/messages`, routes });

  await pressButton('Show older messages');

  expect(await screen.findByText('See you in spring.')).toBeVisible();
});
