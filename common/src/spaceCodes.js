/** @typedef {import('../schema').Space} Space */

/** Formats a table number as it is printed on signs: 1 is `01`. */
export function formatTableNumber(number) {
  return String(number).padStart(2, '0');
}

/**
 * Only tables without sides form a range. A range includes every side, and the held spaces do not show which other
 * sides their tables have.
 */
function areInOneRun(previous, space) {
  if (previous.hall !== space.hall || previous.block !== space.block) return false;
  if (previous.side && space.side) return space.number === previous.number;
  return !previous.side && !space.side && space.number === previous.number + 1;
}

/** Splits `spaces` into runs: sides of one table, or consecutive tables without sides. */
function splitIntoRuns(spaces) {
  const runs = [];
  for (const space of spaces) {
    const run = runs.at(-1);
    if (run && areInOneRun(run.at(-1), space)) run.push(space);
    else runs.push([space]);
  }
  return runs;
}

function formatRun(run) {
  const first = run[0];
  const last = run.at(-1);
  const start = `${first.block}-${formatTableNumber(first.number)}`;
  if (first.number === last.number) return start + run.map((space) => space.side ?? '').join('');
  return `${start}〜${formatTableNumber(last.number)}`;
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
