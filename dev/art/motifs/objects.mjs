import { COLORS } from '../palettes.mjs';
import {
  drawCloud,
  drawFace,
  drawHighlight,
  drawLeaf,
  drawSparkle,
  drawStar,
  drawTube,
  mirrorShape,
  transformShape,
} from '../shapes.mjs';

const { white, cream, red, orange, yellow, green, glass, gray, slate } = COLORS;

export function drawLantern(style) {
  const { primary } = style.palette;
  return `<g fill="${yellow}" fill-opacity=".16" stroke="none"><circle cy="10" r="94"/><circle cy="10" r="74"/></g>
    ${drawTube('M-24-60C-34-106 34-106 24-60', yellow, 4)}
    <path d="M-36-38C-66 0-60 44-36 66H36C60 44 66 0 36-38z" fill="#FFF6CF"/>
    <g stroke-width=".8">${transformShape(drawStar(yellow), { y: 16, scale: 3.8 })}</g>${drawFace(style, { y: 15, scale: 0.45 })}
    ${transformShape(drawSparkle(orange), { x: 30, y: -16, scale: 0.8 })}${transformShape(drawSparkle(orange), { x: -38, y: 32, scale: 0.6 })}
    <path d="M-48-36Q-40-62-14-66v-8h28v8Q40-62 48-36zM-40 64H40l10 24H-50z" fill="${primary}"/>${drawHighlight('M-30-47q6-8 16-10M-34 76h18')}`;
}

export function drawLighthouse({ palette }) {
  return `${mirrorShape(`<path d="M0-54 104-86v58z" fill="${yellow}" fill-opacity=".6" stroke="none"/>`)}
    <path d="M-82 92Q-70 60-36 66H40Q72 62 82 92z" fill="${green}"/>
    <path d="M30 46h34v30H30z" fill="${cream}"/><path d="M26 28h30l16 20H26z" fill="${palette.secondary}"/>
    <path d="M-22-34H22L36 78H-36z" fill="${white}"/><path d="M-24-16H24L27 6H-27zM-30 28H30L33 50H-33z" fill="${palette.primary}"/>
    <path d="M-9 78V66a9 9 0 0 1 18 0v12z" fill="${slate}"/><path d="M-17-68h34v30h-34zM0-68v30" fill="${yellow}"/>
    <rect x="-31" y="-41" width="62" height="10" rx="4" fill="${palette.primary}"/><path d="M-25-68Q0-104 25-68zM0-87v-10" fill="${palette.primary}"/>`;
}

export function drawTram(style) {
  const { primary, accent } = style.palette;
  return `<path d="M0-68-22-82 0-96 22-82zM-30-96h60" fill="none"/>${drawTube('M-32 72-48 94M32 72 48 94M-54 86H54', gray, 4)}
    <rect x="-62" y="-68" width="124" height="138" rx="28" fill="${cream}"/><path d="M-62 12H62V52q0 18-18 18H-44q-18 0-18-18z" fill="${primary}"/>
    <rect x="-22" y="-61" width="44" height="12" rx="4" fill="${accent}"/><rect x="-50" y="-42" width="100" height="46" rx="10" fill="${glass}"/>
    ${mirrorShape(`<circle cx="38" cy="38" r="11" fill="${yellow}"/>`)}<path d="M-14 32h28M-14 43h28" stroke="${white}"/>
    <rect x="-68" y="60" width="136" height="13" rx="6" fill="${gray}"/>${drawFace(style, { y: -23, scale: 0.95 })}`;
}

export function drawRocket(style) {
  const { primary, secondary } = style.palette;
  const rocket = `<path d="M-18 54Q-24 84 0 106Q24 84 18 54z" fill="${orange}"/><path d="M-8 58Q-10 76 0 86Q10 76 8 58z" fill="${yellow}" stroke="none"/>
    ${mirrorShape(`<path d="M34 4Q68 26 60 70L26 48z" fill="${primary}"/>`)}
    <path d="M0-102C50-62 48 10 26 56H-26C-48 10-50-62 0-102z" fill="${white}"/><path d="M0-102Q24-82 33-54Q0-64-33-54Q-24-82 0-102z" fill="${primary}"/>
    <circle cy="-18" r="26" fill="${secondary}"/><circle cy="-18" r="19" fill="${glass}"/>${drawTube('M0 28v36', primary, 5)}${drawFace(style, { y: -20, scale: 0.4 })}`;
  return (
    transformShape(rocket, { x: 4, rotation: 28 }) +
    transformShape(drawCloud(white), { x: -58, y: 86, scale: 1.1 })
  );
}

