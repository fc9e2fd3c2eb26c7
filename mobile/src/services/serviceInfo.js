import { requireArrays } from './responseBody';

/** @returns {Promise<import('@meguri/common/schema').ServiceInfo>} */
export async function fetchServiceInfo(api) {
  return requireArrays(await api.get('/service-info'), ['socialProviders']);
}
