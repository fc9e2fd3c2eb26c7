import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, zoomCamera } from '../../../utils/map/camera';

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 10;
const DOUBLE_TAP_MAX_DISTANCE = 40;

/**
 * Returns the map's pan, pinch, double tap and tap. They move the camera on the UI thread.
 * `onMoveStart()` and `onTap(screenPoint, camera)` run on the JavaScript thread.
 */
export function useMapGesture(cameraControls, limits, { onMoveStart, onTap }) {
  return useMemo(() => {
    const { getCamera, setCamera, animateCamera, flingCamera } = cameraControls;

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      // Every touch begins the pan, also one that becomes a tap or a pinch. It stops a fling or an animation.
      .onBegin(() => {
        setCamera(getCamera());
        scheduleOnRN(onMoveStart);
      })
      .onChange((event) => setCamera(panCamera(getCamera(), { x: event.changeX, y: event.changeY }, limits)))
      .onEnd((event) => flingCamera({ x: event.velocityX, y: event.velocityY }, limits));

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange((event) =>
        setCamera(zoomCamera(getCamera(), { x: event.focalX, y: event.focalY }, event.scaleChange, limits)),
      );

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((event) => animateCamera(zoomCamera(getCamera(), event, DOUBLE_TAP_ZOOM_FACTOR, limits)));

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart((event) => scheduleOnRN(onTap, { x: event.x, y: event.y }, getCamera()));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [cameraControls, limits, onMoveStart, onTap]);
}
