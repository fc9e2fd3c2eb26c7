import { getCenter } from '@meguri/common/geometry';
import { select } from 'd3-selection';
import { zoom, zoomTransform } from 'd3-zoom';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** The margin leaves room for block labels, and the inset keeps the hall above the zoom buttons. */
const FIT_MARGIN_PX = 30;
const BOTTOM_INSET_PX = 52;
const MIN_FIT_RATIO = 0.5;
const MAX_SPACE_SIZE_PX = 140;
const MAX_FITTED_SPACE_SIZE_PX = 64;
const FOCUSED_SPACE_SIZE_PX = 56;

function useElementSize(element) {
  const [size, setSize] = useState(null);
  useEffect(() => {
    if (!element) return undefined;
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width > 0) setSize({ width: contentRect.width, height: contentRect.height });
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [element]);
  return size;
}

/**
 * Pans and zooms `element` by pointer, wheel and touch. The camera fits the hall whenever its bounds change,
 * and moves to `focusedSpace` whenever that changes. A resize fits the hall again unless the camera has moved.
 * `camera` is null until `element` has been measured.
 */
export function useMapCamera(element, { bounds, spaceSize }, focusedSpace) {
  const { minX, minY, maxX, maxY } = bounds;
  const viewport = useElementSize(element);
  const isMeasured = viewport !== null;
  const fittedTransformRef = useRef(null);
  const [camera, setCamera] = useState(null);
  const [behavior] = useState(() =>
    zoom()
      .clickDistance(4)
      .on('zoom', ({ transform }) => setCamera({ x: transform.x, y: transform.y, scale: transform.k })),
  );

  function fitHall() {
    const fitHeight = viewport.height - BOTTOM_INSET_PX;
    const scale = Math.min(
      (viewport.width - FIT_MARGIN_PX * 2) / (maxX - minX),
      (fitHeight - FIT_MARGIN_PX * 2) / (maxY - minY),
      MAX_FITTED_SPACE_SIZE_PX / spaceSize,
    );
    behavior.scaleExtent([scale * MIN_FIT_RATIO, MAX_SPACE_SIZE_PX / spaceSize]);
    select(element)
      .call(behavior.scaleTo, scale)
      .call(behavior.translateTo, (minX + maxX) / 2, (minY + maxY) / 2, [viewport.width / 2, fitHeight / 2]);
    fittedTransformRef.current = zoomTransform(element);
  }

  const handleBoundsChange = useEffectEvent(fitHall);
  const handleResize = useEffectEvent(() => {
    if (zoomTransform(element) === fittedTransformRef.current) fitHall();
  });

  useEffect(() => {
    const selection = select(element).call(behavior).on('dblclick.zoom', null);
    return () => selection.on('.zoom', null);
  }, [element, behavior]);

  useEffect(() => {
    if (isMeasured) handleBoundsChange();
  }, [isMeasured, minX, minY, maxX, maxY, spaceSize]);

  useEffect(() => {
    if (viewport) handleResize();
  }, [viewport]);

  useEffect(() => {
    if (!isMeasured || !focusedSpace) return;
    const { x, y } = getCenter(focusedSpace);
    const scale = Math.max(zoomTransform(element).k, FOCUSED_SPACE_SIZE_PX / spaceSize);
    select(element).call(behavior.scaleTo, scale).call(behavior.translateTo, x, y);
  }, [element, behavior, isMeasured, focusedSpace, spaceSize]);

  return {
    camera,
    viewport,
    fitHall,
    zoomBy: (factor) => select(element).call(behavior.scaleBy, factor),
    panBy: (offsetX, offsetY) =>
      select(element).call(behavior.translateBy, offsetX / camera.scale, offsetY / camera.scale),
  };
}
