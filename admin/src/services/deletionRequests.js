/** @returns {Promise<import('@meguri/common/schema').DeletionRequestPage>} */
export async function fetchDeletionRequests(api, params) {
  return (await api.get('/admin/deletion-requests', { params })).data;
}

export async function completeDeletionRequest(api, requestId) {
  await api.post(`/admin/deletion-requests/${requestId}/complete`);
}
