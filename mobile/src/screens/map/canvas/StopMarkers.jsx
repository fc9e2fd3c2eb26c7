import { LABEL_COLORS } from '@meguri/common/colors';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import SvgLabel from './SvgLabel';

/** In the overview a marker hides its check mark, so it takes the check's color. */
function getMarkerColors(marker, level, colors) {
  if (marker.tier === 'current') return { background: colors.action, foreground: colors.onAction };
  if (level === 'overview')
    return { background: LABEL_COLORS[marker.step.colorLabel], foreground: colors.onLabelColor };
  return { background: colors.text, foreground: colors.background };
}

function StopMarker({ marker, level }) {
  const { colors } = useTheme();
  const { x, y, width, height, text } = marker;
  const { background, foreground } = getMarkerColors(marker, level, colors);

  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={background}
        stroke={colors.background}
        strokeWidth={2}
      />
      <SvgLabel testID={`map-stop-${text}`} label={marker} variant="heading" fill={foreground} />
    </>
  );
}

export default function StopMarkers({ scene }) {
  return scene.stopMarkers.map((marker) => (
    <StopMarker key={marker.text} marker={marker} level={scene.level} />
  ));
}
