import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { toDate } from 'date-fns/toDate';

/** @typedef {import('../schema').Event} Event */

const LOCALES = { en: enGB, ja };
const PATTERNS = {
  en: {
    month: 'MMM',
    day: 'd',
    weekdayAndDay: 'EEE d',
    date: 'EEE d MMMM',
    dateWithYear: 'EEE d MMMM y',
    time: 'H:mm',
    dateTime: 'd MMM, H:mm',
    dateTimeWithYear: 'd MMM y, H:mm',
  },
  ja: {
    month: 'M月',
    day: 'd',
    weekdayAndDay: 'd日(EEE)',
    date: 'M月d日(EEE)',
    dateWithYear: 'y年M月d日(EEE)',
    time: 'H:mm',
    dateTime: 'M月d日 H:mm',
    dateTimeWithYear: 'y年M月d日 H:mm',
  },
};

/** A `YYYY-MM-DD` string parses to local midnight, so it formats as the same date in every time zone. */
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : toDate(value);
}

/**
 * @param {string | number | Date} value A calendar date, or a timestamp to show in the device's time zone.
 *   A `TZDate` is shown in its own zone.
 * @param {'en' | 'ja'} language
 * @param {keyof typeof PATTERNS.en} patternName
 */
export function formatWithPattern(value, language, patternName) {
  return format(parseDate(value), PATTERNS[language][patternName], { locale: LOCALES[language] });
}

/** Formats `value` as `Sat 10 April`, with the year unless it is the current one. */
export function formatDate(value, language) {
  return formatWithPattern(value, language, isThisYear(parseDate(value)) ? 'date' : 'dateWithYear');
}

/** Formats `value` as `10 Apr, 8:12`, with the year unless it is the current one. */
export function formatDateTime(value, language) {
  return formatWithPattern(value, language, isThisYear(parseDate(value)) ? 'dateTime' : 'dateTimeWithYear');
}

/** Formats `value` as `8:12` if it is today, else with its date. */
export function formatRecentTime(value, language) {
  return isToday(parseDate(value))
    ? formatWithPattern(value, language, 'time')
    : formatDateTime(value, language);
}

/** Formats an event's dates as `Sat 10 – Sun 11 April` or `4月10日(土)〜11日(日)`. */
export function formatEventDates({ startDate, endDate }, language) {
  if (startDate === endDate) return formatDate(startDate, language);
  const shortPattern = isSameMonth(parseDate(startDate), parseDate(endDate)) ? 'weekdayAndDay' : 'date';
  if (language === 'ja') {
    return `${formatDate(startDate, language)}〜${formatWithPattern(endDate, language, shortPattern)}`;
  }
  return `${formatWithPattern(startDate, language, shortPattern)} – ${formatDate(endDate, language)}`;
}

/** Returns the `YYYY-MM-DD` date of the 1-based `day`. */
export function getDayDate({ startDate }, day) {
  return format(addDays(parseDate(startDate), day - 1), 'yyyy-MM-dd');
}

/** Returns the event's day numbers, such as `[1, 2]`. */
export function listEventDays({ startDate, endDate }) {
  const dayCount = differenceInCalendarDays(parseDate(endDate), parseDate(startDate)) + 1;
  return Array.from({ length: dayCount }, (_, index) => index + 1);
}

/**
 * Returns the wall-clock time of `timestamp` in `timeZone` as `YYYY-MM-DDTHH:mm`.
 * It uses only the numeric `Intl.DateTimeFormat` options, which Hermes supports on both platforms.
 */
export function convertToZonedTime(timestamp, timeZone) {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(parseDate(timestamp));
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

function getVenueDate(event, nowMs) {
  return convertToZonedTime(nowMs, event.timeZone).split('T')[0];
}

/**
 * Returns today's day number at the venue, or null outside the event's dates.
 * @param {Event} event
 */
export function getCurrentEventDay(event, nowMs) {
  const venueDate = getVenueDate(event, nowMs);
  return listEventDays(event).find((day) => getDayDate(event, day) === venueDate) ?? null;
}

/** @param {Event} event */
export function isPastEvent(event, nowMs) {
  return event.status === 'finished' || event.endDate < getVenueDate(event, nowMs);
}

/**
 * The window is `[applyOpensAt, applyClosesAt)`.
 * @param {Event} event
 */
export function isApplicationWindowOpen(event, nowMs) {
  if (event.status !== 'published' || !event.applicationsEnabled) return false;
  return Date.parse(event.applyOpensAt) <= nowMs && nowMs < Date.parse(event.applyClosesAt);
}
