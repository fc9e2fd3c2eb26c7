import isDeepEqual from 'fast-deep-equal';
import { getLocalRecords, getRecordKey, hasPulled } from './checklist';

/**
 * @typedef {import('./checklist').Checklist} Checklist
 * @typedef {(participationId: number) => import('../catalog/createCatalog').CatalogEntry | undefined} GetEntry
 * @typedef {import('./checklist').Check & {syncError: string | null, previousSpaceCode: string | null}} CheckView
 * @typedef {import('./checklist').ShoppingItem & {syncError: string | null}} ShoppingItemView
 */

/**
 * Records the current space code of each check that has none recorded, so that a later move can be shown.
 * @param {Checklist} checklist
 * @param {GetEntry} getEntry
 */
export function recordSpaceCodes(checklist, getEntry) {
  const knownSpaceCodes = {};
  for (const { participationId, checked } of Object.values(getLocalRecords(checklist).checks)) {
    if (!checked) continue;
    const spaceCode = checklist.knownSpaceCodes[participationId] ?? getEntry(participationId)?.spaceCode;
    if (spaceCode) knownSpaceCodes[participationId] = spaceCode;
  }
  return isDeepEqual(knownSpaceCodes, checklist.knownSpaceCodes)
    ? checklist
    : { ...checklist, knownSpaceCodes };
}

export function clearKnownSpaceCode(checklist, participationId) {
  const knownSpaceCodes = { ...checklist.knownSpaceCodes };
  delete knownSpaceCodes[participationId];
  return { ...checklist, knownSpaceCodes };
}

/**
 * Returns what the screens show: the checked checks and the shopping items that are not deleted.
 * @param {Checklist} checklist
 * @param {GetEntry} getEntry
 * @returns {{checksById: Record<number, CheckView>, items: ShoppingItemView[], hasPulled: boolean}}
 */
export function createChecklistView(checklist, getEntry) {
  const records = getLocalRecords(checklist);
  const rejectedEdits = checklist.queue.filter((edit) => edit.rejection);
  const syncErrors = new Map(rejectedEdits.map((edit) => [getRecordKey(edit), edit.rejection]));

  const checksById = {};
  for (const check of Object.values(records.checks)) {
    if (!check.checked) continue;
    const entry = getEntry(check.participationId);
    const knownSpaceCode = checklist.knownSpaceCodes[check.participationId] ?? null;
    checksById[check.participationId] = {
      ...check,
      day: entry?.day ?? check.day,
      circleName: entry?.name ?? check.circleName,
      syncError: syncErrors.get(check.participationId) ?? null,
      previousSpaceCode: entry && entry.spaceCode !== knownSpaceCode ? knownSpaceCode : null,
    };
  }

  const items = Object.values(records.items)
    .filter((item) => !item.deleted)
    .map((item) => ({ ...item, syncError: syncErrors.get(item.id) ?? null }));
  return { checksById, items, hasPulled: hasPulled(checklist) };
}
