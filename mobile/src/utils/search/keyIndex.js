/**
 * The normalized keys of every row in one string, which the engine's native `indexOf` scans far faster
 * than an interpreted loop visits rows. Row `i` is `text.slice(offsets[i], offsets[i + 1])`.
 * @typedef {{text: string, offsets: number[]}} KeyIndex
 */

// Normalized text has no white space, so a query never matches across two keys.
const SEPARATOR = ' ';
/** Rows skipped per step, so that a query with few matches does not visit every row. */
const ROW_STRIDE = 32;

/** Joins one row's normalized keys, with a separator on both sides of each. */
export function joinKeys(keys) {
  return SEPARATOR + keys.join(SEPARATOR) + SEPARATOR;
}

/**
 * @param {string[]} rowKeys The `joinKeys` result of each row.
 * @returns {KeyIndex}
 */
export function createKeyIndex(rowKeys) {
  let offset = 0;
  const offsets = [offset];
  for (const keys of rowKeys) {
    offset += keys.length;
    offsets.push(offset);
  }
  return { text: rowKeys.join(''), offsets };
}

export function getRowKeys({ text, offsets }, rowIndex) {
  return text.slice(offsets[rowIndex], offsets[rowIndex + 1]);
}

export function listRowKeys({ text, offsets }) {
  return offsets.slice(1).map((rowEnd, rowIndex) => text.slice(offsets[rowIndex], rowEnd));
}

/** Returns the index of the row that contains `position`, which is `firstRowIndex` or a later one. */
function findRowIndex(offsets, position, firstRowIndex) {
  let rowIndex = firstRowIndex;
  while (offsets[rowIndex + ROW_STRIDE] <= position) rowIndex += ROW_STRIDE;
  while (offsets[rowIndex + 1] <= position) rowIndex += 1;
  return rowIndex;
}

/**
 * Returns the ascending indexes of the rows that contain `query`, grouped by each row's best match.
 * @param {KeyIndex} keyIndex
 * @param {string} query Normalized and not empty.
 */
export function findMatchingRows({ text, offsets }, query) {
  const matches = { exact: [], prefix: [], substring: [] };
  const prefixPattern = SEPARATOR + query;
  const exactPattern = prefixPattern + SEPARATOR;

  let rowIndex = 0;
  let position = text.indexOf(query);
  while (position !== -1) {
    rowIndex = findRowIndex(offsets, position, rowIndex);
    const rowEnd = offsets[rowIndex + 1];
    const keys = text.slice(position - SEPARATOR.length, rowEnd);

    if (!keys.includes(prefixPattern)) matches.substring.push(rowIndex);
    else if (keys.includes(exactPattern)) matches.exact.push(rowIndex);
    else matches.prefix.push(rowIndex);

    position = text.indexOf(query, rowEnd);
  }
  return matches;
}
