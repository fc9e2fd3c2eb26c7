// The pages of an artwork's sample gallery.
import { drawMotifPattern, drawPortrait } from './compositions.mjs';
import { drawText, drawVerticalText, FONTS } from './lettering.mjs';
import { COLORS } from './palettes.mjs';
import { drawProduct } from './products.mjs';
import { transformShape } from './shapes.mjs';
import { createStyle, drawBackdrop, drawMotif } from './style.mjs';

const PAGE_SIZE = { width: 700, height: 990 };
const PAPER = `<rect width="700" height="990" fill="${COLORS.white}"/>`;
const INK = '#2A2530';
const COMIC_PANELS = [
  { x: 40, y: 104, width: 620, height: 270, subject: { x: 220, y: 145, scale: 1.1 } },
  { x: 358, y: 390, width: 302, height: 270, subject: { x: 100, y: 170, scale: 0.9 }, showsVisitor: true },
  { x: 40, y: 390, width: 302, height: 270, subject: { x: 90, y: 190, scale: 1.6 } },
  { x: 40, y: 676, width: 620, height: 274, subject: { x: 230, y: 170, scale: 2.1, rotation: -10 } },
];

function drawSpeechBalloon(columns) {
  const text = columns.map((column, index) =>
    drawVerticalText(column, {
      x: 14 - index * 28,
      y: -72,
      size: 21,
      maxHeight: 150,
      font: FONTS.marker,
      color: INK,
    }),
  );
  return `<path d="M-48 30C-66-132 56-132 52 0C52 100-22 122-42 58L-72 56z" fill="#FFF" stroke="${INK}" stroke-width="3" stroke-linejoin="round"/>${text.join('')}`;
}

/** `dialogue` has one entry per panel, in reading order, and each entry is two columns of text. */
export function drawComicPage({ motifName, title, dialogue }) {
  const panels = COMIC_PANELS.map(({ x, y, width, height, subject, showsVisitor }, index) => {
    // A new style with the same seed gives the subject the same appearance in every panel.
    const subjectStyle = showsVisitor ? createStyle('rabbit', title) : createStyle(motifName, title);
    return `<svg x="${x}" y="${y}" width="${width}" height="${height}">
      ${drawBackdrop(createStyle(motifName, `${title} ${index}`), { width, height })}${drawMotif(subjectStyle, subject)}
      ${transformShape(drawSpeechBalloon(dialogue[index]), { x: width * 0.79, y: 124 })}
      <rect width="${width}" height="${height}" fill="none" stroke="${INK}" stroke-width="8"/></svg>`;
  });
  const heading = drawText(title, { x: 350, y: 58, size: 38, font: FONTS.pop, color: INK });
  return { ...PAGE_SIZE, content: PAPER + heading + panels.join('') };
}

export function drawProsePage({ motifName, title, lines }) {
  const style = createStyle(motifName, title);
  const columns = lines.map((line, index) =>
    drawVerticalText(line, { x: 530 - index * 46, y: 90, size: 23, color: INK }),
  );
  return {
    ...PAGE_SIZE,
    content: `${PAPER}${drawVerticalText(title, { x: 620, y: 90, size: 40, font: FONTS.serif, color: INK })}
      <path d="M576 90V900" stroke="${style.palette.primary}" stroke-width="2"/>${columns.join('')}${drawMotif(style, { x: 150, y: 850, scale: 0.9 })}`,
  };
}

function drawCaptionedPage(drawComposition, { motifName, title }) {
  const style = createStyle(motifName, title);
  return {
    ...PAGE_SIZE,
    content: `${PAPER}${transformShape(drawComposition(style, { width: 640, height: 840 }), { x: 30, y: 30 })}
      ${drawText(title, { x: 350, y: 928, size: 44, maxWidth: 620, font: style.font, color: style.palette.ink })}`,
  };
}

export function drawIllustrationPage({ motifName, title }) {
  return drawCaptionedPage(drawPortrait, { motifName, title });
}

export function drawClosingPage(motifName) {
  return drawCaptionedPage(drawMotifPattern, { motifName, title: 'つづきは会場で' });
}

function drawProductRow({ palette }, product) {
  const text = { x: 190, align: 'left', color: palette.ink, maxWidth: 420 };
  const details = product.details.map((line, index) =>
    drawText(line, { ...text, y: 84 + index * 19, size: 12 }),
  );
  return `<rect width="632" height="228" rx="18" fill="${COLORS.white}"/>
    ${transformShape(drawProduct(product).content, { x: 22, y: 15, scale: 0.66 })}
    ${drawText(product.title, { ...text, y: 42, size: 30, font: FONTS.rounded })}${details.join('')}
    <rect x="450" y="162" width="164" height="50" rx="25" fill="${palette.accent}"/>
    ${drawText(`${product.priceYen}円`, { x: 532, y: 186, size: 30, font: FONTS.rounded, color: palette.ink })}`;
}

/** Draws the sheet that a circle displays on its table, with its first three products. */
export function drawProductSheet({ motifName, name, products }) {
  const style = createStyle(motifName, name);
  const lettering = { x: 350, font: style.font, color: style.palette.ink, outlineColor: COLORS.white };
  const rows = products
    .slice(0, 3)
    .map((product, index) => transformShape(drawProductRow(style, product), { x: 34, y: 186 + index * 244 }));
  return {
    ...PAGE_SIZE,
    content: `${drawBackdrop(style, PAGE_SIZE)}${drawText('おしながき', { ...lettering, y: 72, size: 72 })}
      ${drawText(name, { ...lettering, y: 146, size: 30 })}${rows.join('')}<path d="M0 930H700V990H0z" fill="${style.palette.ink}"/>
      ${drawText('見本誌はご自由にご覧ください。おつりが少ないため、小銭をご用意いただけると助かります。', { x: 350, y: 960, size: 13, color: COLORS.white })}`,
  };
}
