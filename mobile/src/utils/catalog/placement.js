import { formatShortSpaceCode } from '@meguri/common/spaceCodes';
import { createSpaceKeys } from '../search/spaceSearch';

/**
 * Returns a function from space IDs to the fields of a row that depend on the layout.
 * @param {import('@meguri/common/schema').Space[]} layoutSpaces Every space of the event, in space order.
 */
export function createPlacementLookup(layoutSpaces) {
  const spaceOrdersById = new Map();
  layoutSpaces.forEach((space, spaceOrder) => spaceOrdersById.set(space.id, spaceOrder));

  return function getPlacement(spaceIds) {
    const spaceOrders = spaceIds
      .map((spaceId) => spaceOrdersById.get(spaceId))
      .filter((spaceOrder) => spaceOrder !== undefined)
      .sort((first, second) => first - second);
    const spaces = spaceOrders.map((spaceOrder) => layoutSpaces[spaceOrder]);
    return {
      hall: spaces[0]?.hall ?? null,
      block: spaces[0]?.block ?? null,
      spaceIds: spaces.map((space) => space.id),
      shortSpaceCode: spaces.length > 0 ? formatShortSpaceCode(spaces) : null,
      spaceOrder: spaceOrders[0] ?? layoutSpaces.length,
      spaceKeys: createSpaceKeys(spaces),
    };
  };
}
