import { act, screen, waitFor } from '@testing-library/react-native';
import { CIRCLE_DETAIL } from '../../../test/circlePageFixtures';
import { createDeferred } from '../../../test/deferred';
import { failWithNetworkError, listRequestBodies, refuseAsNotFound } from '../../../test/httpStub';
import { fillField, pressButton } from '../../../test/interactions';
import { createMessage, createMessagePage } from '../../../test/messageFixtures';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const REPLIED_AT = '2027-01-06T03:00:00Z';

/** The stub responds with the current content of `messages`. */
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

test('a message that arrives during the first download is listed', async () => {
  const response = createDeferred();
  const listMessages = jest.fn(() => response.promise);
  const { sendLiveUpdate } = await renderInbox([], { 'GET /me/messages': listMessages });
  await screen.findByText('Sent to your circle');

  listMessages.mockReturnValue(createMessagePage([createMessage({ body: 'Any stickers left?' })]));
  await sendLiveUpdate({ type: 'messages' });
  await act(async () => response.resolve(createMessagePage([])));

  expect(await screen.findByText('Any stickers left?')).toBeVisible();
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

test('deleting a message that its author has deleted removes it', async () => {
  const messages = [createMessage()];
  await renderInbox(messages, {
    'DELETE /messages/1': refuseAsNotFound,
  });
  await pressButton('Options for the message from Aoi');
  await pressButton('Delete message');
  messages.pop();

  await pressButton('Delete');

  expect(await screen.findByText('No messages yet')).toBeVisible();
});

describe('if the refresh after a change fails', () => {
  /** `route` responds with `responseBody`, and the inbox is unreachable from then on. */
  function renderUntilChange(message, route, responseBody) {
    const listMessages = jest.fn(() => createMessagePage([message]));
    function handleChange() {
      listMessages.mockImplementation(failWithNetworkError);
      return responseBody;
    }
    return renderInbox([], { 'GET /me/messages': listMessages, [route]: handleChange });
  }

  const repliedMessage = createMessage({ reply: { body: 'Yes.', createdAt: REPLIED_AT } });

  test('a sent reply shows', async () => {
    await renderUntilChange(createMessage(), 'POST /messages/1/reply', repliedMessage);
    await pressButton('Reply to Aoi');

    await fillField('Your reply', 'Yes.');
    await pressButton('Send');

    expect(await screen.findByText('Yes.')).toBeVisible();
  });

  test('a deleted reply is gone', async () => {
    await renderUntilChange(repliedMessage, 'DELETE /messages/1/reply', null);
    await pressButton('Options for the message from Aoi');

    await pressButton('Delete my reply');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Reply to Aoi' })).toBeVisible();
  });

  test('the messages that were read are no longer counted', async () => {
    await renderUntilChange(createMessage({ isUnread: true }), 'POST /me/messages/read', null);
    await screen.findByText('The latest messages need a connection.');

    await pressButton('Back');

    expect(await screen.findByLabelText('My circle')).toBeVisible();
  });
});

test('an unreachable inbox loads on retry', async () => {
  const routes = {};
  await renderApp({ path: 'my-circle/messages', user: TEST_USER, routes });
  await screen.findByText('No connection');

  routes['GET /me/messages'] = createMessagePage([]);
  await pressButton('Try again');

  expect(await screen.findByText('No messages yet')).toBeVisible();
});
