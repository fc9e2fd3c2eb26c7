/** @typedef {import('@meguri/common/schema').User} User */

/** @returns {Promise<User>} */
export async function fetchAccount(api, signal) {
  return (await api.get('/me', { signal })).data;
}

/**
 * @param {import('@meguri/common/schema').UserChanges} changes
 * @returns {Promise<User>}
 */
export async function updateAccount(api, changes, signal) {
  return (await api.patch('/me', changes, { signal })).data;
}

/** @param {import('@meguri/common/schema').PasswordChangeRequest} passwords */
export async function changePassword(api, passwords) {
  await api.put('/me/password', passwords);
}

/** @returns {Promise<import('@meguri/common/schema').DataExport>} */
export async function fetchDataExport(api) {
  return (await api.get('/me/export')).data;
}

/** @returns {Promise<User>} */
export async function requestDataDeletion(api) {
  return (await api.post('/deletion-requests')).data;
}
