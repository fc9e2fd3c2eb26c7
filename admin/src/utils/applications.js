/** @typedef {import('@meguri/common/schema').AdminApplication} AdminApplication */

/**
 * Erasing an account empties the snapshots of its applications.
 * @param {AdminApplication} application
 */
export function isApplicantErased({ snapshot }) {
  return snapshot.name === '';
}

/** @param {AdminApplication} application */
export function isRefundDueToErasedApplicant(application) {
  return application.refundStatus === 'due' && isApplicantErased(application);
}

/** @param {AdminApplication} application */
export function getCircleName(application, t) {
  return isApplicantErased(application) ? t('common.erased') : application.snapshot.name;
}

/** Returns what the applicant still has to transfer. */
export function getOutstandingYen({ status, feeYen, receivedYen }) {
  return status === 'submitted_unpaid' ? feeYen - receivedYen : 0;
}

/**
 * Predicts what the server records when a deposit of `depositYen` is matched to `application`.
 * @returns {{outcome: 'recorded' | 'short' | 'exact' | 'excess' | 'refund', amountYen: number}} `amountYen` is the
 *   amount that then remains to pay or to refund.
 */
export function predictMatch(depositYen, application, isAdditional) {
  const newYen = isAdditional ? depositYen : depositYen - application.manuallyConfirmedYen;
  const outstandingYen = getOutstandingYen(application);
  if (newYen <= 0) return { outcome: 'recorded', amountYen: 0 };
  if (outstandingYen === 0) return { outcome: 'refund', amountYen: newYen };
  if (newYen < outstandingYen) return { outcome: 'short', amountYen: outstandingYen - newYen };
  if (newYen > outstandingYen) return { outcome: 'excess', amountYen: newYen - outstandingYen };
  return { outcome: 'exact', amountYen: 0 };
}
