import { getBoundsCenter } from '@meguri/common/map/bounds';

const GRID_STEPS_PER_TABLE = 10;

/** Parses a decimal number in digits of either width. Returns NaN for any other text. */
export function parseCoordinate(text) {
  const digits = text.normalize('NFKC').trim();
  return /^-?\d*\.?\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Halls have any scale, so the precision follows `tableSize`. */
export function formatCoordinate(value, tableSize) {
  const fractionDigitCount = Math.max(0, Math.ceil(Math.log10(GRID_STEPS_PER_TABLE / tableSize)));
  return String(Number(value.toFixed(fractionDigitCount)));
}

/**
 * Returns the form values of `landmark`, or without one, those of a new entrance below the hall.
 * @param {import('@meguri/common/map/hallPlan').HallPlan} plan
 */
export function createLandmarkValues(landmark, { bounds, tableSize }) {
  if (landmark) {
    const { kind, label, x, y, w, h } = landmark;
    return { kind, label, x: String(x), y: String(y), w: String(w), h: String(h) };
  }
  const formatValue = (value) => formatCoordinate(value, tableSize);
  return {
    kind: 'entrance',
    label: '',
    x: formatValue(getBoundsCenter(bounds).x - tableSize * 2),
    y: formatValue(bounds.maxY + tableSize * 2),
    w: formatValue(tableSize * 4),
    h: formatValue(tableSize),
  };
}

/** @returns {import('@meguri/common/schema').LandmarkDefinition} */
export function convertToLandmark({ kind, label, x, y, w, h }, hall) {
  return {
    hall,
    kind,
    label,
    x: parseCoordinate(x),
    y: parseCoordinate(y),
    w: parseCoordinate(w),
    h: parseCoordinate(h),
  };
}
