import { Platform } from 'react-native';
import { uploadMedia } from './upload';

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format }) => ({ uri: `converted.${format}` });
  const image = { width: 800, height: 600, saveAsync, release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

/** Uploads to a server that refuses `heic` content, and resolves to the URI of the file that it accepted. */
function uploadFile(file, purpose) {
  async function handleUpload(_path, body) {
    const uri = body.get('file');
    if (uri.includes('heic'))
      throw Object.assign(new Error(`${uri} is refused`), { code: 'unsupported_format' });
    return { data: { url: uri } };
  }
  return uploadMedia({ post: handleUpload }, file, { purpose, createFilePart: ({ uri }) => uri });
}

afterEach(() => jest.restoreAllMocks());

test('a PNG is sent unchanged', async () => {
  expect(await uploadFile({ uri: 'art.png', mimeType: 'image/png' }, 'artwork')).toBe('art.png');
});

test.each(['image/heic', 'image/jpeg'])('a HEIC photo labelled %s is converted to JPEG', async (mimeType) => {
  expect(await uploadFile({ uri: 'heic-photo', mimeType }, 'artwork')).toBe('converted.jpeg');
});

test('a GIF is converted to PNG', async () => {
  expect(await uploadFile({ uri: 'art.gif', mimeType: 'image/gif' }, 'artwork')).toBe('converted.png');
});

test('a cut is never converted', async () => {
  await expect(uploadFile({ uri: 'heic-cut', mimeType: 'image/heic' }, 'cut')).rejects.toMatchObject({
    code: 'unsupported_format',
  });
});

test('a cut of exactly 2 MB is sent', async () => {
  expect(await uploadFile({ uri: 'cut.png', byteCount: 2_097_152 }, 'cut')).toBe('cut.png');
});

test('a cut of one byte over 2 MB is refused', async () => {
  await expect(uploadFile({ uri: 'cut.png', byteCount: 2_097_153 }, 'cut')).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test('a video of 60.09 seconds is sent', async () => {
  expect(await uploadFile({ uri: 'clip.mp4', durationMs: 60_090 }, 'video')).toBe('clip.mp4');
});

test('a video of 61 seconds is refused', async () => {
  await expect(uploadFile({ uri: 'clip.mp4', durationMs: 61_000 }, 'video')).rejects.toMatchObject({
    code: 'video_too_long',
  });
});

test.each([
  ['ios', 750],
  ['android', 1500],
])('on %s, a progress event of %i of 1000 bytes is reported as 0.75', async (platformName, loaded) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  const onProgress = jest.fn();
  async function handleUpload(_path, _body, { onUploadProgress }) {
    onUploadProgress({ progress: Math.min(loaded / 1000, 1), event: { loaded, total: 1000 } });
    return { data: { url: 'clip.mp4' } };
  }

  await uploadMedia(
    { post: handleUpload },
    { uri: 'clip.mp4' },
    { purpose: 'video', createFilePart: ({ uri }) => uri, onProgress },
  );

  expect(onProgress).toHaveBeenCalledWith(0.75);
});
