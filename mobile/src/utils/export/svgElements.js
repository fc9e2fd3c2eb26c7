import escapeHtml from 'escape-html';

export const MARKER_DIAMETER = 14;
const MARKER_FONT_SIZE = 8.5;
const SMALL_MARKER_FONT_SIZE = 6.5;
/** From the vertical center of a digit to its baseline. */
const BASELINE_OFFSET_EM = 0.36;

export function renderPath(className, pathData) {
  return `<path class="${className}" d="${pathData}"/>`;
}

/** Renders `text` centered on `x, y`. */
export function renderText({ text, x, y, fontSize }) {
  const baseline = y + fontSize * BASELINE_OFFSET_EM;
  return `<text x="${x.toFixed(1)}" y="${baseline.toFixed(1)}" font-size="${fontSize.toFixed(1)}">${escapeHtml(text)}</text>`;
}

/** Renders a disc in a label color. It is blank for a check that is not a stop. */
export function renderMarker({ x, y, colorLabel, stopNumber }) {
  const text = String(stopNumber ?? '');
  const fontSize = text.length > 2 ? SMALL_MARKER_FONT_SIZE : MARKER_FONT_SIZE;
  const disc = `<circle class="marker ${colorLabel}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${MARKER_DIAMETER / 2}"/>`;
  return disc + renderText({ text, x, y, fontSize });
}
