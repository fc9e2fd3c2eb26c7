import { COLORS } from '../palettes.mjs';
import {
  drawBlossom,
  drawCloud,
  drawFace,
  drawHighlight,
  drawLeaf,
  drawStar,
  drawTube,
  mirrorShape,
  repeatRadially,
  transformShape,
} from '../shapes.mjs';

const { white, cream, pink, red, orange, yellow, green, brown, glass } = COLORS;

export function drawCherryBranch({ random }) {
  const drawFlower = ([x, y, scale]) =>
    transformShape(
      `<g stroke-width="${2.6 / scale}">${drawBlossom(random.pickItem(['#FFC4D0', '#FFE9EC', pink]), '#E85C7E')}</g>`,
      { x, y, scale, rotation: random.getNumber(0, 72) },
    );
  const flowers = [
    [54, -58, 1.6],
    [-52, -44, 1.5],
    [58, 42, 1.4],
    [-48, 50, 1],
    [0, 0, 2.3],
  ];
  return `${drawTube('M-80 90Q-20 40 56-60M-30 40Q-50 0-52-44M-20 34Q20 54 58 42', brown, 7)}
    ${transformShape(drawLeaf(green), { x: 40, y: -14, rotation: 80 })}${transformShape(drawLeaf(green), { x: 4, y: -46, rotation: -8 })}
    ${flowers.map(drawFlower).join('')}`;
}

export function drawSunflower(style) {
  const drawPetals = (color) =>
    repeatRadially(12, `<path d="M0-34C-18-48-10-66 0-74C10-66 18-48 0-34z" fill="${color}"/>`);
  const head = `${transformShape(drawPetals(orange), { rotation: 15 })}${drawPetals(yellow)}<circle r="41" fill="#D9A066"/>${drawFace(style, { y: -3, scale: 0.82 })}`;
  return `${drawTube('M0 30v66', green, 7)}${mirrorShape(transformShape(drawLeaf(green), { x: 4, y: 88, rotation: 62, scale: 1.35 }))}
    ${transformShape(head, { y: -24 })}`;
}

export function drawMushroom(style) {
  const drawBody = (capColor) => `<path d="M-32-8C-50 56-44 84 0 84S50 56 32-8z" fill="${cream}"/>
    <path d="M0-84C50-84 84-38 80-14C76 12-76 12-80-14C-84-38-50-84 0-84z" fill="${capColor}"/>
    <g fill="${white}" stroke="none"><circle cx="-42" cy="-36" r="14"/><circle cx="6" cy="-58" r="12"/><circle cx="48" cy="-30" r="13"/><circle cx="2" cy="-18" r="8"/></g>
    ${drawFace(style, { y: 38, scale: 0.8 })}`;
  return `<path d="M-90 90q4-24 20-14q6-26 24-6H60q24-12 30 20z" fill="${green}"/>
    ${transformShape(drawBody(style.random.pickItem([red, style.palette.primary])), { x: -10 })}
    <g stroke-width="7">${transformShape(drawBody(style.palette.accent), { x: 62, y: 56, scale: 0.4, rotation: 12 })}</g>`;
}

export function drawCactus(style) {
  return `${drawTube('M-30 6q-34 2-34-34M30-6q34 2 34-36', green, 22)}
    <path d="M-38 40V-34C-38-86 38-86 38-34V40z" fill="${green}"/>
    <path d="m-18-52-4-5M4-56v-6M-64-20l-5-3M64-32l5-3M-22 20l-5 2M22 18l5 2" stroke="${cream}"/>
    ${transformShape(drawBlossom(pink, yellow), { x: 20, y: -72, scale: 0.95 })}
    <path d="M-44 50H44L35 94H-35z" fill="${style.palette.primary}"/><rect x="-52" y="34" width="104" height="20" rx="6" fill="${style.palette.secondary}"/>
    <path d="m-30 78 10-10 10 10 10-10 10 10 10-10 10 10" fill="none" stroke="${white}"/>${drawFace(style, { y: -18, scale: 0.75 })}`;
}

export function drawMountain(style) {
  return `<circle cx="50" cy="-52" r="32" fill="${style.palette.accent}"/>
    <path d="M-96 70Q-48 16-26-54Q0-64 26-54Q48 16 96 70Q0 84-96 70z" fill="${style.palette.primary}"/>
    <path d="M-26-54Q0-64 26-54Q33-30 43-10L27-18 15-2 0-18-15-2-27-18-43-10Q-33-30-26-54z" fill="${white}"/>
    ${transformShape(drawCloud(white), { x: -66, y: -26, scale: 0.85 })}${transformShape(drawCloud(white), { x: 62, y: 70 })}
    ${drawFace(style, { y: 28 })}`;
}

