/** @typedef {{fileName: string, content: Blob, encoding: 'utf-8' | 'shift_jis', selectedAt: number}} TableUpload */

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
 * Posts a CSV or XLSX file as the request body.
 * @param {TableUpload} upload
 */
export async function postTable(api, path, { fileName, content, encoding }, params) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return (await api.post(path, content, { headers, params: { fileName, encoding, ...params } })).data;
}

/** Resolves to the URL of the stored image. A cut needs `eventId`. */
export async function uploadImage(api, file, { purpose, eventId }) {
  return (await api.postForm('/media', { file }, { params: { purpose, eventId } })).data.url;
}
