import { Platform } from 'react-native';
import { BYTES_PER_MEGABYTE, MAX_MEGABYTES_BY_PURPOSE, MAX_VIDEO_SECONDS } from '../../constants/limits';
import { DataError } from '../../utils/dataError';
import { convertImage } from './imageEditing';

const ACCEPTED_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const UNCONVERTED_PURPOSES = ['cut', 'video'];

function checkLimits({ byteCount, durationMs }, purpose) {
  const maxMegabytes = MAX_MEGABYTES_BY_PURPOSE[purpose];
  if (Math.round(durationMs / 1000) > MAX_VIDEO_SECONDS) {
    throw new DataError('video_too_long', { values: { maxSeconds: MAX_VIDEO_SECONDS } });
  }
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new DataError('file_too_large', { values: { maxMegabytes } });
  }
}

function getSentFraction({ progress = 0, event }) {
  // On Android, React Native 0.86 counts each sent byte twice, so `progress` reaches 1 when half of the file is sent.
  return Platform.OS === 'android' ? event.loaded / 2 / event.total : progress;
}

async function sendFile(api, file, { purpose, eventId, createFilePart, signal, onProgress }) {
  checkLimits(file, purpose);
  const body = new FormData();
  body.append('file', await createFilePart(file));
  const response = await api.post('/media', body, {
    params: { purpose, eventId },
    signal,
    onUploadProgress: (progressEvent) => onProgress(getSentFraction(progressEvent)),
  });
  return response.data.url;
}

/**
 * Uploads a cut or a video unchanged. Another image is converted if the server cannot read its format.
 * @param {import('./pickers').LocalFile} file
 * @param {{purpose: keyof typeof MAX_MEGABYTES_BY_PURPOSE, eventId?: number, createFilePart: Function,
 *   signal: AbortSignal, onProgress: (fraction: number) => void}} options
 * @returns {Promise<string>} The server-relative URL.
 */
export async function uploadMedia(api, file, options) {
  if (UNCONVERTED_PURPOSES.includes(options.purpose)) return sendFile(api, file, options);

  if (ACCEPTED_IMAGE_TYPES.includes(file.mimeType)) {
    try {
      return await sendFile(api, file, options);
    } catch (error) {
      // `mimeType` comes from the file name, so a HEIC file can be labelled as JPEG.
      if (error.code !== 'unsupported_format') throw error;
    }
  }
  return sendFile(api, await convertImage(file), options);
}
