import { createEventsResponse, TEST_EVENT } from './catalogFixtures';

/** @type {import('@meguri/common/schema').Event} */
export const OPEN_EVENT = {
  ...TEST_EVENT,
  applicationsEnabled: true,
  applyOpensAt: '2020-01-01T00:00:00Z',
  applyClosesAt: '2037-07-01T00:00:00Z',
};

const CIRCLE_INFO = {
  name: '夜間飛行社',
  nameKana: 'やかんひこうしゃ',
  repName: '月島ゆう',
  repNameKana: 'つきしまゆう',
  genre: 'Comics',
  bio: '',
  links: [],
};

/** @type {import('@meguri/common/schema').Circle} */
export const OWN_CIRCLE = { ...CIRCLE_INFO, id: 1, ownerUserId: null, iconUrl: null };

/** @type {import('@meguri/common/schema').PaymentInstructions} */
export const PAYMENT_INSTRUCTIONS = {
  amountYen: 7000,
  deadline: null,
  reference: '12345674',
  bankAccount: {
    bankName: 'Harbor Bank',
    branchName: 'Main Branch',
    accountType: 'ordinary',
    accountNumber: '1234567',
    accountHolder: 'サマーマーケット',
  },
};

/** @returns {import('@meguri/common/schema').Application} By default, a complete draft. */
export function createApplication(fields) {
  return {
    id: 1,
    circleId: 1,
    eventId: 1,
    event: OPEN_EVENT,
    status: 'draft',
    snapshot: CIRCLE_INFO,
    spaceType: 'single',
    days: [1],
    cutUrl: '/media/cut.png',
    canReplaceCut: false,
    genre: 'Comics',
    notes: '',
    termsAccepted: true,
    feeYen: 7000,
    payment: null,
    paymentRef: null,
    overdue: false,
    receivedYen: 0,
    manuallyConfirmedYen: 0,
    refundStatus: null,
    refundYen: 0,
    refundedYen: 0,
    participations: [],
    createdAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
    submittedAt: null,
    transferReportedAt: null,
    transferNotReceivedAt: null,
    paidAt: null,
    decidedAt: null,
    cancelledAt: null,
    refundedAt: null,
    ...fields,
  };
}

export function createSubmittedApplication(fields) {
  return createApplication({ status: 'submitted_unpaid', submittedAt: '2027-01-02T00:00:00Z', ...fields });
}

/** @returns {import('@meguri/common/schema').Product} */
export function createProduct(fields) {
  return {
    id: 1,
    participationId: 1,
    title: 'New book',
    priceYen: 500,
    imageUrl: null,
    artworkId: null,
    adult: false,
    soldOut: false,
    sortOrder: 10,
    ...fields,
  };
}

/** @returns {import('@meguri/common/schema').Artwork} */
export function createArtwork(fields) {
  return {
    id: 7,
    title: 'Night sky',
    description: '',
    imageUrls: ['/media/sky.jpg'],
    videoUrl: null,
    adult: false,
    ...fields,
  };
}

/** The routes of the HTTP stub for a representative. */
export function createRepresentativeRoutes({
  event = OPEN_EVENT,
  circle = OWN_CIRCLE,
  applications = [],
  artworks = [],
} = {}) {
  return {
    'GET /health': {},
    'GET /events': createEventsResponse([event]),
    'GET /blocks': { blocks: [] },
    'GET /me/circle': { circle },
    'GET /me/artworks': { artworks },
    'GET /applications': { applications },
  };
}
