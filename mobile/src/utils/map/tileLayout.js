import { clamp } from './camera';

export const TILE_PADDING = 3;
/** Tiles crop every cut to the most common proportions. */
const CUT_ASPECT_RATIO = 0.7;
const FONT_SIZE_PER_TILE_SIZE = 0.15;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 14;
const LINE_HEIGHT_EM = 1.2;
const MAX_NAME_LINE_COUNT = 4;
/** Text beside a cut needs this many font sizes of width: a code such as `A-01ab`. */
const MIN_TEXT_WIDTH_EM = 4.2;
/** A tile at least this much wider than high has its cut beside the text. */
const MIN_ROW_ASPECT_RATIO = 1.25;

function fitCut(maxWidth, maxHeight) {
  const width = Math.max(0, Math.min(maxWidth, maxHeight * CUT_ASPECT_RATIO));
  return { width: Math.floor(width), height: Math.floor(width / CUT_ASPECT_RATIO) };
}

/** Divides a tile of `width` by `height` points between the cut, one line of space code, and the name. */
export function getTileLayout(width, height, hasCut) {
  const fontSize = clamp(
    Math.round(Math.sqrt(width * height) * FONT_SIZE_PER_TILE_SIZE),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const innerWidth = width - TILE_PADDING * 2;
  const innerHeight = height - TILE_PADDING * 2;
  const isRow = hasCut && width >= height * MIN_ROW_ASPECT_RATIO;

  let cutSize = null;
  if (isRow) cutSize = fitCut(innerWidth - fontSize * MIN_TEXT_WIDTH_EM, innerHeight);
  else if (hasCut) cutSize = fitCut(innerWidth, innerHeight - lineHeight * 2);

  const textHeight = cutSize && !isRow ? innerHeight - cutSize.height : innerHeight;
  const nameLineCount = clamp(Math.floor(textHeight / lineHeight) - 1, 0, MAX_NAME_LINE_COUNT);
  return { isRow, cutSize, fontSize, lineHeight, nameLineCount };
}
