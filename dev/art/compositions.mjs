// Each composition fills `{width, height}` at the origin with a backdrop and the style's motif.
import { repeatShape } from './shapes.mjs';
import { drawBackdrop, drawMotif } from './style.mjs';

const MOTIF_SIZE = 200;
const PATTERN_COLUMN_COUNT = 2;

function drawScene(style, { width, height }, motifs) {
  return `<svg width="${width}" height="${height}">${drawBackdrop(style, { width, height })}${motifs}</svg>`;
}

export function drawPortrait(style, size) {
  const placement = { x: size.width / 2, y: size.height * 0.53, scale: (0.8 * size.width) / MOTIF_SIZE };
  return drawScene(style, size, drawMotif(style, placement));
}

export function drawCloseUp(style, size) {
  const placement = { x: size.width * 0.55, y: size.height * 0.68, scale: (0.88 * size.height) / MOTIF_SIZE };
  return drawScene(style, size, drawMotif(style, { ...placement, rotation: -14 }));
}

/** Repeats the motif in rows, with every other row shifted by half a column. */
export function drawMotifPattern(style, size) {
  const columnWidth = size.width / PATTERN_COLUMN_COUNT;
  const rowHeight = columnWidth * 0.75;
  const drawRow = (rowIndex) =>
    repeatShape(PATTERN_COLUMN_COUNT + (rowIndex % 2), (columnIndex) =>
      drawMotif(style, {
        x: (columnIndex + (rowIndex % 2 === 0 ? 0.5 : 0)) * columnWidth,
        y: (rowIndex + 0.5) * rowHeight,
        scale: (0.7 * columnWidth) / MOTIF_SIZE,
        rotation: style.random.getNumber(-20, 20),
      }),
    );
  return drawScene(style, size, repeatShape(Math.ceil(size.height / rowHeight), drawRow));
}
