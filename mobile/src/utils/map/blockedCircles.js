/** Returns `entry` as the map shows it: a blocked circle keeps its name and space, but has no image. */
export function applyBlock(entry, blockedCircleIds) {
  return entry && blockedCircleIds.has(entry.circleId) ? { ...entry, cutUrl: null, isBlocked: true } : entry;
}

export function listBlockedSpaceIds(catalog, day, blockedCircleIds) {
  return [...blockedCircleIds]
    .flatMap((circleId) => catalog.findCircleParticipationIds(circleId))
    .map((participationId) => catalog.getEntry(participationId))
    .flatMap((entry) => (entry.day === day ? entry.spaceIds : []));
}
