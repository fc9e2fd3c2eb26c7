/** @param {import('@meguri/common/schema').ReportInput} report */
export async function createReport(api, report) {
  await api.post('/reports', report);
}
