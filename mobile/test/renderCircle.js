import { CIRCLE_PATH, createCirclePageRoutes } from './circlePageFixtures';
import { renderApp, TEST_USER } from './renderApp';

/** Opens a circle's page as `user`. `routes` overrides those of `createCirclePageRoutes`. */
export function renderCircle(routes, user = TEST_USER) {
  return renderApp({ path: CIRCLE_PATH, user, routes: createCirclePageRoutes(routes) });
}
