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

test('the preview says that the circle is hidden after a deletion request', async () => {
  const user = { ...TEST_USER, deletionRequestedAt: '2027-01-10T00:00:00Z' };
  const routes = { ...createRepresentativeRoutes(), 'GET /me': user };

  await renderApp({ path: 'my-circle/preview', user, routes });

  expect(await screen.findByText('Your profile, artworks, products and messages are hidden.')).toBeVisible();
});
