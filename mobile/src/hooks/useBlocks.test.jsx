import { act, waitFor } from '@testing-library/react-native';
import { REPRESENTATIVE_BLOCK, REPRESENTATIVE_ID } from '../../test/circlePageFixtures';
import { createDeferred } from '../../test/deferred';
import { failWithNetworkError } from '../../test/httpStub';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { useDataServices } from '../context/DataContext';
import { readUserResource } from '../database/userData';
import { useBlockedUsers, useBlockUser } from './useBlocks';

function useBlockData() {
  useBlockedUsers();
  return { blockUser: useBlockUser().mutateAsync, userDatabase: useDataServices().userDatabase };
}

test('a list that was requested before a block does not remove that block', async () => {
  const earlierResponse = createDeferred();
  const listBlocks = jest
    .fn(() => ({ blocks: [REPRESENTATIVE_BLOCK] }))
    .mockReturnValueOnce(earlierResponse.promise);
  const routes = { 'GET /blocks': listBlocks, 'POST /blocks': null };
  const { result } = await renderDataHook(useBlockData, { routes, user: TEST_USER });
  await waitFor(() => expect(listBlocks).toHaveBeenCalled());
  await act(() => result.current.blockUser({ userId: REPRESENTATIVE_ID, name: 'Yamada' }));

  await act(async () => earlierResponse.resolve({ blocks: [] }));

  const storedBlocks = await readUserResource(result.current.userDatabase, TEST_USER.id, 'blockedUsers');
  expect(storedBlocks).toEqual([REPRESENTATIVE_BLOCK]);
});

test('a block is stored even if the list refresh fails', async () => {
  const routes = { 'GET /blocks': failWithNetworkError, 'POST /blocks': null };
  const { result } = await renderDataHook(useBlockData, { routes, user: TEST_USER });

  await act(() => result.current.blockUser({ userId: REPRESENTATIVE_ID, name: 'Yamada', circleId: 1 }));

  const storedBlocks = await readUserResource(result.current.userDatabase, TEST_USER.id, 'blockedUsers');
  expect(storedBlocks).toMatchObject([{ userId: REPRESENTATIVE_ID, displayName: 'Yamada', circleId: 1 }]);
});
