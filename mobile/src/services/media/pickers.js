import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { DataError } from '../../utils/dataError';

/** @typedef {{uri: string, mimeType: string, byteCount?: number, durationMs?: number}} LocalFile */

/** Android refuses to send a form part that has no content type. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** With these options, both platforms copy the original bytes instead of encoding the image again. */
const ORIGINAL_FILE_OPTIONS = {
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  // Otherwise a video that is stored only in iCloud cannot be read.
  shouldDownloadFromNetwork: true,
};

/** @returns {Promise<LocalFile[]>} Empty if the user dismisses the picker. */
async function pickFromLibrary(options) {
  // From Android 13 the system picker needs no permission, and this request is always granted.
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) throw new DataError('photo_permission_denied');

  const { assets } = await ImagePicker.launchImageLibraryAsync({ ...ORIGINAL_FILE_OPTIONS, ...options });
  return (assets ?? []).map(({ uri, mimeType, fileSize, duration }) => ({
    uri,
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    byteCount: fileSize,
    durationMs: duration,
  }));
}

export function pickPhotos(maxCount = 1) {
  return pickFromLibrary({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export function pickVideo() {
  return pickFromLibrary({ mediaTypes: ['videos'] });
}

/** @returns {Promise<LocalFile[]>} Empty if the user dismisses the picker. */
export async function pickImageDocument() {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: 'image/*', copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, mimeType, size }) => ({
    uri,
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    byteCount: size,
  }));
}
