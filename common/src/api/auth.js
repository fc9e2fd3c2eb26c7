/** @typedef {import('../../schema').Session} Session */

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

/**
 * @param {import('../../schema').SocialSignInRequest} request
 * @returns {Promise<Session>}
 */
export async function exchangeSocialCode(api, request) {
  return (await api.post('/auth/social', request)).data;
}

export async function requestPasswordReset(api, { email }) {
  await api.post('/auth/password-reset', { email: email.trim() });
}

/**
 * @param {import('../../schema').PasswordResetConfirmation} confirmation
 * @returns {Promise<Session>}
 */
export async function confirmPasswordReset(api, confirmation) {
  return (await api.post('/auth/password-reset/confirm', confirmation)).data;
}

export async function revokeSession(api) {
  await api.post('/auth/logout');
}
