import { removeBlankLinks } from '../utils/circleInfo';

/** @returns {Promise<import('@meguri/common/schema').Circle | null>} */
export async function fetchOwnCircle(api, signal) {
  return (await api.get('/me/circle', { signal })).data.circle;
}

/** @param {import('@meguri/common/schema').CircleInput} circle */
export async function saveOwnCircle(api, circle) {
  return (await api.put('/me/circle', removeBlankLinks(circle))).data;
}
