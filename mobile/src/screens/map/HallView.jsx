import { getBounds } from '@meguri/common/geometry';
import { getHallPlan, getSpaces } from '@meguri/common/map/hallPlan';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedCircleIds } from '../../hooks/useBlocks';
import { applyBlock } from '../../utils/catalog/entryDisplay';
import { listBlockedSpaceIds } from '../../utils/map/blockedCircles';
import { listCheckMarks } from '../../utils/map/checkLayers';
import HallMap from './canvas/HallMap';
import { useRouteSteps } from './useRouteSteps';

function listSelectedSpaceIds(selection, catalog) {
  if (selection?.vacantSpace) return [selection.vacantSpace.id];
  return catalog.getEntry(selection?.participationId)?.spaceIds ?? [];
}

function getFocusBounds(focus, plan, selectedSpaceIds, currentLeg) {
  const selectedSpaces = getSpaces(plan, selectedSpaceIds);
  if (focus === 'hall') return plan.bounds;
  if (focus === 'selection' && selectedSpaces.length > 0) return getBounds(selectedSpaces);
  if (focus === 'route' && currentLeg)
    return getBounds(currentLeg.points.map((point) => ({ ...point, w: 0, h: 0 })));
  return null;
}

/** Connects the catalog, the checks and the route to the drawing of the current hall. */
export default function HallView({ catalog, checks, stops, state, actions, ...mapProps }) {
  const { t } = useTranslation();
  const { day, hall, selection, focus } = state;
  const blockedCircleIds = useBlockedCircleIds();
  const hallLayout = catalog.getHallLayout(hall, day);
  const plan = useMemo(() => getHallPlan(hallLayout), [hallLayout]);
  const routeSteps = useRouteSteps({ catalog, checks, stops, hall, hallLayout });
  const currentLeg = routeSteps[0]?.leg;
  const selectedSpaceIds = useMemo(() => listSelectedSpaceIds(selection, catalog), [selection, catalog]);
  const focusBounds = useMemo(
    () => getFocusBounds(focus, plan, selectedSpaceIds, currentLeg),
    [focus, plan, selectedSpaceIds, currentLeg],
  );
  const checkMarks = useMemo(
    () => listCheckMarks({ plan, day, checks, catalog, blockedCircleIds }),
    [plan, day, checks, catalog, blockedCircleIds],
  );
  const occupancy = useMemo(
    () => ({
      blockedSpaceIds: listBlockedSpaceIds(catalog, day, blockedCircleIds),
      findEntry: (spaceId) =>
        applyBlock(catalog.getEntry(catalog.findParticipationId(spaceId, day)), blockedCircleIds),
    }),
    [catalog, day, blockedCircleIds],
  );
  const content = useMemo(
    () => ({ ...occupancy, checkMarks, routeSteps, selectedSpaceIds }),
    [occupancy, checkMarks, routeSteps, selectedSpaceIds],
  );

  const releaseFocus = useCallback(() => actions.setFocus(null), [actions]);
  const selectSpace = useCallback(
    (space, { needsFocus }) => {
      if (!space) return actions.setSelection(null);
      const participationId = catalog.findParticipationId(space.id, day);
      const tappedSelection = participationId === undefined ? { vacantSpace: space } : { participationId };
      return actions.setSelection(tappedSelection, needsFocus ? 'selection' : null);
    },
    [actions, catalog, day],
  );

  return (
    <HallMap
      plan={plan}
      content={content}
      focusBounds={focusBounds}
      label={t('map.description', { hall, day, count: checkMarks.length })}
      onMoveStart={releaseFocus}
      onSpacePress={selectSpace}
      {...mapProps}
    />
  );
}
