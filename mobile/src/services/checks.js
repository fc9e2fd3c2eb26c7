import { requireArrays } from './responseBody';

/**
 * @returns {Promise<{serverTime: string, checks: import('@meguri/common/schema').Check[],
 *   items: import('@meguri/common/schema').ShoppingItem[]}>}
 */
export async function fetchChecks(api, eventId) {
  return requireArrays(await api.get('/checks', { params: { eventId } }), ['checks', 'items']);
}

/**
 * @param {import('../utils/checklist/checklist').QueuedEdit[]} queuedEdits
 * @returns {Promise<{index: number, code: string, message: string}[]>} The rejections.
 */
export async function sendEdits(api, queuedEdits) {
  const edits = queuedEdits.map(({ participationId, itemId, timestamp, fields }) => ({
    participationId,
    itemId,
    updatedAt: new Date(timestamp).toISOString(),
    ...fields,
  }));
  return requireArrays(await api.put('/checks', { edits }), ['rejections']).rejections;
}
