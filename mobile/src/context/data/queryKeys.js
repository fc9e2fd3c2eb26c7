// Keys of the device's data in the query cache. Background work writes them, and the hooks read them.

export const getEventsKey = () => ['device', 'events'];
export const getReachabilityKey = () => ['device', 'isServerReachable'];
export const getCatalogsKey = () => ['device', 'catalog'];
export const getCatalogKey = (eventId) => [...getCatalogsKey(), eventId];
export const getCatalogProgressKey = (eventId) => ['device', 'catalogProgress', eventId];
export const getProductsKey = (eventId) => ['device', 'products', eventId];
export const getSavedStatusesKey = () => ['device', 'savedStatuses'];
export const getOfflineDownloadKey = (eventId) => ['device', 'offlineDownload', eventId];

/** The prefix of every key that sign-out removes. */
export const getUserKey = (userId) => ['device', 'user', userId];
export const getChecklistKey = (userId, eventId) => [...getUserKey(userId), 'checklist', eventId];
export const getPendingCountsKey = (userId) => [...getUserKey(userId), 'pendingCounts'];
export const getBlockedUsersKey = (userId) => [...getUserKey(userId), 'blockedUsers'];
export const getCircleDetailsKey = (userId) => [...getUserKey(userId), 'circleDetails'];
export const getMessagesKey = (userId) => [...getUserKey(userId), 'messages'];
export const getCircleMessagesKey = (userId, circleId) => [...getMessagesKey(userId), 'circle', circleId];
export const getInboxKey = (userId) => [...getMessagesKey(userId), 'inbox'];
export const getUnreadCountKey = (userId) => [...getMessagesKey(userId), 'unreadCount'];

/** The key of the request that keeps the data of `deviceKey` current. */
export const getRefreshKey = (deviceKey) => ['refresh', ...deviceKey];
