import { act, waitFor } from '@testing-library/react-native';
import { createApplication, createRepresentativeRoutes } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { listRequestBodies } from '../../../../test/httpStub';
import { pressButton } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';
import { readStoredDraft, writeStoredDraft } from '../../../services/draftStorage';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cut.png', mimeType: 'image/png', size: 1000 }] }),
}));

async function uploadCut(routes, cutUrl) {
  routes['POST /media'] = { url: cutUrl };
  await pressButton('From Files');
  await waitFor(async () =>
    expect(await readStoredDraft(TEST_USER.id, 1)).toMatchObject({ changes: { cutUrl } }),
  );
}

test('a cut that is uploaded while the previous one is being saved is attached after it', async () => {
  const firstSave = createDeferred();
  const routes = {
    ...createRepresentativeRoutes({ applications: [createApplication({ cutUrl: null })] }),
    'PATCH /applications/1': ({ body }) => firstSave.promise.then(() => createApplication(body)),
  };
  await writeStoredDraft(TEST_USER.id, 1, { applicationId: 1, stepIndex: 2, changes: {} });
  const { requests } = await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
  await uploadCut(routes, '/media/first.png');
  await uploadCut(routes, '/media/second.png');

  await act(async () => firstSave.resolve());

  await waitFor(() =>
    expect(listRequestBodies(requests, 'PATCH /applications/1')).toEqual([
      { cutUrl: '/media/first.png' },
      { cutUrl: '/media/second.png' },
    ]),
  );
});
