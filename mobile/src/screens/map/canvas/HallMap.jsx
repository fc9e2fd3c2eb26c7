import { useCallback, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { zoomCamera } from '../../../utils/map/camera';
import {
  getCameraLimits,
  getFocusCamera,
  getFrame,
  getHallCamera,
  getUncoveredFrame,
  getZoomFocalPoint,
  listCornerBounds,
} from '../../../utils/map/framing';
import { findTappedSpace } from '../../../utils/map/hitTest';
import { buildScene } from '../../../utils/map/scene';
import { getFocusScale, getZoomLevel } from '../../../utils/map/zoomLevels';
import { CameraView, DrawnLayer } from './CameraView';
import HallBackdrop from './HallBackdrop';
import SceneCanvas from './SceneCanvas';
import { useCamera } from './useCamera';
import { useDrawnCamera } from './useDrawnCamera';
import { useMapGesture } from './useMapGesture';

/** The card of a tapped space covers about this many points at the bottom of the viewport. */
const CARD_CLEARANCE = 190;

/**
 * The zoomable floor plan of one hall. The camera moves to `focusBounds` whenever those or `insets` change;
 * `plan.bounds` fits the hall, and null leaves the camera to the user. `ref` exposes `zoomBy(factor)`.
 */
export default function HallMap({
  ref,
  plan,
  content,
  viewport,
  insets,
  cornerSize,
  focusBounds,
  label,
  onMoveStart,
  onSpacePress,
}) {
  const frame = useMemo(() => getFrame(viewport, insets), [viewport, insets]);
  const cornerBounds = useMemo(
    () => listCornerBounds(viewport, insets, cornerSize),
    [viewport, insets, cornerSize],
  );
  const hallFrame = useMemo(
    () => getUncoveredFrame(plan.bounds, frame, cornerBounds),
    [plan, frame, cornerBounds],
  );
  const limits = useMemo(() => getCameraLimits(plan, viewport, hallFrame), [plan, viewport, hallFrame]);
  const [initialCamera] = useState(() => getHallCamera(plan, hallFrame));
  const [referenceScale] = useState(() => getFocusScale(plan));
  const cameraControls = useCamera(initialCamera);
  const drawnCamera = useDrawnCamera(cameraControls, initialCamera, viewport);
  const scene = useMemo(
    () => buildScene(plan, drawnCamera, viewport, { ...content, cornerBounds }),
    [plan, drawnCamera, viewport, content, cornerBounds],
  );
  const { getCamera, animateCamera } = cameraControls;

  useEffect(() => {
    if (!focusBounds) return;
    const focusFrame = getUncoveredFrame(focusBounds, frame, cornerBounds);
    if (focusBounds === plan.bounds) animateCamera(getHallCamera(plan, focusFrame));
    else animateCamera(getFocusCamera(plan, focusFrame, focusBounds, getCamera().scale));
  }, [plan, frame, cornerBounds, focusBounds, getCamera, animateCamera]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      onMoveStart();
      const camera = getCamera();
      animateCamera(zoomCamera(camera, getZoomFocalPoint(plan, camera, frame, content), factor, limits));
    },
  }));

  const selectSpace = useCallback(
    (screenPoint, camera) => {
      const space = findTappedSpace(plan, camera, screenPoint, content.checkMarks);
      const isBehindCard = screenPoint.y > viewport.height - CARD_CLEARANCE;
      onSpacePress(space, { needsFocus: isBehindCard || getZoomLevel(plan, camera.scale) === 'overview' });
    },
    [plan, viewport, content.checkMarks, onSpacePress],
  );
  const gesture = useMapGesture(cameraControls, limits, { onMoveStart, onTap: selectSpace });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.map}>
        <CameraView cameraControls={cameraControls} referenceScale={referenceScale}>
          <HallBackdrop plan={plan} viewport={viewport} referenceScale={referenceScale} />
          <DrawnLayer camera={drawnCamera} referenceScale={referenceScale}>
            <SceneCanvas scene={scene} />
          </DrawnLayer>
        </CameraView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
