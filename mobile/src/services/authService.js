/** @typedef {import('@meguri/common/schema').Session} Session */

/** @returns {Promise<Session>} */
export async function signUp(api, { email, password, displayName }) {
  const response = await api.post('/auth/signup', { email: email.trim(), password, displayName });
  return response.data;
}

/** @returns {Promise<Session>} */
export async function signIn(api, { email, password }) {
  const response = await api.post('/auth/login', { email: email.trim(), password });
  return response.data;
}

export async function revokeSession(api) {
  await api.post('/auth/logout');
}
