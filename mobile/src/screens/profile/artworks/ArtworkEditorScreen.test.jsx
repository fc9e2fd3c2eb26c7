import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { createArtwork, createRepresentativeRoutes } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { openDeepLink } from '../../../../test/deviceEvents';
import { failWithNetworkError, listRequestBodies, refuseAsNotFound } from '../../../../test/httpStub';
import { fillField, pressButton, pressButtonTwice, pressControl } from '../../../../test/interactions';
import { flushQueryUpdates } from '../../../../test/queries';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', fileSize: 1000 };
const ARTWORK = createArtwork();

function renderEditor({ granted = true, assets = [PHOTO], handleUpload = failWithNetworkError } = {}) {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const routes = { ...createRepresentativeRoutes(), 'POST /media': handleUpload };
  return renderApp({ path: 'my-circle/artworks/edit', user: TEST_USER, routes });
}

test('a denied photo permission offers the system settings', async () => {
  const { adapters } = await renderEditor({ granted: false });

  await pressButton('Add images');
  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an artwork needs an image', async () => {
  await renderEditor();
  await fillField('Title', 'Night sky');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one image.')).toBeVisible();
});

test('a failed upload keeps the typed text', async () => {
  await renderEditor();
  await fillField('Title', 'Night sky');

  await pressButton('Add images');

  await screen.findByText('Not uploaded');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night sky');
});

test('Save is disabled during an upload', async () => {
  await renderEditor({ handleUpload: () => createDeferred().promise });

  await pressButton('Add images');

  await screen.findByRole('progressbar', { name: 'Uploading' });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save is disabled while the picker is still reading the chosen video', async () => {
  await renderEditor();
  launchImageLibraryAsync.mockReturnValue(createDeferred().promise);

  await pressButton('Add a video');

  await screen.findByRole('button', { name: 'Add a video', busy: true });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a double tap uploads the photo that the first picker returns', async () => {
  await renderEditor({ handleUpload: () => ({ url: '/media/photo.jpg' }) });
  // Android reports a launch as cancelled while another picker is open.
  launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: false, assets: [PHOTO] })
    .mockResolvedValue({ canceled: true, assets: null });

  await pressButtonTwice('Add images');

  expect(await screen.findByLabelText('Cover, Image 1 of 1')).toBeVisible();
});

test('a cancelled upload adds no image', async () => {
  const response = createDeferred();
  await renderEditor({ handleUpload: () => response.promise });
  await pressButton('Add images');

  await pressButton('Cancel upload');
  await act(async () => response.resolve({ url: '/media/photo.jpg' }));

  expect(screen.queryByLabelText('Cover, Image 1 of 1')).toBeNull();
});

test('an image over 10 MB is refused with the limit', async () => {
  await renderEditor({ assets: [{ ...PHOTO, fileSize: 10_485_761 }] });

  await pressButton('Add images');

  expect(await screen.findByText('This file is too large. The limit is 10 MB.')).toBeVisible();
});

test('a video over 60 seconds is refused with the limit', async () => {
  await renderEditor({ assets: [{ uri: 'file:///clip.mp4', mimeType: 'video/mp4', duration: 61_000 }] });

  await pressButton('Add a video');

  expect(await screen.findByText('This video is too long. The limit is 60 seconds.')).toBeVisible();
});

test('the video player closes while another screen covers the editor', async () => {
  await renderEditor({
    assets: [{ uri: 'file:///clip.mp4', mimeType: 'video/mp4', duration: 8000 }],
    handleUpload: () => ({ url: '/media/clip.mp4' }),
  });
  await pressButton('Add a video');
  await pressButton(/^Play/);
  await screen.findByTestId('video-sample');

  await openDeepLink('privacy');

  expect(screen.queryByTestId('video-sample', { includeHiddenElements: true })).toBeNull();
});

test('the description and the adult flag are sent', async () => {
  const { requests } = await renderEditor({ handleUpload: () => ({ url: '/media/photo.jpg' }) });
  await fillField('Title', 'Night sky');
  await fillField('Description (optional)', 'Twelve drawings');
  await pressControl('switch', /Adult content/);
  await pressButton('Add images');
  await screen.findByLabelText('Cover, Image 1 of 1');

  await pressButton('Save');

  await waitFor(() =>
    expect(listRequestBodies(requests, 'POST /me/artworks')).toMatchObject([
      { description: 'Twelve drawings', adult: true },
    ]),
  );
});

test('the picker is limited to the number of images that still fit', async () => {
  await renderEditor({ assets: [PHOTO, PHOTO, PHOTO], handleUpload: () => ({ url: '/media/photo.jpg' }) });
  await pressButton('Add images');
  await screen.findByLabelText('Image 3 of 3');

  await pressButton('Add images');

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(7);
});

test('a link to another artwork keeps the typed text', async () => {
  await renderEditor();
  await fillField('Title', 'Night sky');

  await openDeepLink('my-circle/artworks/edit/2');
  await pressButton('Back');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Night sky');
});

test('saving a refreshed artwork sends only the edited fields', async () => {
  const remoteChanges = { description: 'Twelve drawings', imageUrls: ['/media/new.jpg'] };
  const routes = {
    ...createRepresentativeRoutes(),
    'GET /me/artworks': { artworks: [ARTWORK] },
    'PATCH /artworks/7': ARTWORK,
  };
  const { requests } = await renderApp({ path: 'my-circle/artworks', user: TEST_USER, routes });
  await screen.findByText('Night sky');
  const response = createDeferred();
  routes['GET /me/artworks'] = () => response.promise;
  await openDeepLink('my-circle/artworks/edit/7');
  await fillField('Title', 'Dawn');
  await act(async () => response.resolve({ artworks: [{ ...ARTWORK, ...remoteChanges }] }));
  await screen.findByDisplayValue('Twelve drawings');

  await pressButton('Save');

  await screen.findByText('Artwork saved');
  expect(listRequestBodies(requests, 'PATCH /artworks/7')).toEqual([{ title: 'Dawn' }]);
});

test('a list that was requested before a save does not revert that save', async () => {
  const routes = {
    ...createRepresentativeRoutes(),
    'GET /me/artworks': { artworks: [ARTWORK] },
    'PATCH /artworks/7': { ...ARTWORK, title: 'Dawn' },
  };
  await renderApp({ path: 'my-circle/artworks', user: TEST_USER, routes });
  await screen.findByText('Night sky');
  const earlierResponse = createDeferred();
  routes['GET /me/artworks'] = () => earlierResponse.promise;
  await pressButton(/^Night sky/);
  await fillField('Title', 'Dawn');
  routes['GET /me/artworks'] = { artworks: [routes['PATCH /artworks/7']] };
  await pressButton('Save');
  await screen.findByText('Dawn');

  await act(async () => earlierResponse.resolve({ artworks: [ARTWORK] }));
  await flushQueryUpdates();

  expect(screen.getByText('Dawn')).toBeVisible();
});

test('deleting an artwork that the server no longer has removes it from the grid', async () => {
  const routes = createRepresentativeRoutes({ artworks: [ARTWORK] });
  routes['DELETE /artworks/7'] = refuseAsNotFound;
  await renderApp({ path: 'my-circle/artworks', user: TEST_USER, routes });
  await pressButton(/^Night sky/);

  await pressButton('Delete artwork');
  await pressButton('Delete');

  expect(await screen.findByText('No artworks yet')).toBeVisible();
});
