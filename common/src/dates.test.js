import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';
import {
  convertToZonedTime,
  formatEventDates,
  getCurrentEventDay,
  isApplicationWindowOpen,
  isPastEvent,
} from './dates.js';

const EVENT = {
  startDate: '2027-08-14',
  endDate: '2027-08-15',
  timeZone: 'Asia/Tokyo',
  status: 'published',
  applicationsEnabled: true,
  applyOpensAt: '2027-05-31T15:00:00Z',
  applyClosesAt: '2027-06-30T15:00:00Z',
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-08-14', '2027-08-14', 'en', 'Sat 14 August'],
  ['2027-08-14', '2027-08-15', 'en', 'Sat 14 – Sun 15 August'],
  ['2027-07-31', '2027-08-01', 'en', 'Sat 31 July – Sun 1 August'],
  ['2028-01-09', '2028-01-09', 'en', 'Sun 9 January 2028'],
  ['2027-08-14', '2027-08-15', 'ja', '8月14日(土)〜15日(日)'],
])('formats %s to %s in %s as %s', (startDate, endDate, language, expected) => {
  expect(formatEventDates({ startDate, endDate }, language)).toBe(expected);
});

test('an event date does not shift on a phone in Los Angeles', () => {
  // Jest cannot change the time zone of its own process.
  const moduleUrl = pathToFileURL(require.resolve('./dates.js'));
  const script = `import('${moduleUrl}').then(({ formatDate }) => console.log(formatDate('2027-08-14', 'en')))`;

  const output = execFileSync(process.execPath, ['--eval', script], {
    env: { TZ: 'America/Los_Angeles' },
    encoding: 'utf8',
  });

  expect(output).toContain('Sat 14 August');
});

test('midnight at the venue is hour 00', () => {
  expect(convertToZonedTime('2027-06-30T15:00:00Z', 'Asia/Tokyo')).toBe('2027-07-01T00:00');
});

test.each([
  ['2027-08-13T14:59:59Z', null],
  ['2027-08-13T15:00:00Z', 1],
  ['2027-08-14T15:00:00Z', 2],
  ['2027-08-15T15:00:00Z', null],
])('at %s the current day at the venue is %s', (now, expected) => {
  expect(getCurrentEventDay(EVENT, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-08-15T14:59:59Z', false],
  ['2027-08-15T15:00:00Z', true],
])('at %s the event is past: %s', (now, expected) => {
  expect(isPastEvent(EVENT, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-05-31T14:59:59Z', false],
  ['2027-05-31T15:00:00Z', true],
  ['2027-06-30T14:59:59Z', true],
  ['2027-06-30T15:00:00Z', false],
])('at %s the application window is open: %s', (now, expected) => {
  expect(isApplicationWindowOpen(EVENT, Date.parse(now))).toBe(expected);
});

test('the application window is closed while applications are disabled', () => {
  expect(isApplicationWindowOpen({ ...EVENT, applicationsEnabled: false }, Date.now())).toBe(false);
});
