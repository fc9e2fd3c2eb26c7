import { drawText, drawVerticalText } from './lettering.mjs';
import { COLORS } from './palettes.mjs';
import { createStyle, drawBackdrop, drawMotif } from './style.mjs';

const CUT_SIZE = { width: 210, height: 300 };
const ICON_SIZE = { width: 200, height: 200 };
const { white } = COLORS;

function drawName({ font }, nameParts, options) {
  return drawText(nameParts.join(''), { x: 105, size: 32, maxWidth: 186, font, ...options });
}

function drawBandLayout(style, nameParts) {
  return `${drawMotif(style, { x: 105, y: 124, scale: 0.96 })}
    <path d="M0 238H210V300H0z" fill="${style.palette.ink}"/><path d="M0 238H210" stroke="${style.palette.accent}" stroke-width="4"/>
    ${drawName(style, nameParts, { y: 269, color: white })}`;
}

function drawScallopLayout(style, nameParts) {
  return `<path d="M0 242${'q10.5-14 21 0'.repeat(10)}V300H0z" fill="${white}"/>
    ${drawMotif(style, { x: 105, y: 122, scale: 0.96 })}${drawName(style, nameParts, { y: 270, color: style.palette.ink })}`;
}

function drawLabelLayout(style, nameParts) {
  const { ink } = style.palette;
  return `${drawMotif(style, { x: 105, y: 122, scale: 0.98 })}
    <g transform="rotate(${style.random.pickItem([-3, 3])} 105 256)">
      <rect x="13" y="236" width="188" height="48" rx="13" fill="${ink}"/>
      <rect x="10" y="231" width="188" height="48" rx="13" fill="${white}" stroke="${ink}" stroke-width="2.5"/>
      ${drawName(style, nameParts, { y: 255, size: 29, maxWidth: 170, color: ink })}
    </g>`;
}

function drawArchLayout(style, nameParts) {
  return `<path d="M0 0H210V300H0zM12 238H198V105a93 93 0 0 0-186 0z" fill-rule="evenodd" fill="${style.palette.ink}"/>
    <path d="M12 238H198V105a93 93 0 0 0-186 0z" fill="none" stroke="${style.palette.accent}" stroke-width="3"/>
    ${drawMotif(style, { x: 105, y: 140, scale: 0.84 })}${drawName(style, nameParts, { y: 269, color: COLORS.cream })}`;
}

function drawHeadlineLayout(style, [firstPart, secondPart]) {
  const lettering = {
    x: 105,
    maxWidth: 180,
    font: style.font,
    color: style.palette.ink,
    outlineColor: white,
  };
  return `${drawMotif(style, { x: 105, y: 198, scale: 0.98 })}
    ${drawText(firstPart, { ...lettering, y: 36, size: 42 })}${drawText(secondPart, { ...lettering, y: 76, size: 28 })}`;
}

function drawVerticalLayout(style, nameParts) {
  const name = nameParts.join('');
  const size = Math.min(32, 250 / name.length);
  return `${drawMotif(style, { x: 86, y: 188, scale: 0.92 })}
    <rect x="154" y="10" width="46" height="${name.length * size + 22}" rx="5" fill="${white}" stroke="${style.palette.ink}" stroke-width="2.5"/>
    ${drawVerticalText(name, { x: 177, y: 21, size, font: style.font, color: style.palette.ink })}`;
}

const HORIZONTAL_LAYOUTS = [
  drawBandLayout,
  drawScallopLayout,
  drawLabelLayout,
  drawArchLayout,
  drawHeadlineLayout,
];

/** Draws a circle cut. `nameParts` is the name, split in two where a line may break. */
export function drawCut({ motifName, nameParts }, seed = '') {
  const name = nameParts.join('');
  const style = createStyle(motifName, name + seed);
  const hasLatinLetters = /[a-z]/i.test(name);
  const drawLayout = style.random.pickItem(
    hasLatinLetters ? HORIZONTAL_LAYOUTS : [...HORIZONTAL_LAYOUTS, drawVerticalLayout],
  );
  return { ...CUT_SIZE, content: drawBackdrop(style, CUT_SIZE) + drawLayout(style, nameParts) };
}

export function drawIcon(motifName) {
  const style = createStyle(motifName, 'icon');
  return {
    ...ICON_SIZE,
    content: drawBackdrop(style, ICON_SIZE) + drawMotif(style, { x: 100, y: 102, scale: 0.78 }),
  };
}
