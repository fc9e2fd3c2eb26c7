import { screen } from '@testing-library/react-native';
import { createEventsResponse } from '../../../../test/catalogFixtures';
import { createApplication, createRepresentativeRoutes, OPEN_EVENT } from '../../../../test/circleFixtures';
import { resumeApp } from '../../../../test/deviceEvents';
import { refuseWith } from '../../../../test/httpStub';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../../test/renderApp';
import { STEP_INDEXES } from '../../../../test/renderApplicationForm';
import { writeStoredDraft } from '../../../services/draftStorage';

const FORM_PATH = 'events/1/apply';
const CONSENT_LABEL = 'I agree to the event’s terms';
const TERMS_CHANGED_MESSAGE = 'The organizer has changed the terms. Read them and agree again.';
const refuseChangedTerms = refuseWith(409, { code: 'terms_changed', message: TERMS_CHANGED_MESSAGE });

let routes;
let device;

beforeEach(async () => {
  await writeStoredDraft(TEST_USER.id, 1, { applicationId: 1, stepIndex: STEP_INDEXES.details, changes: {} });
  routes = createRepresentativeRoutes({
    event: { ...OPEN_EVENT, terms: 'Previous terms' },
    applications: [createApplication({ termsAccepted: false })],
  });
  routes['PATCH /applications/1'] = saveConsent;
  device = await renderApp({ path: FORM_PATH, user: TEST_USER, routes });
  await screen.findByText('Previous terms');
  await pressControl('checkbox', CONSENT_LABEL);
});

function saveConsent({ body }) {
  const isCurrent = body.expectedTerms === routes['GET /events'].events[0].terms;
  return isCurrent ? createApplication() : refuseChangedTerms();
}

function changeTerms() {
  routes['GET /events'] = createEventsResponse([{ ...OPEN_EVENT, terms: 'New terms' }]);
}

test('a live update of the application shows the changed terms', async () => {
  changeTerms();

  await device.sendLiveUpdate({ type: 'application', applicationId: 1 });

  expect(await screen.findByText('New terms')).toBeVisible();
});

test('changed terms clear an unsaved consent', async () => {
  changeTerms();

  await resumeApp();

  expect(await screen.findByRole('checkbox', { name: CONSENT_LABEL, checked: false })).toBeVisible();
});

test('consent to outdated terms is not saved', async () => {
  changeTerms();

  await pressButton('Next: review');

  expect(await screen.findByText(TERMS_CHANGED_MESSAGE)).toBeVisible();
  expect(await screen.findByRole('checkbox', { name: CONSENT_LABEL, checked: false })).toBeVisible();
});

test('consent to the changed terms is saved', async () => {
  changeTerms();
  await pressButton('Next: review');
  await screen.findByText('New terms');
  await pressControl('checkbox', CONSENT_LABEL);

  await pressButton('Next: review');

  expect(await screen.findByText('Step 5 of 6')).toBeVisible();
});

test('an unsaved consent is not resumed', async () => {
  await restartApp(device.adapters, { path: FORM_PATH, routes });

  expect(await screen.findByRole('checkbox', { name: CONSENT_LABEL })).not.toBeChecked();
});
