export function listBlockedSpaceIds(catalog, day, blockedCircleIds) {
  return [...blockedCircleIds]
    .flatMap((circleId) => catalog.findCircleParticipationIds(circleId))
    .map((participationId) => catalog.getEntry(participationId))
    .flatMap((entry) => (entry.day === day ? entry.spaceIds : []));
}
