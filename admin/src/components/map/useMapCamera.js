import { getCenter } from '@meguri/common/geometry';
import { select } from 'd3-selection';
import { zoom, zoomTransform } from 'd3-zoom';
import { useCallback, useEffect, useState } from 'react';

const FIT_MARGIN_PX = 44;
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
 * and moves to `focusedSpace` whenever that changes. It is null until `element` has been measured.
 */
export function useMapCamera(element, { bounds, spaceSize }, focusedSpace) {
  const { minX, minY, maxX, maxY } = bounds;
  const viewport = useElementSize(element);
  const [camera, setCamera] = useState(null);
  const [behavior] = useState(() =>
    zoom()
      .clickDistance(4)
      .on('zoom', ({ transform }) => setCamera({ x: transform.x, y: transform.y, scale: transform.k })),
  );

  const fitHall = useCallback(() => {
    if (!element || !viewport) return;
    const scale = Math.min(
      (viewport.width - FIT_MARGIN_PX * 2) / (maxX - minX),
      (viewport.height - FIT_MARGIN_PX * 2) / (maxY - minY),
      MAX_FITTED_SPACE_SIZE_PX / spaceSize,
    );
    behavior.scaleExtent([scale * MIN_FIT_RATIO, MAX_SPACE_SIZE_PX / spaceSize]);
    select(element)
      .call(behavior.scaleTo, scale)
      .call(behavior.translateTo, (minX + maxX) / 2, (minY + maxY) / 2);
  }, [element, behavior, viewport, minX, minY, maxX, maxY, spaceSize]);

  useEffect(() => {
    const selection = select(element).call(behavior).on('dblclick.zoom', null);
    return () => selection.on('.zoom', null);
  }, [element, behavior]);

  useEffect(fitHall, [fitHall]);

  useEffect(() => {
    if (!element || !viewport || !focusedSpace) return;
    const { x, y } = getCenter(focusedSpace);
    const scale = Math.max(zoomTransform(element).k, FOCUSED_SPACE_SIZE_PX / spaceSize);
    select(element).call(behavior.scaleTo, scale).call(behavior.translateTo, x, y);
  }, [element, behavior, viewport, focusedSpace, spaceSize]);

  return {
    camera,
    viewport,
    fitHall,
    zoomBy: (factor) => select(element).call(behavior.scaleBy, factor),
    panBy: (offsetX, offsetY) =>
      select(element).call(behavior.translateBy, offsetX / camera.scale, offsetY / camera.scale),
  };
}
