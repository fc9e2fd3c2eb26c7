import { createSubmittedApplication } from '../../../test/circleFixtures';
import { listMilestones } from './timeline';

function describeMilestones(fields) {
  return listMilestones(createSubmittedApplication(fields)).map(({ name, state }) => `${name} ${state}`);
}

test('a free application has no payment milestone', () => {
  const milestones = describeMilestones({ status: 'paid', feeYen: 0, paidAt: '2027-01-02T00:00:00Z' });

  expect(milestones).toEqual(['submission done', 'result pending']);
});

test('a transfer that arrives after the cancellation is followed by a refund', () => {
  const milestones = describeMilestones({
    status: 'cancelled',
    cancelledAt: '2027-01-03T00:00:00Z',
    paidAt: '2027-01-04T00:00:00Z',
    refundStatus: 'due',
  });

  expect(milestones).toEqual(['submission done', 'cancelled stopped', 'payment done', 'refund pending']);
});

test('products stay pending until every day has one', () => {
  const participations = [
    { spaceCode: 'East A-01a', productCount: 2 },
    { spaceCode: 'East A-01a', productCount: 0 },
  ];

  expect(describeMilestones({ status: 'accepted', participations }).slice(-2)).toEqual([
    'space done',
    'products pending',
  ]);
});

test('an accepted application whose days are all withdrawn ends with its acceptance', () => {
  const milestones = describeMilestones({
    status: 'accepted',
    paidAt: '2027-01-03T00:00:00Z',
    decidedAt: '2027-01-04T00:00:00Z',
    participations: [],
  });

  expect(milestones).toEqual(['submission done', 'payment done', 'accepted done']);
});
