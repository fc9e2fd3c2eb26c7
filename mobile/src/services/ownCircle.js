import { pickChangedFields } from '@meguri/common/changedFields';
import { removeBlankLinks } from '../utils/circleInfo';

/** @returns {Promise<import('@meguri/common/schema').Circle | null>} */
export async function fetchOwnCircle(api, signal) {
  return (await api.get('/me/circle', { signal })).data.circle;
}

/**
 * Sends only the `values` that differ from `savedValues`, so that another phone's changes to the rest remain.
 * Creates the circle if the user has none.
 * @param {import('@meguri/common/schema').CircleInput} values
 */
export async function saveOwnCircle(api, values, savedValues) {
  return (await api.patch('/me/circle', pickChangedFields(removeBlankLinks(values), savedValues))).data;
}
