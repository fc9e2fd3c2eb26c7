import { COLORS } from '../palettes.mjs';
import { drawFace, drawHighlight, drawTube, repeatShape, transformShape } from '../shapes.mjs';

const { white, cream, pink, red, orange, yellow, green, brown, glass } = COLORS;
const CHERRY = `<path d="M0-8q2-14 12-18" fill="none"/><circle r="11" fill="${red}"/><circle cx="-4" cy="-4" r="2.5" fill="#FFF" stroke="none"/>`;
const STEAM = drawTube('M-26-56q-9-10 0-19t0-17M0-60q-9-10 0-19t0-17M26-56q-9-10 0-19t0-17', white, 4);

function drawPlate(color) {
  return `<ellipse cy="68" rx="92" ry="22" fill="${color}"/><ellipse cy="66" rx="72" ry="14" fill="${white}" stroke="none"/>`;
}

export function drawSoda(style) {
  const syrup = style.random.pickItem(['#62D497', '#62D497', '#6EC6F5', '#FF93AE']);
  return `${drawTube('M18-30 38-84l22-8', style.palette.primary, 6)}
    <path d="M-8 60v20q-26 4-28 14h72q-2-10-28-14V60z" fill="${glass}"/><circle cx="-6" cy="-48" r="33" fill="${cream}"/>
    <path d="M-52-40H52L44 34Q40 66 0 66T-44 34z" fill="${syrup}"/>
    <path d="M-52-40H52L50-24q-10 12-22 2q-12 18-26 2q-14 12-26-2q-14 10-26-2z" fill="${white}"/>
    <g fill="#FFF" fill-opacity=".65" stroke="none"><circle cx="26" cy="44" r="4"/><circle cx="-14" cy="50" r="5"/><circle cx="8" cy="54" r="2.5"/><circle cx="36" cy="-6" r="3"/></g>
    ${drawHighlight('M-41-10l2 16')}${transformShape(CHERRY, { x: -34, y: -66 })}${drawFace(style, { y: 14, scale: 0.85 })}`;
}

export function drawCoffee(style) {
  const { primary, secondary } = style.palette;
  return `${drawPlate(primary)}${drawTube('M56-8C98-18 94 44 46 42', secondary, 9)}${transformShape(STEAM, { y: 4 })}
    <path d="M-64-26C-66 40-44 70 0 70S66 40 64-26z" fill="${secondary}"/>
    <ellipse cy="-26" rx="64" ry="19" fill="${white}"/><ellipse cy="-25" rx="54" ry="13" fill="${brown}" stroke="none"/>
    <path d="M0-16C-34-26-14-38 0-30C14-38 34-26 0-16z" fill="${cream}" stroke="none"/>
    ${drawHighlight('M-54-2q1 12 4 20')}${drawFace(style, { y: 22 })}`;
}

export function drawPudding(style) {
  return `${drawPlate(style.palette.primary)}
    <path d="M-46-30Q0-50 46-30L66 56Q0 86-66 56z" fill="#FFE08F"/>
    <path d="M-46-30Q0-52 46-30L51-8q-8 12-19 2q-10 20-24 4q-14 10-26-2q-18 14-33-4z" fill="${brown}"/>
    <path d="M-24-36q-8-14 8-19q2-14 16-14t16 14q16 5 8 19q-24 12-48 0z" fill="${white}"/>
    ${transformShape(CHERRY, { y: -72 })}${drawHighlight('M-48 14l-4 18')}${drawFace(style, { y: 30 })}`;
}

export function drawRiceBall(style) {
  return `${drawPlate(style.palette.primary)}
    <path d="M-26-64Q0-94 26-64Q60-22 76 24Q86 68 40 70H-40Q-86 68-76 24Q-60-22-26-64z" fill="${white}"/>
    <path d="M-30 70V32q0-6 6-6h48q6 0 6 6v38z" fill="#38564C"/><circle cy="-48" r="10" fill="${red}"/>
    <path d="m-56 38 3 5m105-7-3 5m10 10 4 2M-26-36l-3 4m57-2 3 4" stroke="#D8C5A5"/>${drawFace(style, { y: -8, scale: 1.05 })}`;
}

export function drawRamen(style) {
  return `${transformShape(STEAM, { x: -14 })}${drawTube('M20-22 84-76M28-16 94-62', brown, 3)}
    <path d="M-32 68h64v16h-64z" fill="${style.palette.primary}"/><ellipse cy="-10" rx="84" ry="26" fill="#F0B868"/>
    <path d="m-70-16-6-38 34-6 6 38z" fill="#38564C"/>
    ${drawTube('M-34-6a32 32 0 0 1 64 0M-23-4a21 23 0 0 1 42 0M-12-2a10 14 0 0 1 20 0', '#FFE9A3', 6)}
    <ellipse cx="50" cy="-14" rx="21" ry="16" fill="${white}"/><circle cx="50" cy="-14" r="9" fill="${orange}" stroke="none"/>
    <circle cx="-46" cy="-10" r="17" fill="${white}"/><path d="M-46-10c6-4 9 6 0 8s-12-14 0-16" fill="none" stroke="#F2708B"/>
    <path d="M-85-10Q0 22 85-10C82 44 46 74 0 74S-82 44-85-10z" fill="${style.palette.secondary}"/>${drawFace(style, { y: 34 })}`;
}

export function drawCake(style) {
  const strawberry = `<path d="M0-24C14-20 22 8 0 8S-14-20 0-24z" fill="${red}"/><path d="M-5-8v1M4-12v1M5-2v1" stroke="${cream}" stroke-width="2.5"/>`;
  const frosting = style.random.pickItem([white, '#FFD3DC']);
  return `${drawPlate(style.palette.primary)}<path d="M-68-20V56Q0 86 68 56V-20z" fill="#FFE2A0"/>
    <path d="M-66 46Q0 74 66 46" fill="none" stroke="${pink}" stroke-width="7" stroke-linecap="butt"/>
    <path d="M-70-22C-70-50 70-50 70-22V0q-10 16-24 2q-14 20-30 4q-16 16-32 0q-16 16-30-4q-14 14-24-2z" fill="${frosting}"/>
    ${drawTube('M0-38v-30', style.palette.secondary, 6)}<path d="M0-98C14-84 8-76 0-76S-14-84 0-98z" fill="${yellow}"/>
    ${transformShape(strawberry, { x: -44, y: -30 })}${transformShape(strawberry, { x: 44, y: -30 })}
    ${transformShape(strawberry, { x: -17, y: -20 })}${transformShape(strawberry, { x: 17, y: -20 })}
    ${drawFace(style, { y: 29, scale: 0.9 })}`;
}

export function drawDumplings(style) {
  const colors = [green, white, pink];
  const drawDumpling = (index) =>
    `<ellipse cy="${34 - index * 48}" rx="32" ry="28" fill="${colors[index]}"/>${drawFace(style, { y: 35 - index * 48, scale: 0.58 })}`;
  const drawSkewer = () => drawTube('M0-96V96', '#E8C48E', 4) + repeatShape(3, drawDumpling);
  return (
    transformShape(drawSkewer(), { x: -37, rotation: -9 }) +
    transformShape(drawSkewer(), { x: 37, y: 4, rotation: 11 })
  );
}
