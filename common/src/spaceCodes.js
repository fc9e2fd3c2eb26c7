/** @typedef {import('../schema').Space} Space */

/** Formats a table number as it is printed on signs: 1 is `01`. */
export function formatTableNumber(number) {
  return String(number).padStart(2, '0');
}

/** Returns whether `space` follows `previous` with no other space between them, if tables have the sides `a` and `b`. */
function isAdjacent(previous, space) {
  if (previous.hall !== space.hall || previous.block !== space.block) return false;
  if (previous.number === space.number) return true;
  const skipsSide = previous.side === 'a' || (space.side ?? '') > 'a';
  return space.number === previous.number + 1 && !skipsSide;
}

/** Splits `spaces` into runs of adjacent spaces. */
function splitIntoRuns(spaces) {
  const runs = [];
  for (const space of spaces) {
    const run = runs.at(-1);
    if (run && isAdjacent(run.at(-1), space)) run.push(space);
    else runs.push([space]);
  }
  return runs;
}

function formatRun(run) {
  const first = run[0];
  const last = run.at(-1);
  const start = `${first.block}-${formatTableNumber(first.number)}`;
  if (first.number === last.number) return start + run.map((space) => space.side ?? '').join('');

  const end = formatTableNumber(last.number);
  const omitsLaterSide = last.side && run.some((space) => space.side > last.side);
  const coversWholeTables = (!first.side || first.side === 'a') && last.side !== 'a' && !omitsLaterSide;
  return coversWholeTables ? `${start}〜${end}` : `${start}${first.side ?? ''}〜${end}${last.side ?? ''}`;
}

/**
 * Formats one participation's spaces without the hall: `A-12ab` or `A-19〜20`.
 * @param {Space[]} spaces At least one, in space order.
 */
export function formatShortSpaceCode(spaces) {
  return splitIntoRuns(spaces).map(formatRun).join(', ');
}

/**
 * Formats one participation's spaces with the hall: `East A-12ab`.
 * @param {Space[]} spaces At least one, in space order, all in one hall.
 */
export function formatSpaceCode(spaces) {
  return `${spaces[0].hall} ${formatShortSpaceCode(spaces)}`;
}
