import { screen } from '@testing-library/react-native';
import { createRepresentativeRoutes, createSubmittedApplication } from '../../../test/circleFixtures';
import { pressButton } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';
import { renderApplication } from '../../../test/renderApplication';

test('an unpaid application is cancelled after a confirmation', async () => {
  const routes = await renderApplication();
  const cancelled = createSubmittedApplication({ status: 'cancelled', cancelledAt: '2027-01-03T00:00:00Z' });
  routes['POST /applications/1/cancel'] = () => {
    routes['GET /applications'] = { applications: [cancelled] };
    return cancelled;
  };

  await pressButton('Cancel application');
  await pressButton('Yes, cancel it');

  expect(await screen.findByRole('listitem', { name: /Cancelled/ })).toBeVisible();
});

test('a paid application cannot be cancelled', async () => {
  await renderApplication({ status: 'paid', paidAt: '2027-01-03T00:00:00Z' });

  expect(screen.queryByText('Cancel application')).toBeNull();
});

test("a link to another user's application shows that it was not found", async () => {
  await renderApp({ path: 'applications/2', user: TEST_USER, routes: createRepresentativeRoutes() });

  expect(await screen.findByText('Not found')).toBeVisible();
});
