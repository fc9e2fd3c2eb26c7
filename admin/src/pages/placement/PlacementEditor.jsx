import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import DayFilter from '../../components/DayFilter';
import HallSelect from '../../components/map/HallSelect';
import QueryView from '../../components/QueryView';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useHallSelection } from '../../hooks/useHallSelection';
import { usePlacements } from '../../hooks/usePlacements';
import { countRequiredSpaces, findSpacesToAssign, indexPlacementsBySpaceId } from '../../utils/placements';
import AssignmentBar from './AssignmentBar';
import MoveDialog from './MoveDialog';
import PlacementLegend from './PlacementLegend';
import PlacementList from './PlacementList';
import PlacementMap from './PlacementMap';
import { useUndoableAssignment } from './useUndoableAssignment';

export default function PlacementEditor({ layout }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const listRef = useRef(null);
  const [day, setDay] = useState(1);
  const query = usePlacements(event.id, day);
  const { halls, hall, hallLayout, selectHall } = useHallSelection(layout, day);
  const [selectedId, setSelectedId] = useState(null);
  const [focusedSpace, setFocusedSpace] = useState(undefined);
  const [destinationSpaces, setDestinationSpaces] = useState(null);

  const placementsBySpaceId = useMemo(() => indexPlacementsBySpaceId(query.data ?? []), [query.data]);
  const selected = query.data?.find(({ participationId }) => participationId === selectedId);
  const { assignPlacement, pendingIds } = useUndoableAssignment(({ participationId }) => {
    // The next circle can have been selected during the request.
    if (participationId === selectedId) clearSelection();
  });
  const assignSelected = (spaces) => assignPlacement(selected, { spaceIds: spaces.map(({ id }) => id) });

  function clearSelection() {
    setSelectedId(null);
    // The focused control disappears with the selection.
    listRef.current?.focus({ preventScroll: true });
  }

  function selectFromList({ participationId, spaceIds }) {
    const space = layout.spaces.find(({ id }) => id === spaceIds[0]);
    setSelectedId(participationId);
    setFocusedSpace(space);
    if (space) selectHall(space.hall);
  }

  function handleSpaceClick(space) {
    const placement = placementsBySpaceId.get(space.id);
    if (placement) return setSelectedId(placement.participationId);
    if (!selected) return toast.info(t('placement.selectFirst'));

    const spaces = findSpacesToAssign(selected, space, hallLayout.spaces, placementsBySpaceId);
    if (!spaces) return toast.error(t('placement.doesNotFit', { spaceCount: countRequiredSpaces(selected) }));
    // A click on an occupied space selects its circle, so a stray second click must not move it without a question.
    return selected.spaceCode ? setDestinationSpaces(spaces) : assignSelected(spaces);
  }

  return (
    <div className="grid grid-cols-1 gap-4 md:h-[max(34rem,calc(100dvh-17rem))] md:grid-cols-[18rem_minmax(0,1fr)] md:grid-rows-1 lg:h-[max(34rem,calc(100dvh-13rem))] xl:h-[max(34rem,calc(100dvh-9.5rem))] xl:grid-cols-[21rem_minmax(0,1fr)]">
      <div ref={listRef} tabIndex={-1} className="card flex max-h-128 flex-col overflow-hidden md:max-h-none">
        <QueryView query={query}>
          {(placements) => (
            <PlacementList
              placements={placements}
              spaces={layout.spaces}
              selectedId={selectedId}
              onSelect={selectFromList}
            />
          )}
        </QueryView>
      </div>
      <div className="card flex flex-col overflow-hidden">
        <div className="toolbar py-3">
          <DayFilter isRequired value={day} onChange={(value) => setDay(Number(value))} />
          <HallSelect halls={halls} hall={hall} onChange={selectHall} />
          <PlacementLegend />
        </div>
        <PlacementMap
          hallLayout={hallLayout}
          placementsBySpaceId={placementsBySpaceId}
          selectedId={selectedId}
          focusedSpace={focusedSpace?.hall === hall ? focusedSpace : undefined}
          onSpaceClick={handleSpaceClick}
        />
        <AssignmentBar
          key={`${selectedId}:${selected?.spaceCode}`}
          placement={selected}
          isPending={pendingIds.includes(selectedId)}
          onAssign={(spaceCode) => assignPlacement(selected, { spaceCode })}
          onDeselect={clearSelection}
        />
      </div>
      {selected && destinationSpaces && (
        <MoveDialog
          placement={selected}
          spaces={destinationSpaces}
          onMove={() => assignSelected(destinationSpaces)}
          onClose={() => setDestinationSpaces(null)}
        />
      )}
    </div>
  );
}
