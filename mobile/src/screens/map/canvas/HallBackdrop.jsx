import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { fitCamera, getViewportBounds } from '../../../utils/map/camera';
import { buildBackdropPath } from '../../../utils/map/scene';
import { DrawnLayer } from './CameraView';

/** The whole hall, drawn once at screen size. It shows beyond the opaque canvas during a fast pan or pinch. */
function HallBackdrop({ plan, viewport, referenceScale }) {
  const { colors } = useTheme();
  const camera = fitCamera(plan.bounds, getViewportBounds(viewport));

  return (
    <DrawnLayer camera={camera} referenceScale={referenceScale}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={buildBackdropPath(plan, camera)} fill={colors.mapSpace} />
      </Svg>
    </DrawnLayer>
  );
}

export default memo(HallBackdrop);
