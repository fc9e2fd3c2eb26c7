import { screen } from '@testing-library/react-native';
import { CIRCLE_PATH, createCirclePageRoutes } from '../../../test/circlePageFixtures';
import { listRequestBodies } from '../../../test/httpStub';
import { pressButton, pressControl } from '../../../test/interactions';
import { createMessage, createMessagePage } from '../../../test/messageFixtures';
import { renderApp, TEST_USER } from '../../../test/renderApp';

async function openReplyReport() {
  const message = createMessage({ id: 5, reply: { body: 'Buy it.', createdAt: '2027-01-06T03:00:00Z' } });
  const routes = createCirclePageRoutes({
    'GET /circles/1/messages': createMessagePage([message]),
    'POST /reports': null,
  });
  const device = await renderApp({ path: CIRCLE_PATH, user: TEST_USER, routes });
  await pressButton('Options for the message from Aoi');
  await pressButton('Report reply');
  return device;
}

test('a reply is reported by the ID of its message', async () => {
  const { requests } = await openReplyReport();

  await pressControl('radio', 'Spam or advertising');
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(listRequestBodies(requests, 'POST /reports')).toMatchObject([{ targetType: 'reply', targetId: 5 }]);
});

test('a report needs a reason', async () => {
  await openReplyReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});
