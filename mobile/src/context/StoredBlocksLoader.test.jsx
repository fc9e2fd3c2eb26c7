import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../test/deferred';
import { renderApp, TEST_USER } from '../../test/renderApp';

test('no screen shows until the stored blocks have been read', async () => {
  const openDatabase = jest.fn(() => createDeferred().promise);

  await renderApp({ user: TEST_USER, adapters: { sqlite: { openDatabase } } });

  await waitFor(() => expect(openDatabase).toHaveBeenCalledWith('user.db'));
  expect(screen.queryByRole('tab', { name: 'Events' })).toBeNull();
});
