import { act, screen } from '@testing-library/react-native';
import { createRepresentativeRoutes, createSubmittedApplication } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { refuseWith } from '../../../../test/httpStub';
import { pressButton } from '../../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../../test/renderApp';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cut.png', mimeType: 'image/png', size: 1000 }] }),
}));

const TAKEN_DOWN_APPLICATION = createSubmittedApplication({ cutUrl: null, canReplaceCut: true });

async function renderEditor(application) {
  const routes = createRepresentativeRoutes({ applications: [application] });
  await renderApp({ path: 'applications/1/cut', user: TEST_USER, routes });
  return routes;
}

async function uploadNewCut() {
  const routes = await renderEditor(TAKEN_DOWN_APPLICATION);
  routes['POST /media'] = { url: '/media/new.png' };
  await pressButton('From Files');
  await screen.findByText('New cut');
  return routes;
}

test('an application that awaits the result explains why its cut is fixed', async () => {
  await renderEditor(createSubmittedApplication({ canReplaceCut: false }));

  expect(await screen.findByText('This cut can’t be replaced')).toBeVisible();
});

test('a save is confirmed although the cut cannot be replaced again', async () => {
  const routes = await uploadNewCut();
  routes['PUT /applications/1/cut'] = createSubmittedApplication({
    cutUrl: '/media/new.png',
    canReplaceCut: false,
  });

  await pressButton('Save');

  expect(await screen.findByText('Cut saved')).toBeVisible();
});

test('a failed save keeps the uploaded cut', async () => {
  const routes = await uploadNewCut();
  routes['PUT /applications/1/cut'] = refuseWith(503, { code: 'unavailable', message: 'Try again later.' });

  await pressButton('Save');

  await screen.findByText('Try again later.');
  expect(screen.getByText('New cut')).toBeVisible();
});

test('a taken-down image gets no offer to crop it', async () => {
  const routes = await renderEditor(TAKEN_DOWN_APPLICATION);
  routes['POST /media'] = refuseWith(422, { code: 'image_taken_down', message: 'This image was removed.' });

  await pressButton('From Files');

  await screen.findByText('This image was removed.');
  expect(screen.queryByText(/Crop to/)).toBeNull();
});

test('a stored cut is no longer shown when the refresh reports its take-down', async () => {
  const path = 'applications/1/cut';
  const applications = [createSubmittedApplication({ status: 'accepted', canReplaceCut: true })];
  const routes = createRepresentativeRoutes({ applications });
  const { adapters } = await renderApp({ path, user: TEST_USER, routes });
  await screen.findByText('Current cut');
  const response = createDeferred();
  await restartApp(adapters, { path, routes: { 'GET /applications': () => response.promise } });
  await screen.findByText('Current cut');

  await act(async () => response.resolve({ applications: [TAKEN_DOWN_APPLICATION] }));

  await screen.findByText(/removed/);
  expect(screen.queryByText('Current cut')).not.toBeOnTheScreen();
});

test('a cut refused after the organizer changed its size offers cropping to the new size', async () => {
  const routes = await renderEditor(TAKEN_DOWN_APPLICATION);
  await screen.findByText('Required size');
  const event = { ...TAKEN_DOWN_APPLICATION.event, cutWidth: 600, cutHeight: 800 };
  routes['POST /media'] = refuseWith(422, { code: 'wrong_cut_size', message: 'Wrong size.' });
  routes['GET /applications'] = { applications: [{ ...TAKEN_DOWN_APPLICATION, event }] };

  await pressButton('From Files');

  expect(await screen.findByRole('button', { name: 'Crop to 600 × 800' })).toBeVisible();
});
