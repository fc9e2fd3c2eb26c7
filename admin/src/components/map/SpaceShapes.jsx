import { formatProjectedPath } from '@meguri/common/map/paths';
import { useMemo } from 'react';
import { SPACE_CLASSES } from './spaceStyles';

/** Path coordinates are rounded to a tenth, so a hall of any scale is first brought to this space size. */
const PATH_SPACE_SIZE = 100;
const MIN_OUTLINED_SPACE_PX = 8;

function createPaths(plan, getSpaceStyle) {
  const pathCamera = { x: 0, y: 0, scale: PATH_SPACE_SIZE / plan.spaceSize };
  const formatPath = (rectangles = []) => formatProjectedPath(rectangles, pathCamera);
  const spacesByStyle = Object.groupBy(plan.spacesById.values(), (space) => getSpaceStyle?.(space) ?? 'free');
  return [
    { className: 'fill-none stroke-map-space-edge stroke-2', pathData: formatPath(plan.islands) },
    ...Object.entries(SPACE_CLASSES).map(([style, className]) => ({
      className,
      pathData: formatPath(spacesByStyle[style]),
    })),
  ];
}

/** Every space of the hall, as one path per style. Panning and zooming change only the transform. */
export default function SpaceShapes({ plan, camera, getSpaceStyle }) {
  const paths = useMemo(() => createPaths(plan, getSpaceStyle), [plan, getSpaceStyle]);
  const spaceSizePx = plan.spaceSize * camera.scale;
  return (
    <g
      transform={`translate(${camera.x} ${camera.y}) scale(${spaceSizePx / PATH_SPACE_SIZE})`}
      strokeWidth={Math.min(1, spaceSizePx / MIN_OUTLINED_SPACE_PX)}
    >
      {paths.map(({ className, pathData }) => (
        <path key={className} d={pathData} vectorEffect="non-scaling-stroke" className={className} />
      ))}
    </g>
  );
}
