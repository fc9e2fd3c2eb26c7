import { postTable } from './uploads';

/** @returns {Promise<import('@meguri/common/schema').StatementPreview>} */
export function previewStatement(api, upload) {
  return postTable(api, '/admin/statements/preview', upload);
}

/** @returns {Promise<import('@meguri/common/schema').StatementReport>} */
export function importStatement(api, upload, params) {
  return postTable(api, '/admin/statements/import', upload, params);
}

/** @returns {Promise<import('@meguri/common/schema').StatementRowPage>} */
export async function fetchStatementRows(api, params) {
  return (await api.get('/admin/statement-rows', { params })).data;
}

export async function matchStatementRow(api, rowId, { applicationId, additional }) {
  await api.post(`/admin/statement-rows/${rowId}/match`, { applicationId, additional });
}

export async function dismissStatementRow(api, rowId) {
  await api.post(`/admin/statement-rows/${rowId}/dismiss`);
}
