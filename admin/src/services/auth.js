/** @typedef {import('@meguri/common/schema').Session} Session */

/** @returns {Promise<Session>} */
export async function signIn(api, { email, password }) {
  return (await api.post('/auth/login', { email: email.trim(), password })).data;
}

export async function revokeSession(api) {
  await api.post('/auth/logout');
}

export async function requestPasswordReset(api, { email }) {
  await api.post('/auth/password-reset', { email: email.trim() });
}

/** @returns {Promise<Session>} */
export async function confirmPasswordReset(api, { email, code, newPassword }) {
  return (await api.post('/auth/password-reset/confirm', { email: email.trim(), code, newPassword })).data;
}
