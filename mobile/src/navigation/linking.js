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
      CircleEditor: 'my-circle/profile',
      CirclePreview: 'my-circle/preview',
      Artworks: 'my-circle/artworks',
      ArtworkEditor: { path: 'my-circle/artworks/edit/:artworkId?', parse: { artworkId: Number } },
      Apply: { path: 'events/:eventId/apply', parse: { eventId: Number } },
      Application: { path: 'applications/:applicationId', parse: { applicationId: Number } },
      Payment: { path: 'applications/:applicationId/payment', parse: { applicationId: Number } },
      ProductList: { path: 'participations/:participationId/products', parse: { participationId: Number } },
      ProductEditor: {
        path: 'participations/:participationId/products/edit/:productId?',
        parse: { participationId: Number, productId: Number },
      },
      CircleMessages: {
        path: 'events/:eventId/circles/:circleId/messages',
        parse: { eventId: Number, circleId: Number },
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
