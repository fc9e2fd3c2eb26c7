// Text is converted to outlines, so that rendering does not depend on the fonts of the machine.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const require = createRequire(import.meta.url);
const EM_SIZE = 100;
/** The distance from the center of a full-width character down to its baseline. */
const BASELINE_OFFSET = 38;

function loadFont(path) {
  const bytes = readFileSync(require.resolve(`@expo-google-fonts/${path}`));
  return {
    path,
    outlines: opentype.parse(new Uint8Array(bytes).buffer, { lowMemory: true }),
    glyphCache: new Map(),
  };
}

export const FONTS = {
  body: loadFont('zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf'),
  rounded: loadFont('zen-maru-gothic/900Black/ZenMaruGothic_900Black.ttf'),
  pop: loadFont('mochiy-pop-one/400Regular/MochiyPopOne_400Regular.ttf'),
  serif: loadFont('kaisei-decol/700Bold/KaiseiDecol_700Bold.ttf'),
  marker: loadFont('yusei-magic/400Regular/YuseiMagic_400Regular.ttf'),
};

function getGlyph({ path, outlines, glyphCache }, character) {
  if (!glyphCache.has(character)) {
    const glyph = outlines.charToGlyph(character);
    if (glyph.index === 0) throw new Error(`Font ${path} has no glyph for "${character}".`);
    glyphCache.set(character, {
      pathData: glyph.getPath(0, BASELINE_OFFSET, EM_SIZE).toPathData({ decimalPlaces: 1, flipY: false }),
      advance: (glyph.advanceWidth * EM_SIZE) / outlines.unitsPerEm,
    });
  }
  return glyphCache.get(character);
}

function paintGlyphs(paths, { x, y, scale, color, outlineColor }) {
  const outline = outlineColor
    ? `<g stroke="${outlineColor}" stroke-width="26" stroke-linejoin="round" stroke-linecap="round">${paths}</g>`
    : '';
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}" stroke="none">${outline}${paths}</g>`;
}

/** Draws one line, centered vertically on `y`, and shrinks it to fit `maxWidth`. `align` is "center" or "left". */
export function drawText(
  text,
  { x, size, font = FONTS.body, maxWidth = Infinity, align = 'center', ...paint },
) {
  let width = 0;
  let paths = '';
  for (const character of text) {
    const { pathData, advance } = getGlyph(font, character);
    paths += `<path transform="translate(${width})" d="${pathData}"/>`;
    width += advance;
  }
  const scale = Math.min(size / EM_SIZE, maxWidth / width);
  return paintGlyphs(paths, { ...paint, scale, x: align === 'center' ? x - (width * scale) / 2 : x });
}

function getVerticalTransform(character) {
  if ('ー〜…「」'.includes(character)) return 'rotate(90)';
  if ('、。'.includes(character)) return 'translate(60 -58)';
  if ('ぁぃぅぇぉっゃゅょァィゥェォッャュョ'.includes(character)) return 'translate(10 -12)';
  return '';
}

/** Draws one column downward from `y`, centered on `x`, and shrinks it to fit `maxHeight`. */
export function drawVerticalText(text, { size, font = FONTS.body, maxHeight = Infinity, ...paint }) {
  const paths = [...text].map((character, index) => {
    const transform = `translate(0 ${(index + 0.5) * EM_SIZE}) ${getVerticalTransform(character)}`;
    const { pathData, advance } = getGlyph(font, character);
    return `<path transform="${transform} translate(${-advance / 2})" d="${pathData}"/>`;
  });
  return paintGlyphs(paths.join(''), { ...paint, scale: Math.min(size, maxHeight / paths.length) / EM_SIZE });
}
