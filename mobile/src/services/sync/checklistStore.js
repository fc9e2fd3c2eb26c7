import { Mutex } from 'async-mutex';
import { readChecklist, saveChecklist } from '../../database/checklists';
import { getLocalRecords } from '../../utils/checklist/checklist';
import { createChecklistView, recordSpaceCodes } from '../../utils/checklist/checklistView';
import { enqueueChanges } from '../../utils/checklist/editQueue';

/**
 * @typedef {import('../../utils/checklist/checklist').Checklist} Checklist
 * @typedef {ReturnType<typeof createChecklistStore>} ChecklistStore
 */

/**
 * One user's checklists, as a write-through cache of user.db. Memory changes only after the commit, so the
 * screen never shows an edit that a restart would lose.
 * @param {object} dependencies
 * @param {import('../../database/createDatabase').Database} dependencies.userDatabase
 * @param {string} dependencies.userId
 * @param {ReturnType<import('./serverClock').createServerClock>} dependencies.clock
 * @param {(eventId: number) => import('../../utils/catalog/createCatalog').Catalog | undefined} [dependencies.getCatalog]
 * @param {(eventId: number, view: ReturnType<typeof createChecklistView>) => void} [dependencies.onChange]
 */
export function createChecklistStore({ userDatabase, userId, clock, getCatalog, onChange }) {
  const mutex = new Mutex();
  const checklists = new Map();

  function createEntryLookup(eventId) {
    const catalog = getCatalog?.(eventId);
    return (participationId) => catalog?.getEntry(participationId);
  }

  async function loadChecklist(eventId) {
    if (!checklists.has(eventId)) {
      await clock.loadOffset();
      checklists.set(eventId, await readChecklist(userDatabase, { userId, eventId }));
    }
    return checklists.get(eventId);
  }

  /** @returns {Promise<Checklist>} */
  function getChecklist(eventId) {
    return mutex.runExclusive(() => loadChecklist(eventId));
  }

  async function getView(eventId) {
    return createChecklistView(await getChecklist(eventId), createEntryLookup(eventId));
  }

  /** @param {(checklist: Checklist) => Checklist} transformChecklist */
  function updateChecklist(eventId, transformChecklist) {
    return mutex.runExclusive(async () => {
      const previous = await loadChecklist(eventId);
      const getEntry = createEntryLookup(eventId);
      const next = recordSpaceCodes(transformChecklist(previous), getEntry);
      if (next !== previous) await saveChecklist(userDatabase, { userId, eventId }, previous, next);
      checklists.set(eventId, next);
      onChange?.(eventId, createChecklistView(next, getEntry));
    });
  }

  /** Stores one user action. `planChanges` takes the local records: see utils/checklist/changes. */
  function applyAction(eventId, planChanges) {
    return updateChecklist(eventId, (checklist) =>
      enqueueChanges(checklist, planChanges(getLocalRecords(checklist)), clock.getServerNow()),
    );
  }

  /** Compares the checks with a catalog that has just been opened or updated. */
  function refreshView(eventId) {
    return updateChecklist(eventId, (checklist) => checklist);
  }

  /** Waits for pending writes and drops the cache. */
  function clearCache() {
    return mutex.runExclusive(() => checklists.clear());
  }

  return { getChecklist, getView, updateChecklist, applyAction, refreshView, clearCache };
}
