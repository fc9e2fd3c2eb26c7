import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createEventsResponse } from '../../../../test/catalogFixtures';
import { createApplication, createRepresentativeRoutes, OPEN_EVENT } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { listRequestBodies, refuseWith } from '../../../../test/httpStub';
import { pressButton } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';
import { STEP_INDEXES } from '../../../../test/renderApplicationForm';
import { writeStoredDraft } from '../../../services/draftStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PICKER_RESULT = { assets: [{ uri: 'file:///cut.png', mimeType: 'image/png', size: 1000 }] };

async function renderCutStep(saveDraft) {
  const routes = {
    ...createRepresentativeRoutes({ applications: [createApplication()] }),
    'POST /media': { url: '/media/new.png' },
    'PATCH /applications/1': saveDraft,
  };
  await writeStoredDraft(TEST_USER.id, 1, { applicationId: 1, stepIndex: STEP_INDEXES.cut, changes: {} });
  const { requests } = await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  return { requests, routes };
}

beforeEach(() => getDocumentAsync.mockReset().mockResolvedValue(PICKER_RESULT));

test('an uploaded cut is attached to the draft before the step ends', async () => {
  const { requests } = await renderCutStep(({ body }) => createApplication(body));

  await pressButton('From Files');

  await waitFor(() =>
    expect(listRequestBodies(requests, 'PATCH /applications/1')).toEqual([{ cutUrl: '/media/new.png' }]),
  );
});

test('no second cut can be chosen while the first is being attached', async () => {
  await renderCutStep(() => createDeferred().promise);
  await pressButton('From Files');
  await screen.findByRole('button', { name: /^Next/, busy: true });

  await pressButton('From Files');

  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('the step cannot end while the picker is still reading the chosen file', async () => {
  getDocumentAsync.mockReturnValue(createDeferred().promise);
  await renderCutStep();

  await pressButton('From Files');

  await screen.findByRole('button', { name: 'From Files', disabled: true });
  expect(screen.getByRole('button', { name: /^Next/ })).toBeDisabled();
});

test('a cut refused after the organizer changed its size offers cropping to the new size', async () => {
  const { routes } = await renderCutStep();
  await screen.findByText('Step 3 of 6');
  routes['POST /media'] = refuseWith(422, { code: 'wrong_cut_size', message: 'Wrong size.' });
  routes['GET /events'] = createEventsResponse([{ ...OPEN_EVENT, cutWidth: 600, cutHeight: 800 }]);

  await pressButton('From Files');

  expect(await screen.findByRole('button', { name: 'Crop to 600 × 800' })).toBeVisible();
});
