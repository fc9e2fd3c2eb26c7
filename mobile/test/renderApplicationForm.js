import { screen } from '@testing-library/react-native';
import { writeStoredDraft } from '../src/services/draftStorage';
import { createApplication, createRepresentativeRoutes } from './circleFixtures';
import { renderApp, TEST_USER } from './renderApp';

export const STEP_INDEXES = { circle: 0, space: 1, cut: 2, details: 3, review: 4 };

/** Opens the form with the `data` of `createRepresentativeRoutes`. Resolves to the routes of the HTTP stub. */
export async function renderApplicationForm(data) {
  const routes = createRepresentativeRoutes(data);
  await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  return routes;
}

/** Opens a draft with `fields` at `stepName`. Resolves to the routes of the HTTP stub. */
export async function resumeDraft(stepName, fields) {
  await writeStoredDraft(TEST_USER.id, 1, {
    applicationId: 1,
    stepIndex: STEP_INDEXES[stepName],
    changes: {},
  });
  const routes = await renderApplicationForm({ applications: [createApplication(fields)] });
  await screen.findByText('Draft saved');
  return routes;
}
