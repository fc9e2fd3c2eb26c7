import { COLORS } from '../palettes.mjs';
import { drawFace, drawHighlight, drawStar, drawTube, mirrorShape, transformShape } from '../shapes.mjs';

const { white, cream, red, yellow, brown, gray, glass, slate } = COLORS;
const SKIN_COLORS = ['#FFE8D6', '#FFE0C7', '#F2C7A2'];
const HAIR_COLORS = ['#8A5A48', '#F6CF7D', '#F7A6BC', '#5B6088', '#DCDDF0', '#E58A5A', '#86C9D6', '#B79CE6'];
const SHORT_HAIR = '<path d="M-62-25C-68-105 68-105 62-25L68 2 56-1 52 14H-52L-56-1-68 2z"/>';
const HAIRSTYLES = [
  SHORT_HAIR,
  '<path d="M-64-25C-70-105 70-105 64-25C72 5 64 30 42 30H-42C-64 30-72 5-64-25z"/>',
  '<path d="M-64-25C-70-105 70-105 64-25C66 10 80 45 62 68L52 58 42 70H-42L-52 58-62 68C-80 45-66 10-64-25z"/>',
  mirrorShape('<path d="M50-62C92-74 96-14 86 18q-4 18 6 30C60 52 56 15 60-20z"/>') + SHORT_HAIR,
  mirrorShape('<circle cx="52" cy="-70" r="21"/>') + SHORT_HAIR,
];
const BANGS = [
  'M-60-18C-70-104 70-104 60-18L51 12Q46-16 39-40Q33-29 21-26Q21-36 15-46Q9-29-7-23Q-10-36-17-46Q-25-31-41-27Q-46-10-51 12z',
  'M-60-18C-70-104 70-104 60-18L56 16 45 14 43-28 24-27 21-39 17-27H-18L-22-39-25-27-43-28-45 14-56 16z',
  'M-60-18C-70-104 70-104 60-18L52 8Q48-28 22-52Q14-30-8-24L-5-36Q-22-24-44-22L-52 8z',
];

function drawLargeEyes({ palette, random }) {
  const openEye = `<g stroke="none"><ellipse rx="10" ry="12.5" fill="${palette.ink}"/>
    <ellipse cy="5" rx="7" ry="6" fill="${palette.primary}"/><circle cx="-3" cy="-5" r="4" fill="#FFF"/>
    <circle cx="4" cy="5" r="1.8" fill="#FFF"/></g><path d="M-13-4q13-16 26 0" fill="none" stroke-width="4"/>`;
  const smilingEye = '<path d="M-10 3q10-13 20 0" fill="none" stroke-width="4"/>';
  const rightEye = random.getBoolean(0.3) ? smilingEye : openEye;
  return transformShape(openEye, { x: -24, y: -7 }) + transformShape(rightEye, { x: 24, y: -7 });
}

/** Draws a figure with random hair and expression, holding `item` and wearing `headwear`. */
function drawFigure(style, { item, headwear }) {
  const { palette, random } = style;
  const skin = random.pickItem(SKIN_COLORS);
  const hair = random.pickItem(HAIR_COLORS);
  const mouth = random.pickItem([
    '<path d="M-5 12q5 5 10 0" fill="none" stroke-width="2.5"/>',
    `<path d="M-6 10h12q-1 9-6 9t-6-9z" fill="${red}" stroke-width="2"/>`,
  ]);
  return `<g fill="${hair}">${random.pickItem(HAIRSTYLES)}</g>
    ${mirrorShape(`${drawTube('M12 76v14', white, 9)}<path d="M4 90h16q5 9-3 9H4z" fill="${brown}"/>`)}
    <path d="M-20 22-40 74Q0 88 40 74L20 22z" fill="${palette.primary}"/>
    <path d="M-33 68Q0 79 33 68" fill="none" stroke="${white}"/>
    ${mirrorShape(`${drawTube('M22 33q14 14 2 21', palette.primary, 10)}<path d="M0 28 10 40 24 28 18 20z" fill="${white}"/>`)}
    ${item}${mirrorShape(`<circle cx="21" cy="54" r="6.5" fill="${skin}"/>`)}
    <path d="M-53-35C-58 12-30 28 0 28S58 12 53-35C45-75-45-75-53-35z" fill="${skin}"/>
    ${mirrorShape('<ellipse cx="34" cy="10" rx="8" ry="4.5" fill="#FF7C8E" fill-opacity=".5" stroke="none"/>')}
    ${drawLargeEyes(style)}${mouth}<path d="${random.pickItem(BANGS)}" fill="${hair}"/>
    ${drawHighlight('M-42-52q6-9 15-13M-17-68h4')}${headwear}`;
}

