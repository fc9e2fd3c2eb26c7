import { LABEL_COLORS } from '@meguri/common/colors';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

const DIMMED_OPACITY = 0.32;

function MergedPath({ d, ...pathProps }) {
  return d === '' ? null : <Path d={d} strokeLinejoin="round" {...pathProps} />;
}

/** Landmarks, tables, checks and the selection. */
export default function FloorPlanLayer({ scene }) {
  const { colors } = useTheme();
  const { level, selectionPath } = scene;

  return (
    <>
      <MergedPath d={scene.obstaclePath} fill={colors.mapSpaceEdge} fillOpacity={0.25} />
      <MergedPath d={scene.facilityPath} fill={colors.tint} stroke={colors.brand} />
      <MergedPath
        d={scene.floorPlanPath}
        fill={colors.mapSpace}
        stroke={colors.mapSpaceEdge}
        strokeWidth={level === 'overview' ? 0.75 : 1}
      />
      <MergedPath d={scene.blockPlatePath} fill={colors.mapFloor} stroke={colors.mapFloor} strokeWidth={2} />
      <MergedPath
        testID="map-blocked"
        d={scene.blockedPath}
        fill={colors.mapSpaceEdge}
        fillOpacity={DIMMED_OPACITY}
      />
      <MergedPath d={selectionPath} fill={colors.tint} />
      {scene.checkLayers.map(({ key, path, colorLabel, isDimmed, outlineWidth }) => (
        <MergedPath
          key={key}
          testID={`map-checks-${key}`}
          d={path}
          fill={LABEL_COLORS[colorLabel]}
          fillOpacity={isDimmed ? DIMMED_OPACITY : 1}
          stroke={colors.background}
          strokeWidth={outlineWidth}
        />
      ))}
      <MergedPath d={selectionPath} fill="none" stroke={colors.brand} strokeOpacity={0.3} strokeWidth={11} />
      <MergedPath
        testID="map-selection"
        d={selectionPath}
        fill="none"
        stroke={colors.action}
        strokeWidth={2.5}
      />
    </>
  );
}
