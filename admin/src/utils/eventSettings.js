import { TZDate } from '@date-fns/tz';
import { pickChangedFields } from '@meguri/common/changedFields';
import { convertToZonedTime } from '@meguri/common/dates';
import { parseInteger } from '@meguri/common/validationRules';
import { splitLines } from './text';

/**
 * @typedef {import('@meguri/common/schema').AdminEvent} AdminEvent
 * @typedef {ReturnType<typeof convertToFormValues>} EventFormValues
 */

const TIMESTAMP_FIELDS = ['applyOpensAt', 'applyClosesAt', 'paymentDeadline'];
const INTEGER_FIELDS = ['singleFeeYen', 'doubleFeeYen', 'cutWidth', 'cutHeight'];
const UNCONVERTED_FIELDS = [
  'name',
  'venueName',
  'startDate',
  'endDate',
  'timeZone',
  'applicationsEnabled',
  'terms',
];
const EMPTY_BANK_ACCOUNT = {
  bankName: '',
  branchName: '',
  accountType: 'ordinary',
  accountNumber: '',
  accountHolder: '',
};

function mapFields(fieldNames, getValue) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, getValue(fieldName)]));
}

/** Returns the instant at which clocks in `timeZone` show `zonedTime`, given as `YYYY-MM-DDTHH:mm`. */
function convertToTimestamp(zonedTime, timeZone, storedTimestamp) {
  if (!zonedTime) return null;
  // The input has no seconds, so an unedited value keeps those of `storedTimestamp`.
  if (storedTimestamp && convertToZonedTime(storedTimestamp, timeZone) === zonedTime) return storedTimestamp;
  const [year, month, day, hour, minute] = zonedTime.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime()).toISOString();
}

/** The bank account is optional as a whole: it is present once any of its text fields is filled in. */
export function hasBankAccount({ bankName, branchName, accountNumber, accountHolder }) {
  return [bankName, branchName, accountNumber, accountHolder].some((text) => text.trim() !== '');
}

/** @param {AdminEvent} event */
export function convertToFormValues(event) {
  return {
    ...mapFields(UNCONVERTED_FIELDS, (name) => event[name]),
    ...mapFields(INTEGER_FIELDS, (name) => String(event[name])),
    ...mapFields(TIMESTAMP_FIELDS, (name) =>
      event[name] ? convertToZonedTime(event[name], event.timeZone) : '',
    ),
    genres: event.genres.join('\n'),
    bankAccount: event.bankAccount ?? EMPTY_BANK_ACCOUNT,
    bannerUrl: event.bannerUrl,
  };
}

/**
 * @param {EventFormValues} values
 * @param {AdminEvent} storedEvent
 * @returns {import('@meguri/common/schema').EventInput}
 */
function convertToEventInput(values, storedEvent) {
  return {
    ...mapFields(UNCONVERTED_FIELDS, (name) => values[name]),
    ...mapFields(INTEGER_FIELDS, (name) => parseInteger(values[name])),
    ...mapFields(TIMESTAMP_FIELDS, (name) =>
      convertToTimestamp(values[name], values.timeZone, storedEvent[name]),
    ),
    genres: splitLines(values.genres),
    bankAccount: hasBankAccount(values.bankAccount) ? values.bankAccount : null,
  };
}

/**
 * Returns the `EventInput` fields in which `values` differ from `loadedEvent`.
 * @param {EventFormValues} values
 * @param {AdminEvent} loadedEvent
 */
export function collectChangedFields(values, loadedEvent) {
  return pickChangedFields(convertToEventInput(values, loadedEvent), loadedEvent);
}
