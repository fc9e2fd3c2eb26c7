import { isExists } from 'date-fns/isExists';

// A Japanese input method types ー or − for the hyphen key, and ・ for the slash key.
const DATE_PATTERNS = [
  /^(\d{4})[-/.年ー・−](\d{1,2})[-/.月ー・−](\d{1,2})(?:$|[日T\s]\s*)(.*)$/,
  /^(\d{4})(\d{2})(\d{2})\s*(.*)$/,
];
const TIME_PATTERN = /^([01]?\d|2[0-3]):?([0-5]\d)$/;
const DATE_SEPARATORS = { en: '-', ja: '/' };

function padToTwoDigits(digits) {
  return digits.padStart(2, '0');
}

/**
 * Converts a typed date, year first and in digits of either width, to `YYYY-MM-DD`. With `hasTime`, a time must
 * follow, and the result is `YYYY-MM-DDTHH:mm`. Returns null for any other text and for a date that does not exist.
 */
export function parseDateInput(text, { hasTime }) {
  const normalizedText = text.normalize('NFKC').trim();
  const dateMatch = DATE_PATTERNS.map((pattern) => normalizedText.match(pattern)).find(Boolean);
  if (!dateMatch) return null;

  const [, year, month, day, timeText] = dateMatch;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  const date = `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
  if (!hasTime) return timeText === '' ? date : null;

  const timeMatch = timeText.match(TIME_PATTERN);
  return timeMatch && `${date}T${padToTwoDigits(timeMatch[1])}:${timeMatch[2]}`;
}

/** Formats a result of `parseDateInput` as `2027-08-14 10:00`, or in Japanese as `2027/08/14 10:00`. */
export function formatDateInput(value, language) {
  return value.replace('T', ' ').replaceAll('-', DATE_SEPARATORS[language]);
}
