import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createApplication,
  createRepresentativeRoutes,
  createSubmittedApplication,
} from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { openDeepLink, resumeApp } from '../../../../test/deviceEvents';
import { listRequestBodies } from '../../../../test/httpStub';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../../test/renderApp';
import { renderApplicationForm, resumeDraft, STEP_INDEXES } from '../../../../test/renderApplicationForm';
import { readStoredDraft, writeStoredDraft } from '../../../services/draftStorage';

test('a draft resumes after an offline restart', async () => {
  const path = 'events/1/apply';
  const { adapters } = await renderApp({ path, user: TEST_USER, routes: createRepresentativeRoutes() });
  await fillField('Circle name', 'New name');

  await restartApp(adapters, { path });

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('New name');
});

test('a second form that a link opens resumes the text of the first', async () => {
  await renderApplicationForm();
  await fillField('Circle name', 'New name');
  await openDeepLink('privacy');

  await openDeepLink('events/1/apply');

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('New name');
});

test('a copy that restarts a draft cancelled on another phone stays on step 1', async () => {
  const pastApplication = createSubmittedApplication({ id: 2, eventId: 2 });
  const newDraft = createApplication({ id: 3, days: [] });
  const routes = await resumeDraft('details');
  routes['GET /applications'] = { applications: [pastApplication] };
  await resumeApp();
  await pressButton('Copy from past application');
  Object.assign(routes, {
    'POST /applications': newDraft,
    'POST /applications/3/copy': { application: newDraft, cutRefusal: null },
    'GET /applications': { applications: [newDraft, pastApplication] },
  });

  await pressButton(/Summer Market/);

  await waitFor(async () =>
    expect(await readStoredDraft(TEST_USER.id, 1)).toMatchObject({ applicationId: 3, stepIndex: 0 }),
  );
});

describe('when the stored list lacks the application of the stored draft', () => {
  const path = 'events/1/apply';
  const storedDraft = {
    applicationId: 1,
    stepIndex: STEP_INDEXES.details,
    changes: { notes: 'Near a wall' },
  };
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await renderApp({ path, user: TEST_USER, routes: createRepresentativeRoutes() }));
    await screen.findByDisplayValue('夜間飛行社');
    await writeStoredDraft(TEST_USER.id, 1, storedDraft);
  });

  test('the draft resumes after the refresh', async () => {
    const response = createDeferred();
    await restartApp(adapters, { path, routes: { 'GET /applications': () => response.promise } });
    await screen.findByText(/offline/i);

    await act(async () => response.resolve({ applications: [createApplication()] }));

    expect(await screen.findByDisplayValue('Near a wall')).toBeVisible();
  });

  test('a failed refresh keeps the draft', async () => {
    await restartApp(adapters, { path, routes: {} });

    await screen.findByRole('button', { name: 'Try again' });
    expect(await readStoredDraft(TEST_USER.id, 1)).toEqual(storedDraft);
  });
});

describe('while the refresh of a stored draft hangs', () => {
  let response;

  function finishRefresh() {
    const snapshot = { ...createApplication().snapshot, name: 'Remote name', repName: 'Yuu' };
    return act(async () => response.resolve({ applications: [createApplication({ snapshot })] }));
  }

  beforeEach(async () => {
    const path = 'events/1/apply';
    const routes = createRepresentativeRoutes({ applications: [createApplication()] });
    const { adapters } = await renderApp({ path, user: TEST_USER, routes });
    await screen.findByText('Draft saved');
    response = createDeferred();
    await restartApp(adapters, { path, routes: { 'GET /applications': () => response.promise } });
    await screen.findByDisplayValue('夜間飛行社');
  });

  test('an untouched form takes the values that arrive', async () => {
    await finishRefresh();

    expect(await screen.findByDisplayValue('Remote name')).toBeVisible();
  });

  test('only the edited field of the circle info keeps its text', async () => {
    await fillField('Circle name', 'Typed name');

    await finishRefresh();

    expect(await screen.findByDisplayValue('Yuu')).toBeVisible();
    expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('Typed name');
  });
});

test('an unsent choice of a day that the organizer has removed is deselected', async () => {
  const storedDraft = { applicationId: 1, stepIndex: STEP_INDEXES.space, changes: { days: [2, 3] } };
  await writeStoredDraft(TEST_USER.id, 1, storedDraft);
  const routes = createRepresentativeRoutes({ applications: [createApplication({ days: [] })] });
  routes['PATCH /applications/1'] = createApplication({ days: [2] });
  const { requests } = await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  await screen.findByText('Step 2 of 6');

  await pressButton(/^Next/);

  await screen.findByText('Step 3 of 6');
  expect(listRequestBodies(requests, 'PATCH /applications/1')).toEqual([{ spaceType: 'single', days: [2] }]);
});

test('a saved step leaves no change on the device, although the server trims its text', async () => {
  const routes = await resumeDraft('circle');
  const savedDraft = createApplication({ snapshot: { ...createApplication().snapshot, name: 'New name' } });
  await fillField('Circle name', 'New name ');
  routes['PATCH /applications/1'] = savedDraft;
  routes['GET /applications'] = { applications: [savedDraft] };

  await pressButton(/^Next/);

  await waitFor(async () =>
    expect(await readStoredDraft(TEST_USER.id, 1)).toEqual({ applicationId: 1, stepIndex: 1, changes: {} }),
  );
});
