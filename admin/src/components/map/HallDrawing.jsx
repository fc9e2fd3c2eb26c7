import { getCenter } from '@meguri/common/geometry';
import { estimateTextWidth, layOutBlockLabels } from '@meguri/common/map/labels';
import { projectPoint, projectRectangle, unprojectBounds } from '@meguri/common/map/projection';
import { formatShortSpaceCode, formatTableNumber } from '@meguri/common/spaceCodes';
import { useTranslation } from 'react-i18next';
import { getLandmarkName } from '../../utils/layout';
import { LANDMARK_ICONS } from './landmarkIcons';
import SpaceShapes from './SpaceShapes';
import { SPACE_CLASSES } from './spaceStyles';

const MIN_NUMBERED_SPACE_PX = 22;
const MIN_DETAILED_SPACE_PX = 52;
const BLOCK_FONT_SIZE = 14;
const LABEL_FONT_SIZE = 11;
const LANDMARK_ICON_SIZE = 14;

function truncateLabel(text, width) {
  if (estimateTextWidth(text, LABEL_FONT_SIZE) <= width) return text;
  const characters = Array.from(text);
  while (characters.length > 1 && estimateTextWidth(`${characters.join('')}…`, LABEL_FONT_SIZE) > width)
    characters.pop();
  return `${characters.join('')}…`;
}

/** With `showsBlock`, the code includes its block if that fits, because the block's own label can be out of view. */
function SpaceLabel({ space, camera, showsBlock, circleName }) {
  const { x, y } = projectPoint(getCenter(space), camera);
  const width = (space.rotation ? Math.min(space.w, space.h) : space.w) * camera.scale;
  const code = formatShortSpaceCode([space]);
  const includesBlock = showsBlock && estimateTextWidth(code, LABEL_FONT_SIZE) <= width;
  return (
    <>
      <text x={x} y={y} dy={circleName ? '-0.7em' : 0}>
        {includesBlock ? code : formatTableNumber(space.number) + (space.side ?? '')}
      </text>
      {circleName && (
        <text x={x} y={y} dy="0.7em">
          {truncateLabel(circleName, width)}
        </text>
      )}
    </>
  );
}

function LandmarkShape({ landmark, camera }) {
  const { t } = useTranslation();
  const rectangle = projectRectangle(landmark, camera);
  const { x, y } = getCenter(rectangle);
  const label = getLandmarkName(landmark, t);
  const Icon = LANDMARK_ICONS[landmark.kind];
  return (
    <>
      <rect
        x={rectangle.x}
        y={rectangle.y}
        width={rectangle.w}
        height={rectangle.h}
        rx={4}
        className={landmark.isSelected ? SPACE_CLASSES.selected : 'fill-map-space-edge/55'}
      />
      {estimateTextWidth(label, LABEL_FONT_SIZE) <= rectangle.w ? (
        <text x={x} y={y}>
          {label}
        </text>
      ) : (
        <Icon x={x - LANDMARK_ICON_SIZE / 2} y={y - LANDMARK_ICON_SIZE / 2} size={LANDMARK_ICON_SIZE} />
      )}
    </>
  );
}

/** Only the spaces in view get labels, so the element count does not grow with the hall. */
export default function HallDrawing({ plan, landmarks, camera, viewport, getSpaceStyle, getCircleName }) {
  const canvasBounds = { minX: 0, minY: 0, maxX: viewport.width, maxY: viewport.height };
  const visibleBounds = unprojectBounds(canvasBounds, camera);
  const spaceSizePx = plan.spaceSize * camera.scale;
  const labeledTables = spaceSizePx >= MIN_NUMBERED_SPACE_PX ? plan.findTables(visibleBounds) : [];
  const showsDetails = spaceSizePx >= MIN_DETAILED_SPACE_PX;
  const blockLabels = layOutBlockLabels(plan, { camera, canvasBounds, fontSize: BLOCK_FONT_SIZE });

  return (
    <g
      textAnchor="middle"
      dominantBaseline="central"
      fontSize={LABEL_FONT_SIZE}
      className="fill-text font-display font-medium"
    >
      <SpaceShapes plan={plan} camera={camera} getSpaceStyle={getSpaceStyle} />
      {landmarks.map((landmark, index) => (
        <LandmarkShape key={index} landmark={landmark} camera={camera} />
      ))}
      {labeledTables
        .flatMap((table) => table.spaces)
        .map((space) => (
          <SpaceLabel
            key={space.id}
            space={space}
            camera={camera}
            showsBlock={showsDetails}
            circleName={showsDetails && getCircleName(space)}
          />
        ))}
      {blockLabels.map(({ text, x, y }, index) => (
        <text key={index} x={x} y={y} fontSize={BLOCK_FONT_SIZE} className="font-bold">
          {text}
        </text>
      ))}
    </g>
  );
}
