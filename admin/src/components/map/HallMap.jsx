import { containsPoint } from '@meguri/common/geometry';
import { createBounds } from '@meguri/common/map/bounds';
import { getHallPlan } from '@meguri/common/map/hallPlan';
import { unprojectPoint } from '@meguri/common/map/projection';
import { clsx } from 'clsx';
import { pointer } from 'd3-selection';
import { MapIcon, MaximizeIcon, MinusIcon, PlusIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/text';
import EmptyView from '../EmptyView';
import IconButton from '../IconButton';
import HallDrawing from './HallDrawing';
import { useMapCamera } from './useMapCamera';

const ZOOM_STEP = 1.5;
const PAN_STEP_PX = 80;

function InteractiveMap({
  hallLayout,
  landmarks = hallLayout.landmarks,
  focusedSpace,
  getSpaceStyle,
  getCircleName = () => undefined,
  onClick,
  className,
}) {
  const { t } = useTranslation();
  const plan = getHallPlan(hallLayout);
  const [element, setElement] = useState(null);
  const [hoveredSpace, setHoveredSpace] = useState(undefined);
  const { camera, viewport, fitHall, zoomBy, panBy } = useMapCamera(element, plan, focusedSpace);

  function findTarget(mouseEvent) {
    const [x, y] = pointer(mouseEvent, element);
    const point = unprojectPoint({ x, y }, camera);
    const nearbySpaces = plan.findTables(createBounds(point, 0)).flatMap((table) => table.spaces);
    return { point, space: nearbySpaces.find((space) => containsPoint(space, point)) };
  }

  function handleKeyDown(keyEvent) {
    const runCommand = {
      ArrowLeft: () => panBy(PAN_STEP_PX, 0),
      ArrowRight: () => panBy(-PAN_STEP_PX, 0),
      ArrowUp: () => panBy(0, PAN_STEP_PX),
      ArrowDown: () => panBy(0, -PAN_STEP_PX),
      '+': () => zoomBy(ZOOM_STEP),
      '-': () => zoomBy(1 / ZOOM_STEP),
    }[keyEvent.key];
    if (!runCommand || keyEvent.ctrlKey || keyEvent.metaKey || keyEvent.altKey) return;
    keyEvent.preventDefault();
    runCommand();
  }

  return (
    <div className={clsx('relative overflow-hidden bg-map-floor', className)}>
      <div
        ref={setElement}
        role="application"
        tabIndex={0}
        aria-label={t('map.label', { hall: hallLayout.spaces[0].hall })}
        onKeyDown={handleKeyDown}
        className={clsx(
          'absolute inset-0 touch-none -outline-offset-2 select-none',
          onClick && hoveredSpace ? 'cursor-pointer' : 'cursor-grab',
        )}
      >
        {camera && (
          <svg
            aria-hidden
            className="size-full"
            onClick={(mouseEvent) => onClick?.(findTarget(mouseEvent))}
            onMouseMove={(mouseEvent) => setHoveredSpace(findTarget(mouseEvent).space)}
            onMouseLeave={() => setHoveredSpace(undefined)}
          >
            <HallDrawing
              plan={plan}
              landmarks={landmarks}
              camera={camera}
              viewport={viewport}
              getSpaceStyle={getSpaceStyle}
              getCircleName={getCircleName}
            />
          </svg>
        )}
      </div>
      {hoveredSpace && (
        <p className="pointer-events-none absolute bottom-4 left-3 max-w-[calc(100%-10.5rem)] truncate rounded-lg bg-text px-3 py-1.5 font-semibold text-background">
          {joinCaption(hoveredSpace.code, getCircleName(hoveredSpace))}
        </p>
      )}
      <div className="card absolute right-3 bottom-3 flex rounded-xl">
        <IconButton icon={PlusIcon} label={t('map.zoomIn')} onClick={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon={MinusIcon} label={t('map.zoomOut')} onClick={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon={MaximizeIcon} label={t('map.fit')} onClick={fitHall} />
      </div>
    </div>
  );
}

/**
 * A zoomable map of one hall on one day. `getSpaceStyle(space)` returns a key of `SPACE_CLASSES`.
 * `onClick` receives the `point` in map units and the `space` there, if any.
 */
export default function HallMap(props) {
  const { t } = useTranslation();
  if (props.hallLayout.spaces.length > 0) return <InteractiveMap {...props} />;
  return <EmptyView icon={MapIcon} title={t('map.emptyTitle')} message={t('map.emptyMessage')} />;
}
