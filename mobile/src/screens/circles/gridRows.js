export const GRID_COLUMN_COUNT = 3;

function splitIntoRows(participationIds) {
  const rows = [];
  for (let index = 0; index < participationIds.length; index += GRID_COLUMN_COUNT) {
    rows.push({ participationIds: participationIds.slice(index, index + GRID_COLUMN_COUNT) });
  }
  return rows;
}

/**
 * Splits search results into grid rows. In space order each block starts a new row, which carries its `section`.
 * Ranked results have no sections.
 */
export function createGridRows(catalog, participationIds, isRanked) {
  if (isRanked) return splitIntoRows(participationIds);
  return catalog.groupByBlock(participationIds).flatMap((section) => {
    const [firstRow, ...otherRows] = splitIntoRows(section.participationIds);
    return [{ ...firstRow, section }, ...otherRows];
  });
}
