import { removeBlankLinks } from '../utils/circleInfo';
import { requireArrays } from './responseBody';

/** @typedef {import('@meguri/common/schema').Application} Application */

/** @returns {Promise<Application[]>} */
export async function fetchApplications(api, signal) {
  return requireArrays(await api.get('/applications', { signal }), ['applications']).applications;
}

/** @returns {Promise<Application>} A new draft, or the circle's current application to the event. */
export async function startApplication(api, eventId) {
  return (await api.post('/applications', { eventId })).data;
}

/** @param {import('@meguri/common/schema').DraftChanges} changes */
export async function updateDraft(api, applicationId, changes) {
  const snapshot = changes.snapshot && removeBlankLinks(changes.snapshot);
  return (await api.patch(`/applications/${applicationId}`, { ...changes, snapshot })).data;
}

/** @returns {Promise<import('@meguri/common/schema').CopiedApplication>} */
export async function copyIntoDraft(api, applicationId, sourceApplicationId) {
  return (await api.post(`/applications/${applicationId}/copy`, { sourceApplicationId })).data;
}

/** @param {Application} application Its `feeYen` is the fee that the user saw. */
export async function submitApplication(api, { id, feeYen }) {
  return (await api.post(`/applications/${id}/submit`, { expectedFeeYen: feeYen })).data;
}

/** @returns {Promise<Application>} */
export async function replaceCut(api, applicationId, cutUrl) {
  return (await api.put(`/applications/${applicationId}/cut`, { cutUrl })).data;
}

export async function cancelApplication(api, { id }) {
  return (await api.post(`/applications/${id}/cancel`)).data;
}

/** @returns {Promise<import('@meguri/common/schema').PaymentInstructions>} */
export async function requestPaymentInstructions(api, applicationId) {
  return (await api.post(`/applications/${applicationId}/pay`)).data;
}

export async function reportTransfer(api, { id }) {
  return (await api.post(`/applications/${id}/transfer-report`)).data;
}

export async function retractTransferReport(api, { id }) {
  return (await api.delete(`/applications/${id}/transfer-report`)).data;
}
