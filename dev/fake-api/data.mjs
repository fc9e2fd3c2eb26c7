import { formatSpaceCode } from '@meguri/common/spaceCodes';
import { createHall } from '../seed/layouts.mjs';
import { getDateInDays } from '../support/dates.mjs';

// IDs start far above those of the seeded server, because both can fill the cache of one browser.
const FIRST_ID = 900_001;
const HALL = createHall({ hall: 'East', blocks: ['A', 'B'], rowCount: 4 });

export const SPACES = HALL.layout.map((space, index) => ({
  ...space,
  id: FIRST_ID + index,
  day: null,
  code: formatSpaceCode([space]),
}));

export const LANDMARKS = HALL.landmarks.map((landmark, index) => ({ ...landmark, id: FIRST_ID + index }));

// Columns: motif, name (split for the cut), reading, representative, reading, genre, product.
const CIRCLE_ROWS = [
  ['lantern', '星屑|ランプ', 'ほしくずらんぷ', '山田', 'やまだ', 'イラスト', '夜灯り画集'],
  ['cherryBranch', 'さくら堂|書房', 'さくらどうしょぼう', '小春', 'こはる', '詩歌', '四月の歌集'],
  ['mountain', '山と|珈琲', 'やまとこーひー', '峰まこと', 'みねまこと', '旅行', 'はじめての低山'],
  ['cat', 'みけねこ|活版所', 'みけねこかっぱんじょ', '日向すず', 'ひなたすず', '創作漫画', '今日も箱の中'],
  ['planet', '土星|レコード', 'どせいれこーど', '天野律', 'あまのりつ', '音楽', '惑星のワルツ'],
  ['whale', 'くじら|文庫', 'くじらぶんこ', '瀬戸凪', 'せとなぎ', '小説', 'くじらの郵便'],
  ['soda', 'ソーダ|通信', 'そーだつうしん', '青井もも', 'あおいもも', 'グルメ', '喫茶店の窓ぎわ'],
  ['tram', '各駅|旅行社', 'かくえきりょこうしゃ', '遠野透', 'とおのとおる', '旅行', '一日乗車券の旅'],
];
const FIRST_EVENT_CIRCLE_COUNT = 6;

/** Each circle has one participation and one product, which share its ID. */
export const CIRCLES = CIRCLE_ROWS.map(
  ([motifName, splitName, nameKana, repName, repNameKana, genre, title], index) => ({
    id: FIRST_ID + index,
    eventId: index < FIRST_EVENT_CIRCLE_COUNT ? FIRST_ID : FIRST_ID + 1,
    spaceId: SPACES[index * 4].id,
    motifName,
    nameParts: splitName.split('|'),
    profile: { name: splitName.replace('|', ''), nameKana, repName, repNameKana, genre },
    product: { title, priceYen: 600 + index * 100, adult: false, soldOut: false },
    cutUrl: `/media/cut-${motifName}.jpg`,
    coverUrl: `/media/cover-${motifName}.jpg`,
  }),
);

function createEvent({ id, startsInDays, ...fields }) {
  const circles = CIRCLES.filter((circle) => circle.eventId === id);
  return {
    id,
    ...fields,
    startDate: getDateInDays(startsInDays),
    endDate: getDateInDays(startsInDays),
    timeZone: 'Asia/Tokyo',
    status: 'published',
    applicationsEnabled: false,
    applyOpensAt: null,
    applyClosesAt: null,
    paymentDeadline: null,
    singleFeeYen: 7000,
    doubleFeeYen: 14000,
    cutWidth: 210,
    cutHeight: 300,
    genres: circles.map((circle) => circle.profile.genre),
    terms: '',
    layoutVersion: 1,
    catalogVersion: 1,
    circleCount: circles.length,
  };
}

export const EVENTS = [
  createEvent({
    id: FIRST_ID,
    startsInDays: 30,
    name: 'Sakura Mini Fair',
    venueName: 'Harbor Annex',
    bannerUrl: '/media/spring.jpg',
  }),
  createEvent({
    id: FIRST_ID + 1,
    startsInDays: 120,
    name: 'Seaside Zine Day',
    venueName: 'Minato Gallery',
    bannerUrl: '/media/summer.jpg',
  }),
];
