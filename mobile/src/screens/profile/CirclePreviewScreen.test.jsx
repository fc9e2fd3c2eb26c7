import { screen } from '@testing-library/react-native';
import { createRepresentativeRoutes, createSubmittedApplication } from '../../../test/circleFixtures';
import { failWithNetworkError } from '../../../test/httpStub';
import { renderApp, TEST_USER } from '../../../test/renderApp';

test('the preview shows the assigned space even if the event list fails to load', async () => {
  const participations = [{ id: 1, day: 1, spaceCode: 'East A-01a', productCount: 0 }];
  const applications = [createSubmittedApplication({ status: 'accepted', participations })];
  const routes = { ...createRepresentativeRoutes({ applications }), 'GET /events': failWithNetworkError };

  await renderApp({ path: 'my-circle/preview', user: TEST_USER, routes });

  expect(await screen.findByText('East A-01a')).toBeVisible();
});
