import { signIn, signUp } from './accounts';
import { getCatalog, getCircleDetail, getEvent, listCircleDetails, listEvents } from './catalog';
import { listChecks, saveEdits } from './checks';
import { createRefusal, createSuccess } from './responses';

const OFFLINE_SIZE = {
  cutThumbnailCount: 6,
  cutThumbnailBytes: 180_000,
  checkedImageCount: 0,
  checkedImageBytes: 0,
};

function requireAccount(handleRequest) {
  return (request) =>
    request.account ? handleRequest(request) : createRefusal(401, 'unauthorized', 'Sign in to continue.');
}

/** Keys are a method and a path of server/openapi.json. A handler takes `{accounts, account, params, body}`. */
export const ROUTES = {
  'get /health': () => createSuccess({ status: 'ok' }),
  'get /service-info': () => createSuccess({ contactEmail: 'support@example.com', socialProviders: [] }),
  'post /auth/signup': signUp,
  'post /auth/login': signIn,
  'post /auth/logout': requireAccount(() => createSuccess(undefined, 204)),
  'get /me': requireAccount(({ account }) => createSuccess(account.user)),
  'patch /me': requireAccount(({ account, body }) => createSuccess(Object.assign(account.user, body))),
  'get /events': listEvents,
  'get /events/{eventId}': getEvent,
  'get /events/{eventId}/catalog': getCatalog,
  'get /events/{eventId}/circle-details': listCircleDetails,
  'get /events/{eventId}/offline-size': () => createSuccess(OFFLINE_SIZE),
  'get /circles/{circleId}': getCircleDetail,
  'get /circles/{circleId}/messages': () => createSuccess({ messages: [], nextCursor: null }),
  'put /checks': requireAccount(saveEdits),
  'get /checks': requireAccount(listChecks),
  'get /blocks': requireAccount(() => createSuccess({ blocks: [] })),
  'get /me/circle': requireAccount(() => createSuccess({ circle: null })),
  'get /me/artworks': requireAccount(() => createSuccess({ artworks: [] })),
  'get /me/messages': requireAccount(() => createSuccess({ messages: [], nextCursor: null, unreadCount: 0 })),
  'get /applications': requireAccount(() => createSuccess({ applications: [] })),
};
