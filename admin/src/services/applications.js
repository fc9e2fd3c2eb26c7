import { MAX_DECISION_COUNT, MAX_PAGE_SIZE } from '../constants/limits';

/** @returns {Promise<import('@meguri/common/schema').AdminApplicationPage>} */
export async function fetchApplications(api, eventId, params) {
  return (await api.get(`/admin/events/${eventId}/applications`, { params })).data;
}

/** Lists the paid applications that match `filters`, up to the number that one decision can take. */
export async function fetchDecidableApplications(api, eventId, filters) {
  const decidable = [];
  for (let page = 1; decidable.length < MAX_DECISION_COUNT; page += 1) {
    const { applications } = await fetchApplications(api, eventId, {
      ...filters,
      status: 'paid',
      page,
      pageSize: MAX_PAGE_SIZE,
    });
    decidable.push(...applications);
    if (applications.length < MAX_PAGE_SIZE) break;
  }
  return decidable;
}

/** Lists those of the once paid `applicationIds` that have been accepted or rejected. */
export async function fetchDecidedIds(api, eventId, applicationIds) {
  const decidedIds = [];
  for (let offset = 0; offset < applicationIds.length; offset += MAX_PAGE_SIZE) {
    const ids = applicationIds.slice(offset, offset + MAX_PAGE_SIZE).join(',');
    const { applications } = await fetchApplications(api, eventId, { ids, pageSize: MAX_PAGE_SIZE });
    decidedIds.push(...applications.filter(({ status }) => status !== 'paid').map(({ id }) => id));
  }
  return decidedIds;
}

/** @returns {Promise<import('@meguri/common/schema').AdminApplicationDetail>} */
export async function fetchApplication(api, applicationId) {
  return (await api.get(`/admin/applications/${applicationId}`)).data;
}

/** Keeps the bytes of a CSV body, because decoding would drop its BOM. A refusal's body is JSON. */
function parseExportBody(bytes, headers) {
  const type = headers.get('Content-Type');
  if (type?.startsWith('application/json')) return JSON.parse(new TextDecoder().decode(bytes));
  return new Blob([bytes], { type });
}

/** @returns {Promise<Blob>} */
export async function exportApplications(api, eventId, params) {
  const response = await api.get(`/admin/events/${eventId}/applications/export`, {
    params,
    responseType: 'arraybuffer',
    transformResponse: parseExportBody,
  });
  return response.data;
}

export async function decideApplications(api, eventId, { applicationIds, decision }) {
  await api.post(`/admin/events/${eventId}/applications/decisions`, { applicationIds, decision });
}

export async function confirmPayment(api, applicationId) {
  await api.post(`/admin/applications/${applicationId}/confirm-payment`);
}

export async function reportNotReceived(api, applicationId) {
  await api.post(`/admin/applications/${applicationId}/not-received`);
}

export async function recordRefund(api, applicationId, expectedRefundYen) {
  await api.post(`/admin/applications/${applicationId}/refund`, undefined, { params: { expectedRefundYen } });
}
