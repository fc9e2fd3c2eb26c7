import { BACKDROP_SIZE, BACKDROPS_BY_SETTING } from './backdrops.mjs';
import { FONTS } from './lettering.mjs';
import { MOTIFS } from './motifs/index.mjs';
import { DARK_PALETTES, LIGHT_PALETTES } from './palettes.mjs';
import { createRandom } from './random.mjs';
import { transformShape } from './shapes.mjs';

const PALETTES_BY_SETTING = {
  indoor: LIGHT_PALETTES,
  outdoor: LIGHT_PALETTES,
  sea: [...LIGHT_PALETTES, ...DARK_PALETTES, ...DARK_PALETTES],
  night: DARK_PALETTES,
};

/** Chooses the palette and typeface of one picture. Equal arguments give an equal picture. */
export function createStyle(motifName, seed) {
  const motif = MOTIFS[motifName];
  const random = createRandom(`${motifName} ${seed}`);
  return {
    motif,
    random,
    palette: random.pickItem(PALETTES_BY_SETTING[motif.setting]),
    font: random.pickItem([FONTS.rounded, FONTS.pop, FONTS.serif, FONTS.marker]),
  };
}

export function drawMotif(style, placement) {
  const shape = `<g stroke="${style.palette.ink}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${style.motif.drawShape(style)}</g>`;
  return transformShape(shape, { rotation: style.random.getNumber(-5, 5), ...placement });
}

/** Fills a rectangle at the origin with one of the backdrops that suit the style's motif. */
export function drawBackdrop(style, { width, height }) {
  const drawPattern = style.random.pickItem(BACKDROPS_BY_SETTING[style.motif.setting]);
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${BACKDROP_SIZE} ${BACKDROP_SIZE}" preserveAspectRatio="xMidYMid slice">
    <rect width="${BACKDROP_SIZE}" height="${BACKDROP_SIZE}" fill="${style.palette.background}"/>${drawPattern(style)}</svg>`;
}
