import { randomUUID } from 'node:crypto';
import { saveCheckEdits } from '../support/checkEdits.mjs';

/** In route order. `itemStatus` puts the circle's first product on the shopping list. */
const CHECKS = [
  {
    day: 1,
    code: 'East A-31a',
    colorLabel: 'red',
    memo: 'Postcard set',
    visited: true,
    itemStatus: 'bought',
  },
  {
    day: 1,
    code: 'East A-15a',
    colorLabel: 'red',
    memo: 'Ask about the reprint',
    visited: true,
    itemStatus: 'bought',
  },
  {
    day: 1,
    code: 'East B-33a',
    colorLabel: 'red',
    memo: 'One copy for Aoi',
    itemStatus: 'planned',
    quantity: 2,
  },
  { day: 1, code: 'East A-01a', colorLabel: 'blue', memo: 'Sells out before noon', itemStatus: 'planned' },
  { day: 1, code: 'East B-14a', colorLabel: 'blue', memo: '' },
  { day: 1, code: 'East E-07a', colorLabel: 'orange', memo: 'Expect a line', itemStatus: 'planned' },
  {
    day: 1,
    code: 'East D-12a',
    colorLabel: 'yellow',
    memo: '新刊の取り置きをお願い済み',
    itemStatus: 'planned',
  },
  { day: 1, code: 'East C-03a', colorLabel: 'purple', memo: 'Say hello' },
  { day: 1, code: 'West い-04a', colorLabel: 'green', memo: 'If there is time' },
  { day: 1, code: 'West え-04a', colorLabel: 'green', memo: '' },
  { day: 2, code: 'East C-05a', colorLabel: 'red', memo: 'Volume 2 is out', itemStatus: 'planned' },
  { day: 2, code: 'East D-23a', colorLabel: 'blue', memo: '' },
  { day: 2, code: 'West あ-09a', colorLabel: 'purple', memo: 'Bring the sketchbook' },
];

/** Finds the participation at `code`, or at the next occupied space if that one is vacant. */
function findParticipation({ spaces, participations }, { day, code }) {
  for (const space of spaces.slice(spaces.findIndex((candidate) => candidate.code === code))) {
    const participation = participations.find(
      (candidate) => candidate.day === day && candidate.spaceIds.includes(space.id),
    );
    if (participation) return participation;
  }
  throw new Error(`No participation on day ${day} at or after space ${code}.`);
}

export async function seedChecks({ api }, eventId) {
  const catalog = await api.get(`/events/${eventId}/catalog`);
  const updatedAt = new Date().toISOString();
  const edits = CHECKS.flatMap(
    ({ colorLabel, memo, visited = false, itemStatus, quantity = 1, ...location }, index) => {
      const participationId = findParticipation(catalog, location).id;
      const check = {
        participationId,
        updatedAt,
        checked: true,
        colorLabel,
        memo,
        visited,
        sortOrder: (index + 1) * 10,
      };
      if (!itemStatus) return [check];

      const {
        id: productId,
        title,
        priceYen,
      } = catalog.products.find((product) => product.participationId === participationId);
      return [
        check,
        {
          participationId,
          updatedAt,
          itemId: randomUUID(),
          productId,
          title,
          priceYen,
          quantity,
          status: itemStatus,
        },
      ];
    },
  );
  await saveCheckEdits(api, edits);
}