export function drawMoon(style) {
  const drawHangingStar = (x, y, color) =>
    `<path d="M${x}-92V${y}" stroke="${white}" stroke-width="1.5"/><g stroke-width="2">${transformShape(drawStar(color), { x, y, scale: 1.5 })}</g>`;
  return `${drawHangingStar(42, -24, style.palette.secondary)}${drawHangingStar(76, -52, white)}
    <path d="M4-82A82 82 0 1 0 78 26C20 52-30-22 4-82z" fill="${yellow}"/>
    <g fill="#F2B94B" stroke="none"><circle cx="-42" cy="-42" r="8"/><circle cx="-60" cy="-18" r="4"/><circle cx="30" cy="56" r="7"/></g>
    ${transformShape(drawFace(style, { scale: 0.8 }), { x: -32, y: 22, rotation: 22 })}
    ${transformShape(drawCloud(white), { x: -58, y: 78, scale: 1.05 })}${transformShape(drawCloud(style.palette.primary), { x: 66, y: 74, scale: 0.85 })}`;
}

export function drawPlanet(style) {
  const { primary, secondary, accent } = style.palette;
  const planet = `${drawTube('M-92 12a92 24 0 0 1 184 0', accent, 9)}<circle r="62" fill="${primary}"/>
    <path d="M-38-40q38 8 76 0M-30 48q30 6 60 0" fill="none" stroke="${secondary}" stroke-width="8"/>
    ${drawTube('M-92 12a92 24 0 0 0 184 0', accent, 9)}${drawFace(style, { y: -8 })}`;
  return `${transformShape(planet, { rotation: -16 })}<circle cx="66" cy="-72" r="12" fill="${secondary}"/>
    <g stroke-width="2">${transformShape(drawStar(yellow), { x: -68, y: 76, scale: 1.4 })}</g>`;
}

export function drawWhale(style) {
  return `${transformShape(mirrorShape(`<path d="M0 0C0-34 14-50 30-40C38-26 14-26 0 0z" fill="${glass}"/>`), { x: -26, y: -44 })}
    <path d="M-94 20C-94-52 20-60 40 4Q62 16 64-14Q42-22 44-48Q64-46 72-32Q82-46 100-42Q100-18 82-12C86 50 36 74-22 74C-70 74-94 56-94 20z" fill="${style.palette.primary}"/>
    <path d="M-91 38Q-20 60 60 48Q28 74-22 74Q-80 74-91 38z" fill="${cream}"/><path d="M-72 54Q-36 64 2 61" fill="none" stroke="${style.palette.secondary}"/>
    <path d="M10 38q4 34 32 34q2-20-10-36" fill="${style.palette.primary}"/>${drawHighlight('M-74-8q8-14 22-19')}
    ${drawFace(style, { x: -34, y: 12 })}`;
}

export function drawJellyfish(style) {
  const { primary, secondary } = style.palette;
  return `${drawTube('M-44 10q-16 22-4 38t-12 34M44 10q16 22 4 38t12 34', white, 4)}
    ${drawTube('M-20 10q-12 22 0 40t-4 40M20 10q12 22 0 40t4 40', secondary, 9)}${drawTube('M0 10q-6 20 0 34t0 28', white, 4)}
    <path d="M-72 0C-80-110 80-110 72 0q-4 22-26 12q-14 18-30 4q-16 14-32 0q-16 14-30-4q-22 10-26-12z" fill="${primary}"/>
    ${drawHighlight('M-52-40q8-20 26-27M-14-70h4')}${drawFace(style, { y: -24, scale: 1.1 })}`;
}

export function drawGoldfish({ palette }) {
  const fish = `<path d="M18 0Q40-34 56-22Q54-6 42 0Q56 8 54 24Q36 32 18 0zM-16-20Q0-42 12-16z" fill="${pink}"/>
    <ellipse cx="-8" rx="34" ry="25" fill="${red}"/><path d="M-6 6q14 0 14 14q-14 2-14-14z" fill="${white}"/>
    <circle cx="-24" cy="-5" r="7" fill="#FFF" stroke="none"/><circle cx="-25" cy="-5" r="2.5" fill="${palette.ink}"/>`;
  return `<path d="M-48-60C-112-14-88 86-30 86H30C88 86 112-14 48-60z" fill="${glass}"/>
    <path d="M-74-22q18-10 37 0t37 0t37 0t37 0C92 26 68 82 30 82H-30C-68 82-92 26-74-22z" fill="#9ADBF0" stroke="none"/>
    <path d="M-52 70q-12-16-4-28t-4-24" fill="none" stroke="${green}" stroke-width="7"/>
    <ellipse cx="-22" cy="77" rx="13" ry="8" fill="${palette.accent}"/><ellipse cx="4" cy="78" rx="11" ry="7" fill="${white}"/><ellipse cx="28" cy="77" rx="12" ry="8" fill="${palette.secondary}"/>
    <path d="M-46-56-66-78q16-10 32-2q16-12 34-2q18-10 34 2q16-8 32 2L46-56z" fill="${palette.primary}"/>
    ${transformShape(fish, { x: 4, y: 26 })}<g fill="none" stroke="#FFF"><circle cx="-46" cy="0" r="5"/><circle cx="-34" cy="-10" r="2.5"/></g>`;
}
