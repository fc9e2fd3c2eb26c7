import { CIRCLES } from './data.mjs';
import { createSuccess } from './responses';

const CHECK_DEFAULTS = {
  checked: false,
  colorLabel: 'red',
  memo: '',
  sortOrder: 0,
  visited: false,
  day: 1,
  withdrawnAt: null,
};
const ITEM_DEFAULTS = {
  productId: null,
  title: '',
  priceYen: 0,
  quantity: 1,
  status: 'planned',
  deleted: false,
};

export function saveEdits({ account, body }) {
  account.edits.push(...body.edits);
  account.edits.sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  return createSuccess({ serverTime: new Date().toISOString(), rejections: [] });
}

/** Replays the account's edits in timestamp order, so the latest update of each field wins. */
export function listChecks({ account, params }) {
  const checks = new Map();
  const items = new Map();
  for (const { itemId, ...edit } of account.edits) {
    const circle = CIRCLES.find(({ id }) => id === edit.participationId);
    if (circle?.eventId !== Number(params.eventId)) continue;

    if (itemId) items.set(itemId, { id: itemId, ...ITEM_DEFAULTS, ...items.get(itemId), ...edit });
    else
      checks.set(circle.id, {
        circleName: circle.profile.name,
        ...CHECK_DEFAULTS,
        ...checks.get(circle.id),
        ...edit,
      });
  }
  return createSuccess({
    serverTime: new Date().toISOString(),
    checks: [...checks.values()],
    items: [...items.values()],
  });
}
