import { useTheme } from '../../../context/ThemeContext';
import MergedPath, { RoundedPath } from './MergedPath';

const SHADOW_TRANSFORM = 'translate(0 1.5)';

/** Landmarks, and tables with a shadow under each island. The spaces of blocked circles are grayed out. */
export default function FloorPlanLayer({ scene }) {
  const { colors } = useTheme();
  return (
    <>
      <MergedPath
        d={scene.obstaclePath}
        fill={colors.mapSpaceEdge}
        fillOpacity={0.16}
        stroke={colors.mapSpaceEdge}
        strokeDasharray={[3, 3]}
      />
      <RoundedPath d={scene.entrancePath} color={colors.tint} />
      <RoundedPath d={scene.facilityPath} color={colors.border} />
      <MergedPath
        d={scene.shadowPath}
        fill="none"
        stroke={colors.mapSpaceEdge}
        strokeOpacity={0.3}
        strokeWidth={5}
        transform={SHADOW_TRANSFORM}
      />
      <MergedPath
        d={scene.floorPlanPath}
        fill={colors.mapSpace}
        stroke={colors.mapSpaceEdge}
        strokeWidth={scene.level === 'overview' ? 0.75 : 1}
      />
      <MergedPath d={scene.tableGridPath} fill="none" stroke={colors.mapSpaceEdge} strokeWidth={0.4} />
      <MergedPath d={scene.blockedPath} fill={colors.mapSpaceEdge} fillOpacity={0.32} />
    </>
  );
}
