import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createEventsResponse, TEST_EVENT } from '../../../../test/catalogFixtures';
import {
  createApplication,
  createRepresentativeRoutes,
  createSubmittedApplication,
  OPEN_EVENT,
} from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { changeAppState, openDeepLink } from '../../../../test/deviceEvents';
import { listRequestBodies, refuseWith } from '../../../../test/httpStub';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../../test/renderApp';
import { readStoredDraft, writeStoredDraft } from '../../../services/draftStorage';

const STEP_INDEXES = { circle: 0, space: 1, cut: 2, details: 3, review: 4 };

async function renderForm(data) {
  const routes = createRepresentativeRoutes(data);
  await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  return routes;
}

async function resumeDraft(stepName, fields) {
  await writeStoredDraft(TEST_USER.id, 1, {
    applicationId: 1,
    stepIndex: STEP_INDEXES[stepName],
    changes: {},
  });
  const routes = await renderForm({ applications: [createApplication(fields)] });
  await screen.findByText('Draft saved');
  return routes;
}

async function submitFreeApplication() {
  const routes = await resumeDraft('review', { feeYen: 0 });
  const paidApplication = createSubmittedApplication({ status: 'paid', feeYen: 0 });
  routes['POST /applications/1/submit'] = paidApplication;
  routes['GET /applications'] = { applications: [paidApplication] };
  await pressButton('Submit application');
  await screen.findByText('Application submitted');
}

test('step 1 is prefilled from the profile', async () => {
  await renderForm();

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('夜間飛行社');
});

test('step 1 creates the application and continues to step 2', async () => {
  const routes = await renderForm();
  await screen.findByText('Step 1 of 6');
  Object.assign(routes, {
    'POST /applications': createApplication(),
    'PATCH /applications/1': createApplication(),
    'GET /applications': { applications: [createApplication()] },
  });

  await pressButton(/^Next/);

  expect(await screen.findByText('Step 2 of 6')).toBeVisible();
});

test('a submitted application opens in place of the form', async () => {
  await renderForm({ applications: [createSubmittedApplication()] });

  expect(await screen.findByText('Cancel application')).toBeVisible();
});

