import { formatDateInput, parseDateInput } from './dateInput';

test.each(['2027-08-04', ' 2027/8/4 ', '20270804', '2027年8月4日', '２０２７・８・４', '２０２７ー８ー４'])(
  '"%s" is the date 2027-08-04',
  (text) => {
    expect(parseDateInput(text, { hasTime: false })).toBe('2027-08-04');
  },
);

test.each(['', '2027-02-29', '2027-13-01', '04/08/2027', '2027-08', '2027-08-041', '2027-08-04 9:05'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDateInput(text, { hasTime: false })).toBeNull();
  },
);

test.each(['2027-08-04T09:05', '2027/8/4 9:05', '202708040905', '2027年8月4日　９：０５'])(
  '"%s" is the time 2027-08-04T09:05',
  (text) => {
    expect(parseDateInput(text, { hasTime: true })).toBe('2027-08-04T09:05');
  },
);

test.each(['2027-08-04', '2027-08-04 9', '2027-08-04 24:00', '2027-08-04 9:60', '2027-08-04 9:05 pm'])(
  '"%s" is not a date with a time',
  (text) => {
    expect(parseDateInput(text, { hasTime: true })).toBeNull();
  },
);

test.each([
  ['en', '2027-08-04 09:05'],
  ['ja', '2027/08/04 09:05'],
])('a time is formatted in %s as %s', (language, expected) => {
  expect(formatDateInput('2027-08-04T09:05', language)).toBe(expected);
});
