import { getApplicationStage } from './stage';

/**
 * @typedef {object} Milestone
 * @property {string} name
 * @property {'done' | 'stopped' | 'pending'} state
 * @property {string | null} [timestamp]
 */

function createDatedMilestone(name, timestamp) {
  return { name, timestamp, state: timestamp ? 'done' : 'pending' };
}

function listAcceptedMilestones({ decidedAt, participations }) {
  const acceptance = createDatedMilestone('accepted', decidedAt);
  // The server omits withdrawn participations.
  if (participations.length === 0) return [acceptance];

  const hasProducts = participations.every(({ productCount }) => productCount > 0);
  const hasSpaces = participations.every(({ spaceCode }) => spaceCode !== null);
  const products = { name: 'products', state: hasProducts ? 'done' : 'pending' };
  const space = { name: 'space', state: hasSpaces ? 'done' : 'pending' };
  // Products can be added before the space is announced.
  return hasSpaces ? [acceptance, space, products] : [acceptance, products, space];
}

function listEndedMilestones(application, earlierMilestones) {
  const { status, cancelledAt, decidedAt, refundStatus, refundedAt } = application;
  const ending = { name: status, state: 'stopped', timestamp: cancelledAt ?? decidedAt };
  // A transfer can arrive after the cancellation.
  const milestones = [...earlierMilestones.filter(({ timestamp }) => timestamp), ending].sort(
    (first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp),
  );
  return refundStatus ? [...milestones, createDatedMilestone('refund', refundedAt)] : milestones;
}

/**
 * Lists what has happened to `application`, followed by what is still to come.
 * @param {import('@meguri/common/schema').Application} application
 * @returns {Milestone[]}
 */
export function listMilestones(application) {
  const { status, submittedAt, paidAt, feeYen } = application;
  const milestones = [createDatedMilestone('submission', submittedAt)];
  if (feeYen > 0 || status === 'draft') milestones.push(createDatedMilestone('payment', paidAt));

  if (status === 'rejected' || status === 'cancelled') return listEndedMilestones(application, milestones);
  if (status === 'accepted') return [...milestones, ...listAcceptedMilestones(application)];

  const result = { name: 'result', state: 'pending' };
  if (getApplicationStage(application) !== 'waiting') return [...milestones, result];
  return [
    milestones[0],
    createDatedMilestone('transferReport', application.transferReportedAt),
    { name: 'confirmation', state: 'pending' },
    result,
  ];
}
