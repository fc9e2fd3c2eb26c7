import { useTheme } from '../../../context/ThemeContext';
import MergedPath, { RoundedPath } from './MergedPath';

/** Landmarks and tables. The spaces of blocked circles are grayed out. */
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
      <RoundedPath d={scene.facilityPath} color={colors.surface} />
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
