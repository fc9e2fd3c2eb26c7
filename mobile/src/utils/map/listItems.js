/**
 * @typedef {{key: string, section: 'checked' | 'all'}
 *   | {key: string, participationId: number}
 *   | {key: string, vacantSpace: import('@meguri/common/schema').Space}} ListItem
 */

/** The search on the map is for jumping to one circle. The Circles tab lists every match. */
export const MAX_RESULT_COUNT = 50;

function createCircleItem(participationId, section = 'all') {
  return { key: `${section}-${participationId}`, participationId };
}

/** A space has one circle per day. Of the circles that share the best match's space, the one on `day` is first. */
function preferDay(entries, day) {
  const preferredEntry = entries.find(
    (entry) => entry.day === day && entry.spaceIds.some((spaceId) => entries[0].spaceIds.includes(spaceId)),
  );
  return preferredEntry ? [preferredEntry, ...entries.filter((entry) => entry !== preferredEntry)] : entries;
}

/**
 * Finds circles on any day, then spaces that are vacant on `day`.
 * @returns {ListItem[]} At most `MAX_RESULT_COUNT`.
 */
export function searchMap(catalog, query, day) {
  if (query.trim() === '') return [];
  const entries = catalog
    .searchParticipations({ query })
    .slice(0, MAX_RESULT_COUNT)
    .map((participationId) => catalog.getEntry(participationId));
  const vacantSpaces = catalog.searchVacantSpaces(query, day).slice(0, MAX_RESULT_COUNT - entries.length);
  return [
    ...preferDay(entries, day).map((entry) => createCircleItem(entry.participationId)),
    ...vacantSpaces.map((vacantSpace) => ({ key: `space-${vacantSpace.id}`, vacantSpace })),
  ];
}

/**
 * Lists what the map of `hall` shows: the checked circles in the user's order, then all circles in space order.
 * @returns {ListItem[]}
 */
export function listHallItems(catalog, checks, day, hall) {
  const checkedIds = checks
    .map((check) => catalog.getEntry(check.participationId))
    .filter((entry) => entry?.day === day && entry.hall === hall)
    .map((entry) => entry.participationId);
  const sections = [
    { section: 'checked', participationIds: checkedIds },
    { section: 'all', participationIds: catalog.searchParticipations({ day, hall }) },
  ];
  return sections
    .filter(({ participationIds }) => participationIds.length > 0)
    .flatMap(({ section, participationIds }) => [
      { key: section, section },
      ...participationIds.map((participationId) => createCircleItem(participationId, section)),
    ]);
}
