import { CIRCLES, EVENTS, LANDMARKS, SPACES } from './data.mjs';
import { createSuccess, NOT_FOUND } from './responses';

function findById(records, id) {
  return records.find((record) => record.id === Number(id));
}

function createCircleDetail({ id, profile, product, coverUrl }) {
  return {
    id,
    ...profile,
    ownerUserId: null,
    bio: `新作は『${product.title}』です。`,
    links: [],
    iconUrl: null,
    products: [{ id, participationId: id, ...product, imageUrl: coverUrl, artworkId: null, sortOrder: 10 }],
    artworks: [],
    withheldAdultCount: 0,
  };
}

export function listEvents() {
  return createSuccess({ serverTime: new Date().toISOString(), events: EVENTS });
}

export function getEvent({ params }) {
  const event = findById(EVENTS, params.eventId);
  return event ? createSuccess(event) : NOT_FOUND;
}

export function getCatalog({ params }) {
  const event = findById(EVENTS, params.eventId);
  if (!event) return NOT_FOUND;

  const circles = CIRCLES.filter(({ eventId }) => eventId === event.id);
  return createSuccess({
    event,
    catalogVersion: event.catalogVersion,
    layoutVersion: event.layoutVersion,
    full: true,
    circles: circles.map(({ id, profile }) => ({ id, ...profile })),
    participations: circles.map(({ id, spaceId, cutUrl }) => ({
      id,
      circleId: id,
      day: 1,
      spaceIds: [spaceId],
      cutUrl,
    })),
    products: circles.map(({ id, product }) => ({ id, participationId: id, ...product, hasSample: false })),
    removedParticipationIds: [],
    spaces: SPACES,
    landmarks: LANDMARKS,
  });
}

export function getCircleDetail({ params }) {
  const circle = findById(CIRCLES, params.circleId);
  return circle ? createSuccess(createCircleDetail(circle)) : NOT_FOUND;
}

export function listCircleDetails({ params }) {
  const circleIds = params.circleIds.split(',').map(Number);
  return createSuccess({
    circles: CIRCLES.filter(({ id }) => circleIds.includes(id)).map(createCircleDetail),
  });
}
