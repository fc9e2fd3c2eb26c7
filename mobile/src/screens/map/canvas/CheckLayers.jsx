import { LABEL_COLORS } from '@meguri/common/colors';
import { useTheme } from '../../../context/ThemeContext';
import MergedPath from './MergedPath';

const DIMMED_FILL_OPACITY = 0.32;

/** The checks in their label colors, and the selection around them. */
export default function CheckLayers({ scene }) {
  const { colors } = useTheme();
  const { checkLayers, selectionPath } = scene;

  return (
    <>
      <MergedPath d={selectionPath} fill="none" stroke={colors.brand} strokeOpacity={0.35} strokeWidth={14} />
      <MergedPath d={selectionPath} fill={colors.tint} />
      {checkLayers.map(({ key, path, colorLabel, isDimmed, outlineWidth }) => (
        <MergedPath
          key={key}
          testID={`map-checks-${key}`}
          d={path}
          fill={LABEL_COLORS[colorLabel]}
          fillOpacity={isDimmed ? DIMMED_FILL_OPACITY : 1}
          stroke={colors.background}
          strokeWidth={outlineWidth}
        />
      ))}
      <MergedPath
        testID="map-selection"
        d={selectionPath}
        fill="none"
        stroke={colors.action}
        strokeWidth={2}
      />
    </>
  );
}
