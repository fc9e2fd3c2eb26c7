import HallMap from '../../components/map/HallMap';

export default function PlacementMap({
  hallLayout,
  placementsBySpaceId,
  selectedId,
  focusedSpace,
  onSpaceClick,
}) {
  function getSpaceStyle({ id }) {
    const placement = placementsBySpaceId.get(id);
    if (!placement) return 'free';
    if (placement.participationId === selectedId) return 'selected';
    return placement.published && !placement.isMailPending ? 'published' : 'unpublished';
  }

  return (
    <HallMap
      hallLayout={hallLayout}
      focusedSpace={focusedSpace}
      getSpaceStyle={getSpaceStyle}
      getCircleName={({ id }) => placementsBySpaceId.get(id)?.circleName}
      onClick={({ space }) => space && onSpaceClick(space)}
      className="min-h-56 flex-1 max-md:min-h-120"
    />
  );
}
