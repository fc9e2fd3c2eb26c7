import { screen } from '@testing-library/react-native';
import { REPRESENTATIVE_BLOCK, REPRESENTATIVE_ID } from '../../../test/circlePageFixtures';
import { failWithNetworkError, refuseWith } from '../../../test/httpStub';
import { pressButton } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

function renderBlockedUsers(routes) {
  return renderApp({ path: 'settings/blocked-users', user: TEST_USER, routes });
}

test('unblocking removes the user from the list', async () => {
  const blocks = [REPRESENTATIVE_BLOCK];
  await renderBlockedUsers({
    'GET /blocks': { blocks },
    [`DELETE /blocks/${REPRESENTATIVE_ID}`]: () => blocks.pop(),
  });

  await pressButton('Unblock Yamada');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

test('unblocking offline keeps the block', async () => {
  await renderBlockedUsers({ 'GET /blocks': { blocks: [REPRESENTATIVE_BLOCK] } });

  await pressButton('Unblock Yamada');

  await screen.findByText(/Check your connection and try again/);
  expect(screen.getByText('Yamada')).toBeVisible();
});

test('unblocking removes the user even if the list refresh fails', async () => {
  const listBlocks = jest.fn(failWithNetworkError).mockReturnValueOnce({ blocks: [REPRESENTATIVE_BLOCK] });
  await renderBlockedUsers({ 'GET /blocks': listBlocks, [`DELETE /blocks/${REPRESENTATIVE_ID}`]: null });

  await pressButton('Unblock Yamada');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

test('unblocking removes the user even if its response is lost', async () => {
  const blocks = [REPRESENTATIVE_BLOCK];
  function deleteBlockWithoutResponse() {
    blocks.pop();
    failWithNetworkError();
  }
  await renderBlockedUsers({
    'GET /blocks': { blocks },
    [`DELETE /blocks/${REPRESENTATIVE_ID}`]: deleteBlockWithoutResponse,
  });

  await pressButton('Unblock Yamada');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

test('the stored list says why it could not be refreshed', async () => {
  const { adapters } = await renderBlockedUsers({ 'GET /blocks': { blocks: [REPRESENTATIVE_BLOCK] } });
  await screen.findByText('Yamada');
  const routes = { 'GET /blocks': refuseWith(500, { code: 'internal', message: 'Server error.' }) };

  await restartApp(adapters, { path: 'settings/blocked-users', routes });

  await screen.findByText('Yamada');
  expect(await screen.findByText('Server error.')).toBeVisible();
});
