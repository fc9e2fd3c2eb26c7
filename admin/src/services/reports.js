/** @returns {Promise<import('@meguri/common/schema').ReportPage>} */
export async function fetchReports(api, params) {
  return (await api.get('/admin/reports', { params })).data;
}

export async function dismissReport(api, reportId) {
  await api.post(`/admin/reports/${reportId}/dismiss`);
}

export async function takeDownContent(api, reportId) {
  await api.post(`/admin/reports/${reportId}/take-down`);
}
