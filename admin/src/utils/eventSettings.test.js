import { collectChangedFields, convertToFormValues } from './eventSettings';

const EVENT = {
  name: 'Winter Market',
  venueName: 'Harbor Hall',
  startDate: '2027-12-05',
  endDate: '2027-12-05',
  timeZone: 'Asia/Tokyo',
  applicationsEnabled: true,
  applyOpensAt: '2027-06-30T15:00:00Z',
  applyClosesAt: '2027-07-31T14:59:59Z',
  paymentDeadline: null,
  singleFeeYen: 7000,
  doubleFeeYen: 14000,
  cutWidth: 635,
  cutHeight: 903,
  genres: ['Manga', 'Travel'],
  terms: '',
  bankAccount: null,
};

function convertEdits(edits) {
  return collectChangedFields({ ...convertToFormValues(EVENT), ...edits }, EVENT);
}

test('an unedited form changes no field, not even seconds', () => {
  expect(convertEdits({})).toEqual({});
});

test('an edit changes only its own field', () => {
  expect(convertEdits({ singleFeeYen: '8000' })).toEqual({ singleFeeYen: 8000 });
});

test('timestamps are shown in the event’s zone', () => {
  expect(convertToFormValues(EVENT).applyOpensAt).toBe('2027-07-01T00:00');
});

test('a new zone keeps the wall-clock time and observes daylight saving', () => {
  expect(convertEdits({ timeZone: 'America/Los_Angeles' }).applyOpensAt).toBe('2027-07-01T07:00:00.000Z');
});

test('an emptied time becomes null', () => {
  expect(convertEdits({ applyOpensAt: '' }).applyOpensAt).toBeNull();
});

test('genres ignore blank lines and surrounding white space', () => {
  expect(convertEdits({ genres: ' 評論　\r\n\n音楽\n' }).genres).toEqual(['評論', '音楽']);
});
