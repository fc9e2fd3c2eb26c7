/** @typedef {{fileName: string, content: Blob, encoding: 'utf-8' | 'shift_jis', selectedAt: number}} TableUpload */

/** The server sends nothing while it processes a table, which can have 100,000 rows. */
const IMPORT_TIMEOUT_MS = 120_000;

/**
 * Copies the bytes of `file`, so that the import sends what was previewed even if the file changes on disk.
 * @returns {Promise<TableUpload>}
 */
export async function readTableUpload(file, encoding) {
  return {
    fileName: file.name,
    content: new Blob([await file.arrayBuffer()]),
    encoding,
    selectedAt: Date.now(),
  };
}

/**
 * An XLSX workbook has no text encoding to choose.
 * @param {TableUpload} upload
 */
export function isWorkbook({ fileName }) {
  return /\.xlsx$/i.test(fileName);
}

/**
 * Posts a CSV or XLSX file as the request body.
 * @param {TableUpload} upload
 */
export async function postTable(api, path, { fileName, content, encoding }, params) {
  const response = await api.post(path, content, {
    headers: { 'Content-Type': 'application/octet-stream' },
    params: { fileName, encoding, ...params },
    inactivityTimeoutMs: IMPORT_TIMEOUT_MS,
  });
  return response.data;
}

/** Resolves to the URL of the stored image. A cut needs `eventId`. */
export async function uploadImage(api, file, { purpose, eventId, signal }) {
  return (await api.postForm('/media', { file }, { params: { purpose, eventId }, signal })).data.url;
}
