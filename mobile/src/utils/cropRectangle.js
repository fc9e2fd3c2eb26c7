const OFFSET_FRACTIONS = { start: 0, center: 0.5, end: 1 };

/**
 * Returns the largest rectangle of whole pixels inside `sourceSize` that has the proportions of `targetSize`.
 * @param {'start' | 'center' | 'end'} alignment Its position along the axis that is cropped.
 */
export function getCropRectangle(sourceSize, targetSize, alignment) {
  const scale = Math.min(sourceSize.width / targetSize.width, sourceSize.height / targetSize.height);
  const width = Math.max(1, Math.round(targetSize.width * scale));
  const height = Math.max(1, Math.round(targetSize.height * scale));
  return {
    originX: Math.floor((sourceSize.width - width) * OFFSET_FRACTIONS[alignment]),
    originY: Math.floor((sourceSize.height - height) * OFFSET_FRACTIONS[alignment]),
    width,
    height,
  };
}

export function getCropAxis(sourceSize, targetSize) {
  return sourceSize.width * targetSize.height > targetSize.width * sourceSize.height
    ? 'horizontal'
    : 'vertical';
}
