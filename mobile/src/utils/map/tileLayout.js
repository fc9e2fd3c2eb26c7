import { clampNumber } from './clampNumber';

export const TILE_PADDING = 3;

/** Tiles crop every cut to the most common proportions. */
const CUT_ASPECT_RATIO = 0.7;
const FONT_SIZE_PER_TILE_SIZE = 0.14;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 13;
const LINE_HEIGHT_EM = 1.2;
const MAX_NAME_LINE_COUNT = 4;
/** A code such as `A-01ab` needs this many font sizes of width. */
const MIN_TEXT_WIDTH_EM = 3.8;
/** A tile at least this much wider than high has its cut beside the text. */
const MIN_ROW_ASPECT_RATIO = 1.4;
/** A lower tile has room for only one line of text below its cut. */
const MIN_NAMED_COLUMN_HEIGHT = 76;

function fitCut(maxWidth, maxHeight) {
  const width = Math.max(0, Math.min(maxWidth, maxHeight * CUT_ASPECT_RATIO));
  return { width: Math.round(width), height: Math.round(width / CUT_ASPECT_RATIO) };
}

/** The name has priority over `TILE_PADDING`, so the first two lines may take the full `height`. */
function countLines(height, lineHeight) {
  const minLineCount = height >= lineHeight * 2 ? 2 : 1;
  return Math.max(minLineCount, Math.floor((height - TILE_PADDING) / lineHeight));
}

function divideTile(width, height, hasCut, lineHeight) {
  const innerWidth = width - TILE_PADDING * 2;
  const innerHeight = height - TILE_PADDING * 2;
  const lineCount = countLines(height, lineHeight);
  if (!hasCut) return { isRow: false, cutSize: null, textWidth: innerWidth, lineCount };

  if (width >= height * MIN_ROW_ASPECT_RATIO) {
    const cutSize = fitCut(innerWidth, innerHeight);
    return { isRow: true, cutSize, textWidth: innerWidth - cutSize.width - TILE_PADDING, lineCount };
  }
  const captionLineCount = height >= MIN_NAMED_COLUMN_HEIGHT ? 2 : 1;
  const cutSize = fitCut(innerWidth, innerHeight - lineHeight * captionLineCount);
  return { isRow: false, cutSize, textWidth: innerWidth, lineCount: captionLineCount };
}

/**
 * Divides a tile of `width` by `height` points between the cut, one line of space code, and the name.
 * If `isNarrow`, the code has no room for its block, and a cut stands for the name.
 */
export function getTileLayout(width, height, hasCut) {
  const fontSize = clampNumber(
    Math.round(Math.sqrt(width * height) * FONT_SIZE_PER_TILE_SIZE),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const { isRow, cutSize, textWidth, lineCount } = divideTile(width, height, hasCut, lineHeight);
  const isNarrow = textWidth < fontSize * MIN_TEXT_WIDTH_EM;
  const nameLineCount = isNarrow && hasCut ? 0 : clampNumber(lineCount - 1, 0, MAX_NAME_LINE_COUNT);
  return { isRow, isNarrow, cutSize, fontSize, lineHeight, nameLineCount };
}
