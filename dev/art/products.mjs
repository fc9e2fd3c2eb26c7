import { drawCloseUp, drawMotifPattern, drawPortrait } from './compositions.mjs';
import { drawText, drawVerticalText, FONTS } from './lettering.mjs';
import { COLORS } from './palettes.mjs';
import { clipShape, drawHighlight, transformShape } from './shapes.mjs';
import { createStyle, drawBackdrop, drawMotif } from './style.mjs';

const PRODUCT_SIZE = { width: 210, height: 300 };
const TABLETOP =
  '<rect width="210" height="300" fill="#F1EBE1"/><path d="M0 230 210 190V300H0z" fill="#E7DFD1"/>';
const SHADOW = 'fill="#3A2A1A" fill-opacity=".16"';
const { white, cream, gray } = COLORS;

function drawTitleOnTop(style, { title, tagline }) {
  const { ink, accent } = style.palette;
  return `${drawPortrait(style, PRODUCT_SIZE)}
    ${drawText(title, { x: 108, y: 38, size: 32, maxWidth: 176, font: style.font, color: ink, outlineColor: white })}
    <path d="M0 254H210V300H0z" fill="${accent}"/>
    ${drawText(tagline, { x: 108, y: 277, size: 15, maxWidth: 176, font: FONTS.rounded, color: ink })}`;
}

function drawTitleAtSide(style, { title }) {
  return `${drawCloseUp(style, { width: 158, height: 300 })}<path d="M158 0H210V300H158z" fill="${style.palette.ink}"/>
    ${drawVerticalText(title, { x: 184, y: 18, size: 30, maxHeight: 264, font: style.font, color: cream })}`;
}

function drawTitleOnLabel(style, { title }) {
  const { ink } = style.palette;
  return `${drawMotifPattern(style, PRODUCT_SIZE)}
    <rect x="18" y="236" width="180" height="50" rx="6" fill="${white}" stroke="${ink}" stroke-width="2.5"/>
    ${drawText(title, { x: 108, y: 261, size: 26, maxWidth: 164, font: style.font, color: ink })}`;
}

const BOOK_LAYOUTS = [drawTitleOnTop, drawTitleAtSide, drawTitleOnLabel];
const ALBUM_COMPOSITIONS = [drawPortrait, drawCloseUp, drawMotifPattern];

function drawBook(style, product) {
  const drawLayout = BOOK_LAYOUTS[product.layoutIndex % BOOK_LAYOUTS.length];
  return `${drawLayout(style, product)}<path d="M0 0h7V300H0z" ${SHADOW}/>`;
}

function drawAlbum(style, { title, layoutIndex }) {
  const { ink, primary, accent } = style.palette;
  const drawComposition = ALBUM_COMPOSITIONS[layoutIndex % ALBUM_COMPOSITIONS.length];
  const sleeve = `<rect x="4" y="5" width="178" height="178" ${SHADOW}/><rect width="178" height="178" fill="${accent}"/>
    ${drawComposition(style, { width: 146, height: 178 })}
    ${drawVerticalText(title, { x: 162, y: 9, size: 20, maxHeight: 160, font: style.font, color: ink })}`;
  const disc = `<circle r="82" fill="${ink}"/><g fill="none" stroke="#FFF" stroke-opacity=".2"><circle r="70"/><circle r="58"/><circle r="46"/></g><circle r="30" fill="${primary}"/>`;
  return TABLETOP + transformShape(disc, { x: 105, y: 104 }) + transformShape(sleeve, { x: 16, y: 100 });
}

function drawPostcards(style) {
  function drawCard(drawComposition) {
    return `<rect x="-60" y="-85" width="128" height="180" ${SHADOW}/><rect x="-64" y="-90" width="128" height="180" fill="${white}"/>
      ${transformShape(drawComposition(style, { width: 116, height: 168 }), { x: -58, y: -84 })}`;
  }
  return (
    TABLETOP +
    transformShape(drawCard(drawMotifPattern), { x: 86, y: 114, rotation: -10 }) +
    transformShape(drawCard(drawPortrait), { x: 124, y: 188, rotation: 7 })
  );
}

function drawKeychain(style) {
  return `${TABLETOP}<g fill="none" stroke="#C79A3E" stroke-linecap="round" stroke-width="5"><circle cx="105" cy="44" r="24"/><path d="M105 70v34" stroke-dasharray="1 7" stroke-width="7"/></g>
    <rect x="26" y="106" width="166" height="174" rx="46" ${SHADOW}/>
    <rect x="22" y="100" width="166" height="174" rx="46" fill="${style.palette.pattern}" stroke="#FFF" stroke-width="5"/>
    ${drawMotif(style, { x: 105, y: 190, scale: 0.72 })}${drawHighlight('M36 148q2-28 28-34')}`;
}

function drawBadge(style) {
  const face =
    transformShape(drawBackdrop(style, { width: 180, height: 180 }), { x: 15, y: 58 }) +
    drawMotif(style, { x: 105, y: 150, scale: 0.72 });
  return `${TABLETOP}<circle cx="109" cy="156" r="90" ${SHADOW}/>${clipShape(face, 'badge', '<circle cx="105" cy="148" r="90"/>')}
    <circle cx="105" cy="148" r="90" fill="none" stroke="${gray}" stroke-width="3"/>${drawHighlight('M30 122q12-38 50-50')}`;
}

function drawToteBag(style) {
  return `<rect width="210" height="300" fill="${style.palette.secondary}"/>
    <path d="M66 112C56-6 154-6 144 112" fill="none" stroke="${style.palette.ink}" stroke-width="10"/>
    <path d="M32 106H188l6 178H26z" ${SHADOW}/><path d="M27 100H183l6 178H21z" fill="#FAF3E3"/>
    <path d="M30 112H180" stroke="#CDBF9F" stroke-width="1.5" stroke-dasharray="5 4"/>${drawMotif(style, { x: 105, y: 196, scale: 0.66 })}`;
}

const DRAW_BY_PRODUCT_KIND = {
  book: drawBook,
  album: drawAlbum,
  postcards: drawPostcards,
  keychain: drawKeychain,
  badge: drawBadge,
  toteBag: drawToteBag,
};

/** `layoutIndex` selects the cover of a book or an album. */
export function drawProduct({ motifName, kind, title, tagline, layoutIndex = 0 }) {
  return {
    ...PRODUCT_SIZE,
    content: DRAW_BY_PRODUCT_KIND[kind](createStyle(motifName, title), { title, tagline, layoutIndex }),
  };
}
