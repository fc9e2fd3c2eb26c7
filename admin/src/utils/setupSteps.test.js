import { listSetupSteps } from './setupSteps';

const EMPTY_OVERVIEW = {
  applications: { submittedUnpaid: 0, paid: 0, accepted: 0, rejected: 0 },
  days: [{ circleCount: 0 }],
  publishBlockers: [],
  warnings: ['layout_missing'],
};

function listOpenSteps(event, overview) {
  return listSetupSteps(event, { ...EMPTY_OVERVIEW, ...overview })
    .filter(({ isDone }) => !isDone)
    .map(({ name }) => name);
}

test('an event that takes applications is published before it has circles', () => {
  expect(listOpenSteps({ applicationsEnabled: true, status: 'draft' })).toEqual([
    'publication',
    'payments',
    'decisions',
    'layout',
    'placement',
  ]);
});

test('an event without applications imports its circles before it is published', () => {
  expect(listOpenSteps({ applicationsEnabled: false, status: 'draft' })).toEqual([
    'layout',
    'circles',
    'placement',
    'publication',
  ]);
});

test('a publish blocker makes the settings the next step', () => {
  expect(
    listOpenSteps(
      { applicationsEnabled: true, status: 'draft' },
      { publishBlockers: ['bank_account_missing'] },
    )[0],
  ).toBe('details');
});

test('unpublished circles keep the placement step open', () => {
  const overview = {
    applications: { submittedUnpaid: 0, paid: 0, accepted: 3, rejected: 0 },
    days: [{ circleCount: 3 }],
    warnings: ['circles_unpublished'],
  };

  expect(listOpenSteps({ applicationsEnabled: true, status: 'published' }, overview)).toEqual(['placement']);
});