test('a submitted application that loads behind a deep link does not replace the linked screen', async () => {
  const response = createDeferred();
  const routes = { ...createRepresentativeRoutes(), 'GET /applications': () => response.promise };
  await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  await screen.findByRole('heading', { name: 'Apply as circle' });
  await openDeepLink('privacy');

  await act(async () => response.resolve({ applications: [createSubmittedApplication()] }));
  await waitFor(() =>
    expect(screen.queryByText('Apply as circle', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );

  expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  await pressButton('Back');
  expect(await screen.findByText('Cancel application')).toBeVisible();
});

test('an event that takes no applications shows no form', async () => {
  await renderForm({ event: TEST_EVENT });

  expect(await screen.findByText('Applications are closed')).toBeVisible();
});

test('an event that takes no applications links to its circles', async () => {
  await renderForm({ event: TEST_EVENT });

  await pressButton('Browse circles');

  expect(await screen.findByRole('tab', { name: 'Circles' })).toBeSelected();
});

test('the form opens when applications were enabled after the event list was loaded', async () => {
  const routes = createRepresentativeRoutes({ event: TEST_EVENT });
  await renderApp({ user: TEST_USER, routes });
  await screen.findByText('Coming up');
  Object.assign(routes, createRepresentativeRoutes());

  await openDeepLink('events/1/apply');

  expect(await screen.findByLabelText('Circle name')).toBeVisible();
});

test('a draft resumes after an offline restart', async () => {
  const path = 'events/1/apply';
  const { adapters } = await renderApp({ path, user: TEST_USER, routes: createRepresentativeRoutes() });
  await fillField('Circle name', 'New name');

  await restartApp(adapters, { path });

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('New name');
});

test('a second form that a link opens resumes the text of the first', async () => {
  await renderForm();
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
  await changeAppState('background');
  await changeAppState('active');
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

test("the genre defaults to the circle's, which the first step has just set", async () => {
  const savedDraft = createApplication({ genre: '' });
  const routes = await resumeDraft('circle', { genre: '', snapshot: { ...savedDraft.snapshot, genre: '' } });
  Object.assign(routes, {
    'PATCH /applications/1': savedDraft,
    'GET /applications': { applications: [savedDraft] },
  });
  await fillField('Main genre (optional)', 'Comics');

  for (const stepNumber of [2, 3, 4]) {
    await pressButton(/^Next/);
    await screen.findByText(`Step ${stepNumber} of 6`);
  }

  expect(screen.getByText('Comics')).toBeVisible();
});

test('a step that cannot be saved stays open with its text', async () => {
  await resumeDraft('details');
  await fillField('Notes for the organizer (optional)', 'Near the wall');

  await pressButton('Next: review');

  await screen.findByText(/Check your connection and try again/);
  expect(screen.getByDisplayValue('Near the wall')).toBeVisible();
});

test('a step that is being saved blocks input', async () => {
  const routes = await resumeDraft('details', { notes: 'Near the wall' });
  const response = createDeferred();
  routes['PATCH /applications/1'] = () => response.promise;
  await pressButton('Next: review');
  await screen.findByRole('button', { name: 'Next: review', busy: true });

  await userEvent.paste(screen.getByLabelText('Notes for the organizer (optional)'), 'Near the door');

  expect(screen.getByLabelText('Notes for the organizer (optional)')).toHaveDisplayValue('Near the wall');
  await act(async () => response.resolve(createApplication()));
});

test('a step that the server refuses for a field says so beside its button', async () => {
  const routes = await resumeDraft('circle');
  routes['PATCH /applications/1'] = refuseWith(422, {
    code: 'invalid_field',
    field: 'snapshot.links',
    message: 'Write each link on one line.',
  });

  await pressButton(/^Next/);

  await screen.findByText('Write each link on one line.');
  expect(screen.getByText('Correct the marked fields.')).toBeVisible();
});

test('the fee follows the space type', async () => {
  await resumeDraft('space', { days: [1, 2] });

  await pressControl('radio', /Double/);

  expect(screen.getByText('¥28,000')).toBeVisible();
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

test.each([
  ['space', { days: [] }, 'Choose at least one day.'],
  ['cut', { cutUrl: null }, 'Add your circle cut.'],
  ['details', { genre: 'Music' }, 'Choose one of the event’s genres.'],
  ['details', { termsAccepted: false }, 'Agree to the event’s terms to apply.'],
])('the %s step refuses %j', async (stepName, fields, expectedMessage) => {
  await resumeDraft(stepName, fields);

  await pressButton(/^Next/);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a submit after the window closes shows the message of the server', async () => {
  const routes = await resumeDraft('review');
  routes['POST /applications/1/submit'] = refuseWith(422, {
    code: 'applications_closed',
    message: 'Applications have closed.',
  });

  await pressButton('Submit application');

  expect(await screen.findByText('Applications have closed.')).toBeVisible();
});

test('a submit refused for a changed fee shows the new fee', async () => {
  const routes = await resumeDraft('review');
  routes['POST /applications/1/submit'] = refuseWith(409, {
    code: 'fee_changed',
    message: 'The fee changed.',
  });
  routes['GET /applications'] = { applications: [createApplication({ feeYen: 8000 })] };

  await pressButton('Submit application');

  expect(await screen.findByLabelText('Fee: ¥8,000')).toBeVisible();
});

test('a submit refused for a field opens the step of that field', async () => {
  const routes = await resumeDraft('review');
  routes['POST /applications/1/submit'] = refuseWith(422, {
    code: 'wrong_cut_size',
    field: 'cutUrl',
    message: 'The cut size changed.',
  });

  await pressButton('Submit application');

  await screen.findByText('Step 3 of 6');
  expect(screen.getByText('The cut size changed.')).toBeVisible();
});

test('a submit refused for a removed genre offers the current genres', async () => {
  const routes = await resumeDraft('review');
  routes['POST /applications/1/submit'] = refuseWith(422, {
    code: 'invalid_genre',
    field: 'genre',
    message: 'Choose another genre.',
  });
  routes['GET /events'] = createEventsResponse([{ ...OPEN_EVENT, genres: ['Music'] }]);
  await pressButton('Submit application');
  await screen.findByText('Step 4 of 6');

  await pressButton(/Genre at this event/);

  expect(await screen.findByRole('radio', { name: 'Music' })).toBeVisible();
});

test('a free application skips payment', async () => {
  await submitFreeApplication();

  expect(screen.getByText('Step 6 of 6')).toBeVisible();
});

test('a submit removes the draft from the device', async () => {
  await submitFreeApplication();

  expect(await readStoredDraft(TEST_USER.id, 1)).toBeNull();
});

test('a past cut of another size is left out with the reason', async () => {
  const pastApplication = createSubmittedApplication({ id: 2, eventId: 2 });
  const routes = await renderForm({ applications: [createApplication(), pastApplication] });
  routes['POST /applications/1/copy'] = {
    application: createApplication(),
    cutRefusal: { code: 'wrong_cut_size', message: 'It must be 635 × 903 pixels.' },
  };

  await pressButton('Copy from past application');
  await pressButton(/Summer Market/);

  expect(await screen.findByText('The cut was not copied. It must be 635 × 903 pixels.')).toBeVisible();
});
