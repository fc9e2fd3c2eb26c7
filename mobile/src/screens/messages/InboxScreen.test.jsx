import { screen, waitFor } from '@testing-library/react-native';
import { listRequestBodies } from '../../../test/httpStub';
import { fillField, pressButton } from '../../../test/interactions';
import { CIRCLE_DETAIL, createMessage, createMessagePage } from '../../../test/messageFixtures';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const REPLIED_AT = '2027-01-06T03:00:00Z';

/** The stub answers with the current content of `messages`. */
function renderInbox(messages, routes, path = 'my-circle/messages') {
  return renderApp({
    path,
    user: TEST_USER,
    routes: { 'GET /me/messages': () => createMessagePage(messages), ...routes },
  });
}

test('My circle counts a message that arrives live', async () => {
  const messages = [createMessage({ isUnread: true })];
  const { sendLiveUpdate } = await renderInbox(
    messages,
    { 'GET /me/circle': { circle: CIRCLE_DETAIL } },
    'my-circle',
  );
  await screen.findByText('1 unread');

  messages.unshift(createMessage({ id: 2, isUnread: true }));
  await sendLiveUpdate({ type: 'messages' });

  expect(await screen.findByText('2 unread')).toBeVisible();
});

test('the My circle tab includes the unread count in its label', async () => {
  const routes = { 'GET /me/circle': { circle: CIRCLE_DETAIL } };
  await renderInbox([createMessage({ isUnread: true })], routes, 'my-circle');

  expect(await screen.findByRole('tab', { name: 'My circle, 1 unread' })).toBeVisible();
});

test('opening the inbox marks messages as read up to the newest one', async () => {
  const messages = [createMessage({ id: 8, isUnread: true }), createMessage({ id: 3, isUnread: true })];

  const { requests } = await renderInbox(messages, { 'POST /me/messages/read': null });

  await waitFor(() =>
    expect(listRequestBodies(requests, 'POST /me/messages/read')).toEqual([{ lastMessageId: 8 }]),
  );
});

test('a message keeps its badge after it is marked as read', async () => {
  const messages = [createMessage({ isUnread: true })];
  const markRead = () => Object.assign(messages[0], { isUnread: false, body: 'Read by now' });

  await renderInbox(messages, { 'POST /me/messages/read': markRead });

  await screen.findByText('Read by now');
  expect(screen.getByText('New')).toBeVisible();
});

test('a reply shows below its message', async () => {
  const message = createMessage();
  const addReply = ({ body }) => Object.assign(message, { reply: { ...body, createdAt: REPLIED_AT } });
  await renderInbox([message], { 'POST /messages/1/reply': addReply });
  await pressButton('Reply to Aoi');

  await fillField('Your reply', 'Yes, two designs.');
  await pressButton('Send');

  expect(await screen.findByText('Yes, two designs.')).toBeVisible();
});

test('deleting a reply allows a new one', async () => {
  const message = createMessage({ reply: { body: 'Yes.', createdAt: REPLIED_AT } });
  await renderInbox([message], { 'DELETE /messages/1/reply': () => Object.assign(message, { reply: null }) });
  await pressButton('Options for the message from Aoi');

  await pressButton('Delete my reply');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Reply to Aoi' })).toBeVisible();
});

test('an unreachable inbox loads on retry', async () => {
  const routes = {};
  await renderApp({ path: 'my-circle/messages', user: TEST_USER, routes });
  await screen.findByText('No connection');

  routes['GET /me/messages'] = createMessagePage([]);
  await pressButton('Try again');

  expect(await screen.findByText('No messages yet')).toBeVisible();
});
