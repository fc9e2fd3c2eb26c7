/**
 * Returns the scroll offset nearest to `viewport.offset` that shows the content from `top` to `bottom`.
 * If that range is taller than the viewport, the result keeps the viewport inside it.
 * @param {{top: number, bottom: number}} range
 * @param {{offset: number, height: number}} viewport
 */
export function getRevealingOffset({ top, bottom }, viewport) {
  const bottomAlignedOffset = bottom - viewport.height;
  const minOffset = Math.min(top, bottomAlignedOffset);
  const maxOffset = Math.max(top, bottomAlignedOffset);
  return Math.max(0, minOffset, Math.min(viewport.offset, maxOffset));
}
