/** Keys of the device's data in the query cache. Background work writes them, and the hooks read them. */
export const queryKeys = {
  events: () => ['device', 'events'],
  isServerReachable: () => ['device', 'isServerReachable'],
  catalog: (eventId) => ['device', 'catalog', eventId],
  catalogProgress: (eventId) => ['device', 'catalogProgress', eventId],
  products: (eventId) => ['device', 'products', eventId],
  savedStatuses: () => ['device', 'savedStatuses'],
  offlineDownload: (eventId) => ['device', 'offlineDownload', eventId],
  user: (userId) => ['device', 'user', userId],
  checklist: (userId, eventId) => [...queryKeys.user(userId), 'checklist', eventId],
  pendingCounts: (userId) => [...queryKeys.user(userId), 'pendingCounts'],
  blockedUsers: (userId) => [...queryKeys.user(userId), 'blockedUsers'],
  circleDetails: (userId) => [...queryKeys.user(userId), 'circleDetails'],
  messages: (userId) => [...queryKeys.user(userId), 'messages'],
  /** The request that keeps the data of `deviceKey` current. */
  refresh: (deviceKey) => ['refresh', ...deviceKey],
};
