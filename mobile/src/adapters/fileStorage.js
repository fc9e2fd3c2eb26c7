import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'offline-images';
/** The HTTP status is only in the error message: "status 404" on iOS and "status: 404" on Android. */
const NOT_FOUND_MESSAGE = /status:? 404/;

function getDirectory() {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Downloaded files that the system never evicts. */
export const fileStorage = {
  /** Must resolve before any other function is called. */
  openDirectory: async () => getDirectory().create({ idempotent: true }),

  // iOS reports null when it cannot read the file system's attributes.
  getFreeByteCount: async () => Paths.availableDiskSpace ?? Infinity,

  /** @returns {string | null} */
  findFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  /** @returns {Promise<number>} The stored size in bytes, which is 0 if the server no longer has `url`. */
  async downloadFile({ url, fileName, signal, onDownloadProgress }) {
    // Android streams into the destination, so an interruption would leave a partial file there.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, { signal, onProgress: onDownloadProgress });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      if (NOT_FOUND_MESSAGE.test(error.message)) return 0;
      throw error;
    }
    const byteCount = temporaryFile.size;
    await temporaryFile.move(getFile(fileName), { overwrite: true });
    return byteCount;
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async deleteAllFiles() {
    const directory = getDirectory();
    directory.delete();
    directory.create();
  },
};
