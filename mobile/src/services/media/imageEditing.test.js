import { ImageManipulator } from 'expo-image-manipulator';
import { cropImage } from './imageEditing';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CUT_SIZE = { width: 100, height: 200 };

/** Crops an image of `sourceSize` to `CUT_SIZE`, and resolves to the saved type and the size of each resize. */
async function cropToCutSize(mimeType, sourceSize) {
  const image = { ...sourceSize, saveAsync: async () => ({ uri: 'cropped' }), release() {} };
  const context = { crop: () => context, resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  const croppedFile = await cropImage({ uri: 'source', mimeType }, CUT_SIZE, 'center');
  return { savedType: croppedFile.mimeType, sizes: context.resize.mock.calls.flat() };
}

test('a large image is halved until it is at most twice the target size', async () => {
  const { sizes } = await cropToCutSize('image/png', { width: 3000, height: 1200 });

  expect(sizes).toEqual([
    { width: 300, height: 600 },
    { width: 150, height: 300 },
    { width: 100, height: 200 },
  ]);
});

test('an image smaller than the target size is resized once', async () => {
  const { sizes } = await cropToCutSize('image/png', { width: 50, height: 100 });

  expect(sizes).toEqual([{ width: 100, height: 200 }]);
});

test.each([
  ['image/png', 'image/png'],
  ['image/webp', 'image/png'],
  ['image/gif', 'image/png'],
  ['image/heic', 'image/jpeg'],
])('a cropped %s is saved as %s', async (mimeType, expectedType) => {
  const { savedType } = await cropToCutSize(mimeType, { width: 400, height: 400 });

  expect(savedType).toBe(expectedType);
});

test.each([
  ['image/png', 'image/jpeg'],
  ['image/webp', 'image/png'],
])('an %s that already has the target size is saved as %s', async (mimeType, expectedType) => {
  const { savedType } = await cropToCutSize(mimeType, CUT_SIZE);

  expect(savedType).toBe(expectedType);
});
