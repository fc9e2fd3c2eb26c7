// Finds records of the demo content.
import { TEST_LOGINS } from '../../dev/testLogins.mjs';

/** Resolves to the test representative's `account` and their `circle`, 星屑ランプ. */
export async function findDemoCircle(server) {
  const account = await server.signIn(TEST_LOGINS.representative);
  const { circle } = await account.api.get('/me/circle');
  return { account, circle };
}

/** Resolves to the test representative's `account`, their newest `application` with `status`, and its `event`. */
export async function findDemoApplication(server, status) {
  const account = await server.signIn(TEST_LOGINS.representative);
  const { applications } = await account.api.get('/applications');
  const application = applications.find((candidate) => candidate.status === status);
  return { account, application, event: await server.api.get(`/events/${application.eventId}`) };
}
