import HallMap from '../../components/map/HallMap';

export default function PlacementMap({
  hallLayout,
  placementsBySpaceId,
  selectedId,
  focusedSpace,
  onSpaceClick,
}) {
  function getSpaceStyle({ id }) {
    const holder = placementsBySpaceId.get(id);
    if (!holder) return 'free';
    if (holder.participationId === selectedId) return 'selected';
    return holder.published && !holder.isMailPending ? 'published' : 'unpublished';
  }

  return (
    <HallMap
      hallLayout={hallLayout}
      focusedSpace={focusedSpace}
      getSpaceStyle={getSpaceStyle}
      getCircleName={({ id }) => placementsBySpaceId.get(id)?.circleName}
      onClick={({ space }) => space && onSpaceClick(space)}
      className="min-h-80 flex-1"
    />
  );
}
