import { screen } from '@testing-library/react-native';
import { createRepresentativeRoutes, createSubmittedApplication } from './circleFixtures';
import { renderApp, TEST_USER } from './renderApp';

/** Opens a submitted application with `fields`. Resolves to the routes of the HTTP stub. */
export async function renderApplication(fields) {
  const routes = createRepresentativeRoutes({ applications: [createSubmittedApplication(fields)] });
  await renderApp({ path: 'applications/1', user: TEST_USER, routes });
  await screen.findByText('Submitted');
  return routes;
}
