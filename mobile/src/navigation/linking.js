/** Deep links, such as meguri://events/1/circles/2. Back from a linked screen leads to Events. */
export const linking = {
  prefixes: ['meguri://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { Events: '', MyCircle: 'my-circle', Applications: 'applications', Settings: 'settings' },
      },
      Event: {
        path: 'events/:eventId',
        parse: { eventId: Number },
        screens: { Circles: 'circles', Map: 'map', MyChecks: 'checks' },
      },
      CircleDetail: {
        path: 'events/:eventId/circles/:circleId',
        parse: { eventId: Number, circleId: Number, participationId: Number },
      },
      Auth: { screens: { SignIn: 'sign-in', SignUp: 'sign-up' } },
    },
  },
};
