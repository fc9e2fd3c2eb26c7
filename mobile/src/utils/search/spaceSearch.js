import { formatShortSpaceCode } from '@meguri/common/spaceCodes';
import { compactSpaceCode, normalizeSearchText, normalizeSpaceCode } from '@meguri/common/searchText';
import { findMatchingRows, joinKeys } from './keyIndex';

/** @typedef {import('@meguri/common/schema').Space} Space */

const DIGIT = /\d/;
const HALL_NUMBER_SUFFIX = /\d.*$/;
const LEADING_DIGITS = /^\d+/;

const blockKeys = new Map();

function getBlockKey(block) {
  if (!blockKeys.has(block)) blockKeys.set(block, normalizeSpaceCode(`${block}-`));
  return blockKeys.get(block);
}

/**
 * Returns the keys that find a row on `spaces`: A-12ab has a12, a12a, a12b and a12ab.
 * @param {Space[]} spaces
 */
export function createSpaceKeys(spaces) {
  const keys = [];
  for (const space of spaces) {
    const tableKey = getBlockKey(space.block) + space.number;
    keys.push(tableKey);
    if (space.side) keys.push(tableKey + space.side.toLowerCase());
  }
  if (spaces.length > 1) keys.push(normalizeSpaceCode(formatShortSpaceCode(spaces)));
  return joinKeys(keys);
}

/** A query without a table number is a name, even if it equals a block label. */
export function isSpaceQuery(query) {
  return DIGIT.test(query.normalize('NFKC'));
}

/** Maps each hall to the part of `code` after the hall's name. `東` and `東2` also name the hall `東1-3`. */
function removeHallNames(code, halls) {
  const hasFullName = halls.some((hall) => code.startsWith(normalizeSpaceCode(hall)));
  const codesByHall = new Map();
  for (const hall of halls) {
    const fullName = normalizeSpaceCode(hall);
    const shortName = fullName.replace(HALL_NUMBER_SUFFIX, '');
    if (code.startsWith(fullName)) {
      codesByHall.set(hall, code.slice(fullName.length));
    } else if (!hasFullName && shortName && code.startsWith(shortName)) {
      codesByHall.set(hall, code.slice(shortName.length).replace(LEADING_DIGITS, ''));
    }
  }
  return codesByHall;
}

/** Lists the ways to read `code`: as a space in any hall, or as a hall's name and a space in that hall. */
function listInterpretations(code, halls) {
  const hallInterpretations = Array.from(removeHallNames(code, halls), ([hall, key]) => ({ hall, key }));
  return [{ hall: null, key: code }, ...hallInterpretations].filter(({ key }) => DIGIT.test(key));
}

/**
 * Finds the rows whose space code equals or starts with `query`. The `similar` lists hold the rows whose
 * block differs from the typed one in script or case.
 * @param {object} spaceIndex
 * @param {import('./keyIndex').KeyIndex} spaceIndex.keyIndex
 * @param {string[]} spaceIndex.halls
 * @param {(rowIndex: number) => {hall: string, block: string}} spaceIndex.getLocation
 * @param {string} query As typed. `isSpaceQuery` is true for it.
 */
export function findSpaceRows({ keyIndex, halls, getLocation }, query) {
  const matches = { exact: [], similarExact: [], prefix: [], similarPrefix: [] };

  const typedCode = compactSpaceCode(query);
  for (const { hall, key } of listInterpretations(normalizeSearchText(typedCode), halls)) {
    const typedSpaceCode = typedCode.slice(-key.length);
    const addRows = (rowIndexes, sameBlockRows, similarBlockRows) => {
      for (const rowIndex of rowIndexes) {
        const location = getLocation(rowIndex);
        if (hall !== null && location.hall !== hall) continue;
        if (typedSpaceCode.startsWith(location.block)) sameBlockRows.push(rowIndex);
        else similarBlockRows.push(rowIndex);
      }
    };
    const { exact, prefix } = findMatchingRows(keyIndex, key);
    addRows(exact, matches.exact, matches.similarExact);
    addRows(prefix, matches.prefix, matches.similarPrefix);
  }
  return matches;
}
