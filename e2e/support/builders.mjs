import { randomUUID } from 'node:crypto';
import { createHall } from '../../dev/seed/layouts.mjs';
import { createClient, signIn, signUp } from '../../dev/support/apiClient.mjs';
import { saveCheckEdits } from '../../dev/support/checkEdits.mjs';
import { getDateInDays, getTimestampInDays } from '../../dev/support/dates.mjs';
import { importEvent } from '../../dev/support/eventImport.mjs';
import { createAdministrator } from '../../dev/support/serverProcess.mjs';

const DEFAULT_EVENT = {
  name: 'Sakura Comic Fair 12',
  venueName: 'Harbor Exhibition Hall',
  startDate: getDateInDays(60),
  endDate: getDateInDays(61),
};

/** Spaces East A-01a to B-08b, and their landmarks. */
const DEFAULT_HALL = createHall({ hall: 'East', blocks: ['A', 'B'], rowCount: 4 });

export const DEFAULT_CIRCLES = [
  {
    name: '星屑ランプ',
    name_kana: 'ほしくずらんぷ',
    rep_name: '山田',
    rep_name_kana: 'やまだ',
    genre: 'Illustration',
    space_code: 'A-01a',
  },
  {
    name: 'さくら堂書房',
    name_kana: 'さくらどうしょぼう',
    rep_name: '小春',
    rep_name_kana: 'こはる',
    genre: 'Manga',
    space_code: 'A-06b',
  },
  {
    name: '山と珈琲',
    name_kana: 'やまとこーひー',
    rep_name: '峰まこと',
    rep_name_kana: 'みねまこと',
    genre: 'Travel',
    space_code: 'B-03ab',
  },
];

/** Event fields that open the application window. The cut size is the default, 635 by 903 pixels. */
export const OPEN_APPLICATIONS = {
  applicationsEnabled: true,
  applyOpensAt: getTimestampInDays(-10),
  applyClosesAt: getTimestampInDays(20),
  paymentDeadline: getTimestampInDays(30),
  singleFeeYen: 7000,
  doubleFeeYen: 14000,
  genres: ['Illustration', 'Manga', 'Travel'],
  terms: 'Sell only your own work.',
  bankAccount: {
    bankName: 'Harbor Bank',
    branchName: 'Main Branch',
    accountType: 'ordinary',
    accountNumber: '1234567',
    accountHolder: 'サクラコミックフェア',
  },
};

function generateCredentials(overrides) {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'correct-password',
    displayName: 'Haruka',
    ...overrides,
  };
}

/** Returns the functions that create test data on the server at `url`. Each account has its own `api` client. */
export function createBuilders({ url, databaseUrl }) {
  const api = createClient(url);
  return {
    api,
    signUp: (overrides) => signUp(url, generateCredentials(overrides)),
    signIn: (credentials) => signIn(url, credentials),

    async createAdministrator(overrides) {
      const credentials = generateCredentials({ displayName: 'Administrator', ...overrides });
      await createAdministrator(databaseUrl, credentials);
      return signIn(url, credentials);
    },

    /** Imports a published two-day event, or updates it on a second call. Circles default to day 1. */
    async importEvent({ event, circles = DEFAULT_CIRCLES, hall = DEFAULT_HALL } = {}) {
      const eventId = await importEvent(databaseUrl, {
        ...hall,
        event: { ...DEFAULT_EVENT, ...event },
        circles: circles.map((circle) => ({ day: 1, hall: hall.layout[0].hall, ...circle })),
      });
      const catalog = await api.get(`/events/${eventId}/catalog`);

      function findParticipation(circleName) {
        const circle = catalog.circles.find(({ name }) => name === circleName);
        return catalog.participations.find(({ circleId }) => circleId === circle.id);
      }
      return { ...catalog.event, catalog, findParticipation };
    },
  };
}

/** Checks circles for `account` in the given order. Each check is `{name, colorLabel?, memo?, visited?}`. */
export async function checkCircles(account, event, checks) {
  const edits = checks.map(({ name, ...fields }, index) => ({
    participationId: event.findParticipation(name).id,
    updatedAt: new Date().toISOString(),
    checked: true,
    colorLabel: 'red',
    sortOrder: (index + 1) * 10,
    ...fields,
  }));
  await saveCheckEdits(account.api, edits);
}
