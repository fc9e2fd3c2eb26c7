// The seed creates these accounts, and the fake API accepts them.
const password = 'meguri-demo';

export const TEST_LOGINS = {
  attendee: { email: 'attendee@example.com', password, displayName: 'Haruka' },
  representative: { email: 'representative@example.com', password, displayName: 'やまだ灯' },
  organizer: { email: 'organizer@example.com', password, displayName: 'Sakura Fair Office' },
  administrator: { email: 'administrator@example.com', password, displayName: 'Administrator' },
};
