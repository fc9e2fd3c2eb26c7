import { TEST_LOGINS } from '../testLogins.mjs';
import { createRefusal, createSuccess } from './responses';

function addAccount(accounts, { email, password, displayName }) {
  const user = {
    id: `00000000-0000-4000-8000-${String(accounts.length + 1).padStart(12, '0')}`,
    email,
    displayName,
    language: 'en',
    hasPassword: true,
    isAdministrator: false,
    adultConfirmed: false,
    deletionRequestedAt: null,
    createdAt: new Date().toISOString(),
  };
  // The token is derived from the ID, so that a test login stays signed in after a reload.
  const account = { user, password, token: `fake-${user.id}`, edits: [] };
  accounts.push(account);
  return account;
}

function findAccount(accounts, email) {
  return accounts.find(({ user }) => user.email.toLowerCase() === email.toLowerCase());
}

export function createAccounts() {
  const accounts = [];
  Object.values(TEST_LOGINS).forEach((login) => addAccount(accounts, login));
  return accounts;
}

export function signUp({ accounts, body }) {
  if (findAccount(accounts, body.email))
    return createRefusal(409, 'email_taken', 'This email address already has an account.');
  const { token, user } = addAccount(accounts, body);
  return createSuccess({ token, user }, 201);
}

export function signIn({ accounts, body }) {
  const account = findAccount(accounts, body.email);
  if (account?.password !== body.password)
    return createRefusal(422, 'invalid_credentials', 'The email address or password is incorrect.');
  return createSuccess({ token: account.token, user: account.user });
}
