/** @typedef {import('@meguri/common/schema').Application} Application */

/**
 * Returns the status, with `submitted_unpaid` divided by what the applicant has to do.
 * @param {Application} application
 * @returns {'draft' | 'unpaid' | 'overdue' | 'waiting' | 'paid' | 'accepted' | 'rejected' | 'cancelled'}
 */
export function getApplicationStage({ status, transferReportedAt, overdue }) {
  if (status !== 'submitted_unpaid') return status;
  if (transferReportedAt) return 'waiting';
  return overdue ? 'overdue' : 'unpaid';
}

/** @param {Application} application */
export function isPaymentDue(application) {
  return ['unpaid', 'overdue'].includes(getApplicationStage(application));
}

/** @param {Application} application */
export function isCancellable({ status }) {
  return status === 'draft' || status === 'submitted_unpaid';
}

/**
 * A cancelled draft has a `feeYen` of 0, because only a submit stores the fee.
 * @param {Application} application
 */
export function isCancelledDraft({ status, submittedAt }) {
  return status === 'cancelled' && submittedAt === null;
}

/**
 * A circle has at most one application to an event that is not cancelled.
 * @param {Application[]} applications
 */
export function findActiveApplication(applications, eventId) {
  return applications.find(
    (application) => application.eventId === eventId && application.status !== 'cancelled',
  );
}