export function drawCassette({ palette }) {
  const note = `<path d="M6 0v-28l24-6v28" fill="none"/><ellipse rx="8" ry="6" fill="${palette.accent}"/><ellipse cx="24" cy="-5" rx="8" ry="6" fill="${palette.accent}"/><path d="m6-28 24-6v8l-24 6z" fill="${palette.accent}"/>`;
  return `${transformShape(note, { x: -58, y: -58, rotation: -10 })}${transformShape(note, { x: 36, y: -64, rotation: 14 })}
    <rect x="-88" y="-40" width="176" height="116" rx="13" fill="${palette.primary}"/><rect x="-74" y="-27" width="148" height="72" rx="7" fill="${white}"/>
    <path d="M-72 6H72v12H-72z" fill="${palette.accent}" stroke="none"/><path d="M-72 18H72v12H-72z" fill="${palette.secondary}" stroke="none"/>
    <path d="M-56-14q7-8 14 0t14 0t14 0t14 0" fill="none" stroke-width="2"/><rect x="-50" y="0" width="100" height="34" rx="17" fill="${slate}"/>
    ${mirrorShape(`<circle cx="32" cy="17" r="12" fill="${white}"/><circle cx="32" cy="17" r="5" fill="none" stroke-dasharray="1 4.2"/>`)}
    <path d="m-50 76 9-21h82l9 21z" fill="${palette.secondary}"/><path d="M-26 66h.1M26 66h.1" stroke-width="7"/>`;
}

export function drawCamera(style) {
  const { primary, secondary, accent } = style.palette;
  return `${drawTube('M-78-14C-96-112 96-112 78-14', secondary, 6)}<rect x="-66" y="-42" width="26" height="16" rx="4" fill="${red}"/>
    <path d="m-32-28 10-22h44l10 22z" fill="${gray}"/><rect x="-84" y="-30" width="168" height="108" rx="18" fill="${cream}"/>
    <path d="M-84 0H84V56H-84z" fill="${primary}"/><rect x="50" y="-21" width="22" height="13" rx="4" fill="${accent}"/>
    <circle cy="26" r="47" fill="${white}"/><circle cy="26" r="36" fill="#A9DDF0"/>${drawHighlight('M-24 12q5-10 14-13')}${drawFace(style, { y: 25, scale: 0.65 })}`;
}

export function drawBooks(style) {
  const { primary, secondary, accent } = style.palette;
  const drawBook = (color) => `<path d="M70-16H-60a16 16 0 0 0 0 32H70v-6h-5v-20h5z" fill="${color}"/>
    <path d="M65-9H-54a9 9 0 0 0 0 18H65z" fill="${white}" stroke-width="2"/><path d="M-40 0H64" stroke="${gray}" stroke-width="2"/><path d="M30 0h14v22l-7-5-7 5z" fill="${red}" stroke-width="2"/>`;
  return `${transformShape(drawBook(primary), { y: 74, scale: 1.15 })}${transformShape(drawBook(accent), { x: -6, y: 39 })}
    ${transformShape(drawBook(secondary), { x: 6, y: 7, scale: 0.95 })}
    <path d="M0-72C44-92 60-14 14-9H-14C-60-14-44-92 0-72z" fill="#F5776B"/><path d="M0-70q-2-14-8-20" fill="none"/>
    ${transformShape(drawLeaf(green), { y: -78, rotation: 58, scale: 0.75 })}${drawFace(style, { y: -44, scale: 0.7 })}`;
}

export function drawHandheldGame(style) {
  const { primary, secondary, accent } = style.palette;
  return `<path d="M-50-90H50q12 0 12 12V60q0 30-30 30H-50q-12 0-12-12V-78q0-12 12-12z" fill="${primary}"/>
    <rect x="-50" y="-77" width="100" height="82" rx="10" fill="${slate}"/><rect x="-40" y="-68" width="80" height="62" rx="5" fill="#DDF2C0"/>
    <path d="M-36 22h14v12h12v14h-12v12h-14V48h-12V34h12z" fill="${white}"/><circle cx="40" cy="32" r="10" fill="${accent}"/><circle cx="18" cy="48" r="10" fill="${secondary}"/>
    <path d="m-20 76 10-3m8 3 10-3M34 78l12-12" stroke-width="4"/>${drawFace(style, { y: -41, scale: 0.8 })}`;
}

export function drawYarn(style) {
  const { primary, secondary, accent } = style.palette;
  return `${drawTube('M-10-10-62-80M10-10 66-76', '#E8C48E', 4)}<circle cx="-64" cy="-83" r="8" fill="${accent}"/><circle cx="68" cy="-79" r="8" fill="${accent}"/>
    ${drawTube('M20 74C90 96 104 50 82 52S70 100-60 90', secondary, 4)}<circle cy="10" r="68" fill="${secondary}"/>
    <path d="M-58-20Q-10-20 30-48M-46-36Q-12-36 10-54M34-44Q58-16 63 22M-60 36Q-20 50 14 73M-44 58-12 73M22 70Q44 58 56 42" fill="none" stroke="${primary}" stroke-width="4"/>
    ${drawFace(style, { x: -2, y: 10 })}`;
}
