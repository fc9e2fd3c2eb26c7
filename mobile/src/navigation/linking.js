import { getActionFromState, getStateFromPath, StackActions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { navigationRef } from './navigationRef';

/** Nine digits always fit the server's integer IDs. */
const ID_PATTERN = /^[1-9]\d{0,8}$/;

function parseId(text) {
  return ID_PATTERN.test(text) ? Number(text) : NaN;
}

function hasMalformedId({ params = {} }) {
  return Object.values(params).some(Number.isNaN);
}

/** A link with a malformed ID is ignored, like one with an unknown path. */
function parseLinkPath(path, config) {
  const state = getStateFromPath(path, config);
  return state?.routes.some(hasMalformedId) ? undefined : state;
}

function isCurrentRoute({ name, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  const paramNames = Object.keys({ ...params, ...currentRoute.params });
  return currentRoute.name === name && paramNames.every((key) => params[key] === currentRoute.params?.[key]);
}

/**
 * The default action replaces the params of an open screen of the same name, whose input and sheets would then
 * apply to another record. `pop` marks a link into a nested navigator, which is never opened twice.
 */
function createLinkAction(state, config) {
  const action = getActionFromState(state, config);
  const { name, params, pop } = action.payload;
  return pop || isCurrentRoute(action.payload) ? action : StackActions.push(name, params);
}

/** Deep links, such as meguri://events/1/circles/2. Back from a linked screen leads to Events. */
export const linking = {
  prefixes: ['meguri://'],
  // The default has a timeout of 150 ms, which drops the link when the launch is slow.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: parseLinkPath,
  getActionFromState: createLinkAction,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { Events: '', MyCircle: 'my-circle', Applications: 'applications', Settings: 'settings' },
      },
      Event: {
        path: 'events/:eventId',
        parse: { eventId: parseId },
        screens: { Circles: 'circles', Map: 'map', MyChecks: 'checks' },
      },
      CircleDetail: {
        path: 'events/:eventId/circles/:circleId',
        parse: { eventId: parseId, circleId: parseId, participationId: parseId },
      },
      CircleEditor: 'my-circle/profile',
      CirclePreview: 'my-circle/preview',
      Artworks: 'my-circle/artworks',
      ArtworkEditor: { path: 'my-circle/artworks/edit/:artworkId?', parse: { artworkId: parseId } },
      Apply: { path: 'events/:eventId/apply', parse: { eventId: parseId } },
      Application: { path: 'applications/:applicationId', parse: { applicationId: parseId } },
      Payment: { path: 'applications/:applicationId/payment', parse: { applicationId: parseId } },
      CutEditor: { path: 'applications/:applicationId/cut', parse: { applicationId: parseId } },
      ProductList: { path: 'participations/:participationId/products', parse: { participationId: parseId } },
      ProductEditor: {
        path: 'participations/:participationId/products/edit/:productId?',
        parse: { participationId: parseId, productId: parseId },
      },
      CircleMessages: {
        path: 'events/:eventId/circles/:circleId/messages',
        parse: { eventId: parseId, circleId: parseId },
      },
      Inbox: 'my-circle/messages',
      DisplayName: 'settings/display-name',
      ChangePassword: 'settings/password',
      BlockedUsers: 'settings/blocked-users',
      DataDeletion: 'settings/data-deletion',
      SavedEvents: 'settings/saved-events',
      Terms: 'terms',
      Privacy: 'privacy',
      Auth: { screens: { SignIn: 'sign-in', SignUp: 'sign-up', ForgotPassword: 'forgot-password' } },
    },
  },
};
