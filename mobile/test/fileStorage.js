const FILE_BYTE_COUNT = 1024 ** 2;

/** An in-memory `fileStorage` adapter. Every download succeeds with 1 MB unless a test replaces the mock. */
export function createTestFileStorage() {
  const fileNames = new Set();
  return {
    listFileNames: () => Array.from(fileNames).sort(),
    openDirectory: async () => {},
    getFreeByteCount: jest.fn(async () => Infinity),
    findFileUri: (fileName) => (fileNames.has(fileName) ? `file:///${fileName}` : null),
    downloadFile: jest.fn(async ({ fileName }) => {
      fileNames.add(fileName);
      return FILE_BYTE_COUNT;
    }),
    deleteFile: async (fileName) => fileNames.delete(fileName),
    deleteAllFiles: async () => fileNames.clear(),
  };
}
