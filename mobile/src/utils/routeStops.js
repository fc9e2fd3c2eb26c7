/**
 * Lists one day's stops in the user's order, without visited, unplaced and withdrawn checks. Stop numbers
 * run through the day, across halls.
 * @param {import('./checklist/checklistView').CheckView[]} checks In sortOrder.
 * @param {import('./catalog/createCatalog').Catalog} catalog
 * @param {number} day
 */
export function listRouteStops(checks, catalog, day) {
  const stops = [];
  for (const check of checks) {
    if (check.visited || check.withdrawnAt) continue;
    const entry = catalog.getEntry(check.participationId);
    if (entry?.day !== day || entry.spaceIds.length === 0) continue;
    stops.push({ stopNumber: stops.length + 1, participationId: check.participationId, check, entry });
  }
  return stops;
}

/** @returns {Map<number, number>} Stop numbers by participation ID. Each day starts at 1. */
export function indexStopNumbers(checks, catalog) {
  const stops = catalog.days.flatMap((day) => listRouteStops(checks, catalog, day));
  return new Map(stops.map((stop) => [stop.participationId, stop.stopNumber]));
}