export function drawReader(style) {
  const { secondary, accent } = style.palette;
  const ribbon = `${mirrorShape(`<path d="M0 0 22-14q7 14 0 27z" fill="${accent}"/>`)}<circle r="6" fill="${accent}"/>`;
  return drawFigure(style, {
    item: mirrorShape(`<path d="M0 45 22 38v26L0 70z" fill="${secondary}"/>`),
    headwear: transformShape(ribbon, { x: 32, y: -72, rotation: 24 }),
  });
}

export function drawWitch(style) {
  const { primary, accent } = style.palette;
  return drawFigure(style, {
    item: `${drawTube('M18 58 72 30', brown, 3)}<g stroke-width="2">${transformShape(drawStar(yellow), { x: 78, y: 26, scale: 1.6 })}</g>`,
    headwear: `<path d="M-88-44Q-50-80 0-80T88-58Q50-44 0-54T-88-44z" fill="${primary}"/>
      <path d="M-44-70Q-24-112 16-112Q44-112 60-94L32-96 42-74Q0-86-44-70z" fill="${primary}"/>
      ${drawTube('M-41-71Q0-84 40-74', accent, 6)}`,
  });
}

export function drawSinger(style) {
  const { secondary, accent } = style.palette;
  return drawFigure(style, {
    item: `${drawTube('M22 58 14 42', slate, 5)}<circle cx="12" cy="38" r="8" fill="${gray}"/>`,
    headwear: `${drawTube('M-62-26C-70-108 70-108 62-26', white, 6)}
      ${mirrorShape(`<rect x="52" y="-38" width="22" height="42" rx="11" fill="${secondary}"/><path d="M65-25v16" stroke="${accent}" stroke-width="5"/>`)}`,
  });
}

export function drawPainter(style) {
  const { secondary, accent } = style.palette;
  return drawFigure(style, {
    item: `${drawTube('M-44 64 54 44', accent, 11)}<path d="m56 35 26 3-22 14z" fill="${cream}"/><path d="m74 38 8 0-7 4z"/>`,
    headwear: `<path d="M-58-56C-84-92 30-118 56-76Q60-62 44-64Q-10-78-58-56zM-8-96l-2-9" fill="${secondary}"/>`,
  });
}

export function drawRobot(style) {
  const { primary, secondary, accent } = style.palette;
  return `<path d="M0-68v-16"/><circle cy="-89" r="8" fill="${accent}"/>
    ${drawTube('M-36 40q-26 4-28 26M36 40q34 0 40-22', gray, 8)}
    <circle cx="-64" cy="68" r="10" fill="${accent}"/><circle cx="78" cy="14" r="10" fill="${accent}"/>
    ${mirrorShape(`<path d="M8 76h20l8 18H8z" fill="${secondary}"/><rect x="52" y="-40" width="18" height="32" rx="7" fill="${secondary}"/>`)}
    <rect x="-38" y="20" width="76" height="60" rx="14" fill="${primary}"/>
    <path d="M0 66C-26 50-12 32 0 44C12 32 26 50 0 66z" fill="${white}"/>
    <rect x="-59" y="-69" width="118" height="92" rx="26" fill="${primary}"/>
    <rect x="-46" y="-54" width="92" height="62" rx="18" fill="${glass}"/>${drawFace(style, { y: -27, scale: 0.95 })}`;
}

export function drawGhost(style) {
  const flame = `<path d="M0 14C-18 12-14-6-2-20C0-8 12-8 12 4Q10 14 0 14z" fill="${style.palette.secondary}"/>`;
  return `<path d="M0-76C44-76 58-42 58-6Q82-18 82-2Q80 14 60 26Q62 56 80 72Q56 88 38 74Q20 94 0 78Q-20 92-36 74Q-60 82-60 60V26Q-80 14-82-2Q-82-18-58-6C-58-42-44-76 0-76z" fill="${white}"/>
    ${transformShape(flame, { x: -78, y: -52 })}${transformShape(flame, { x: 80, y: -64, scale: 0.8 })}
    ${mirrorShape(`<path d="M0 24 22 13q5 11 0 23z" fill="${style.palette.primary}"/>`)}<circle cy="24" r="5" fill="${yellow}"/>
    ${drawFace(style, { y: -24, scale: 1.1 })}`;
}

export function drawDaruma(style) {
  const body = style.random.pickItem([red, style.palette.primary]);
  return `<rect x="-78" y="72" width="156" height="20" rx="10" fill="${style.palette.secondary}"/>
    <path d="M0-84C46-84 60-48 64-20C88 36 64 82 0 82S-88 36-64-20C-60-48-46-84 0-84z" fill="${body}"/>
    <path d="M0-54C30-70 52-44 50-18S26 14 0 14-48 8-50-18-30-70 0-54z" fill="${cream}"/>
    ${mirrorShape(`<path d="M14-40q10-9 22-1" fill="none" stroke-width="5"/><path d="M24 30q8 18 0 36M46 24q10 16 2 32" fill="none" stroke="${yellow}" stroke-width="8"/>`)}
    <path d="M0 32v36" stroke="${yellow}" stroke-width="8"/>${drawFace(style, { y: -22 })}`;
}
