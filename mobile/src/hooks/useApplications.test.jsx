import { act } from '@testing-library/react-native';
import { failAsyncStorageRemovals } from '../../test/asyncStorage';
import { createApplication } from '../../test/circleFixtures';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { useCancelApplication } from './useApplications';

test('a cancellation succeeds although its stored draft cannot be removed', async () => {
  const routes = { 'POST /applications/1/cancel': createApplication({ status: 'cancelled' }) };
  const { result } = await renderDataHook(useCancelApplication, { routes, user: TEST_USER });
  jest.spyOn(console, 'warn').mockImplementation();
  failAsyncStorageRemovals();

  const application = await act(() => result.current.mutateAsync(createApplication()));

  expect(application.status).toBe('cancelled');
});
