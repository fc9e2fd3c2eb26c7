import { act, fireEvent, screen } from '@testing-library/react-native';
import { createArtwork, createRepresentativeRoutes } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { pressButton } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.jpg', mimeType: 'image/jpeg' }] }),
}));

test.each([
  ['Use as cover', 3],
  ['Remove image', 2],
])('"%s" keeps an image whose upload ends while the menu closes', async (actionLabel, expectedCount) => {
  const artworks = [createArtwork({ imageUrls: ['/media/first.jpg', '/media/second.jpg'] })];
  const response = createDeferred();
  const routes = { ...createRepresentativeRoutes({ artworks }), 'POST /media': () => response.promise };
  await renderApp({ path: 'my-circle/artworks/edit/7', user: TEST_USER, routes });
  await pressButton('Add images');
  await screen.findByRole('progressbar', { name: 'Uploading' });
  await pressButton('Image 2 of 2');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: actionLabel }));
    response.resolve({ url: '/media/third.jpg' });
    await new Promise(setImmediate);
  });

  expect(screen.getAllByLabelText(/Image \d of \d/)).toHaveLength(expectedCount);
});
