import { getDateInDays, getTimestampInDays } from '../../support/dates.mjs';
import { GENRES } from './genres.mjs';
import { EVENT_TERMS } from './texts.mjs';

const SATURDAY = 6;
/** Smaller than the usual 635 by 903, which shortens seeding. */
export const CUT_PIXEL_SIZE = { width: 280, height: 400 };

function getWeekendDates(weekOffset, dayCount) {
  const startOffset = SATURDAY - new Date().getUTCDay() + weekOffset * 7;
  return { startDate: getDateInDays(startOffset), endDate: getDateInDays(startOffset + dayCount - 1) };
}

function getEndOfDayInJapan(dayCount) {
  return `${getDateInDays(dayCount)}T14:59:00.000Z`;
}

function createApplicationSettings({ closesInDays, singleFeeYen, accountHolder }) {
  return {
    applicationsEnabled: true,
    applyOpensAt: `${getDateInDays(-120)}T01:00:00.000Z`,
    applyClosesAt: getEndOfDayInJapan(closesInDays),
    paymentDeadline: getEndOfDayInJapan(closesInDays + 7),
    singleFeeYen,
    doubleFeeYen: singleFeeYen * 2,
    cutWidth: CUT_PIXEL_SIZE.width,
    cutHeight: CUT_PIXEL_SIZE.height,
    terms: EVENT_TERMS,
    bankAccount: {
      bankName: 'めぐり銀行',
      branchName: '海岸通支店',
      accountType: 'ordinary',
      accountNumber: '1234567',
      accountHolder,
    },
  };
}

/**
 * Every event starts with an open window so that the seed can apply to it. `finalFields` and
 * `isFinished` apply afterwards. `reservedTables` stay vacant for the circles that apply.
 */
export const DEMO_EVENTS = [
  {
    season: 'spring',
    days: [1, 2],
    fields: {
      name: 'Sakura Comic Fair 12',
      venueName: 'Harbor Exhibition Hall',
      genres: Object.keys(GENRES),
      ...getWeekendDates(13, 2),
      ...createApplicationSettings({
        closesInDays: 30,
        singleFeeYen: 7000,
        accountHolder: 'サクラコミックフェア',
      }),
    },
    halls: [
      { hall: 'East', blocks: ['A', 'B', 'C', 'D'], wallBlock: 'E', rowCount: 18 },
      { hall: 'West', blocks: ['あ', 'い', 'う'], wallBlock: 'え', rowCount: 10 },
    ],
    reservedTables: ['A-1', 'C-8', 'D-20', 'D-9', 'D-32', 'う-12', 'う-13'],
  },
  {
    season: 'summer',
    days: [1],
    fields: {
      name: 'Summer Zine Market',
      venueName: 'Minato Trade Center',
      genres: ['イラスト', '旅行', 'グルメ', 'ハンドメイド'],
      ...getWeekendDates(28, 1),
      ...createApplicationSettings({
        closesInDays: 120,
        singleFeeYen: 5500,
        accountHolder: 'サマージンマーケット',
      }),
    },
    halls: [{ hall: 'Main', blocks: ['A', 'B'], rowCount: 6 }],
    reservedTables: ['B-7', 'B-8'],
  },
  {
    season: 'autumn',
    days: [1],
    fields: {
      name: 'Autumn Sound Bazaar',
      venueName: 'Riverside Dome',
      genres: ['音楽', 'ゲーム', 'イラスト'],
      ...getWeekendDates(42, 1),
      ...createApplicationSettings({
        closesInDays: 7,
        singleFeeYen: 6000,
        accountHolder: 'オータムサウンドバザール',
      }),
    },
    halls: [{ hall: 'Arena', blocks: ['A', 'B'], rowCount: 4 }],
    reservedTables: ['B-7', 'B-8'],
    finalFields: { applyClosesAt: getTimestampInDays(0) },
  },
  {
    season: 'winter',
    days: [1],
    fields: {
      name: 'Winter Book Night',
      venueName: 'Old Town Civic Hall',
      genres: ['小説', '詩歌', '創作漫画', 'イラスト'],
      ...getWeekendDates(-4, 1),
      ...createApplicationSettings({
        closesInDays: 1,
        singleFeeYen: 4500,
        accountHolder: 'ウィンターブックナイト',
      }),
    },
    halls: [{ hall: 'Main', blocks: ['A', 'B'], rowCount: 4 }],
    reservedTables: ['B-3'],
    finalFields: { applyClosesAt: getEndOfDayInJapan(-60), paymentDeadline: getEndOfDayInJapan(-53) },
    isFinished: true,
  },
];
