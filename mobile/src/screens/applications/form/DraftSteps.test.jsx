import { screen, userEvent } from '@testing-library/react-native';
import { createEventsResponse } from '../../../../test/catalogFixtures';
import { createApplication, createSubmittedApplication, OPEN_EVENT } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { refuseWith } from '../../../../test/httpStub';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { TEST_USER } from '../../../../test/renderApp';
import { renderApplicationForm, resumeDraft } from '../../../../test/renderApplicationForm';
import { readStoredDraft } from '../../../services/draftStorage';

async function submitFreeApplication() {
  const routes = await resumeDraft('review', { feeYen: 0 });
  const paidApplication = createSubmittedApplication({ status: 'paid', feeYen: 0 });
  routes['POST /applications/1/submit'] = paidApplication;
  routes['GET /applications'] = { applications: [paidApplication] };
  await pressButton('Submit application');
  await screen.findByText('Application submitted');
}

test('step 1 is prefilled from the profile', async () => {
  await renderApplicationForm();

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('夜間飛行社');
});

test('step 1 creates the application and continues to step 2', async () => {
  const routes = await renderApplicationForm();
  await screen.findByText('Step 1 of 6');
  Object.assign(routes, {
    'POST /applications': createApplication(),
    'PATCH /applications/1': createApplication(),
    'GET /applications': { applications: [createApplication()] },
  });

  await pressButton(/^Next/);

  expect(await screen.findByText('Step 2 of 6')).toBeVisible();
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
  routes['PATCH /applications/1'] = () => createDeferred().promise;
  await pressButton('Next: review');
  await screen.findByRole('button', { name: 'Next: review', busy: true });

  await userEvent.paste(screen.getByLabelText('Notes for the organizer (optional)'), 'Near the door');

  expect(screen.getByLabelText('Notes for the organizer (optional)')).toHaveDisplayValue('Near the wall');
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
  const routes = await renderApplicationForm({ applications: [createApplication(), pastApplication] });
  routes['POST /applications/1/copy'] = {
    application: createApplication(),
    cutRefusal: { code: 'wrong_cut_size', message: 'It must be 635 × 903 pixels.' },
  };

  await pressButton('Copy from past application');
  await pressButton(/Summer Market/);

  expect(await screen.findByText('The cut was not copied. It must be 635 × 903 pixels.')).toBeVisible();
});
