import { parseInteger } from '@meguri/common/validationRules';

export const DEFAULT_BLOCK_GROUP = { labels: '', tableCount: '20' };

/** Splits `A, B C、D` into its block labels. */
export function splitBlockLabels(text) {
  return text.split(/[\s,，、]+/).filter(Boolean);
}

export function countBlocks(blockGroups) {
  return blockGroups.flatMap(({ labels }) => splitBlockLabels(labels)).length;
}

/** @returns {import('@meguri/common/schema').HallPlan} */
export function convertToHallPlan({
  hall,
  blockGroups,
  blocksPerRow,
  aisleWidth,
  crossAisleWidth,
  hasSides,
}) {
  return {
    hall: hall.trim(),
    blocks: blockGroups.flatMap(({ labels, tableCount }) =>
      splitBlockLabels(labels).map((label) => ({ label, tableCount: parseInteger(tableCount) })),
    ),
    blocksPerRow: parseInteger(blocksPerRow),
    aisleWidth: parseInteger(aisleWidth),
    crossAisleWidth: parseInteger(crossAisleWidth),
    hasSides,
  };
}
