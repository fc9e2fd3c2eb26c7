import { COLORS } from '../palettes.mjs';
import { drawBlossom, drawFace, drawLeaf, drawTube, mirrorShape, transformShape } from '../shapes.mjs';

const { white, cream, pink, red, orange, yellow, green, brown, gray, slate } = COLORS;

function drawMuzzle({ ink }) {
  return `<path d="M-3 4h6l-3 3z" fill="${ink}"/><path d="M-10 11q5 6 10-2q5 8 10 2" fill="none" stroke-width="2.5"/>`;
}

function drawBeak(color) {
  return `<path d="M-7 5q7-7 14 0l-7 8z" fill="${color}"/>`;
}

function drawSittingBody(fur) {
  return `${mirrorShape(`<ellipse cx="38" cy="80" rx="17" ry="11" fill="${fur}"/>`)}
    <path d="M-30 16C-50 45-48 90-24 90h48C48 90 50 45 30 16z" fill="${fur}"/>
    <ellipse cy="50" rx="20" ry="26" fill="${white}" stroke="none"/>
    ${mirrorShape(`<path d="M4 64v20q0 8 10 8t10-8l2-20" fill="${fur}"/>`)}`;
}

function drawNeckwear({ palette, random }) {
  return random.pickItem([
    `${drawTube('M-28 30q28 13 56 0', palette.primary, 6)}<circle cy="43" r="8" fill="${yellow}"/><path d="M0 45v5"/>`,
    `<path d="M-34 26q34 14 68 0Q24 48 0 58Q-24 48-34 26z" fill="${palette.primary}"/>
      <path d="M-14 40h.1M0 48h.1M14 40h.1" stroke="${white}" stroke-width="5"/>`,
    `${mirrorShape(`<path d="M0 39 22 28q5 11 0 23z" fill="${palette.primary}"/>`)}<circle cy="39" r="5" fill="${palette.accent}"/>`,
  ]);
}

export function drawCat(style) {
  const [fur, marking] = style.random.pickItem([
    [white, orange],
    ['#FBC27D', '#E08A3C'],
    [gray, '#8E98AE'],
    [cream, brown],
  ]);
  return `${drawTube('M36 76C80 80 86 50 72 30', marking, 13)}${drawSittingBody(fur)}
    ${mirrorShape(`<path d="M16-62 50-86q7-3 8 5l2 48z" fill="${marking}"/><path d="m34-62 16-12 1 24z" fill="${pink}" stroke="none"/>`)}
    <ellipse cy="-18" rx="65" ry="50" fill="${fur}"/>
    <path d="M0-62v16M-15-60l2 11M15-60l-2 11" stroke="${marking}" stroke-width="7"/>
    ${mirrorShape('<path d="m54-10 22-5M54-1l21 4" stroke-width="2.5"/>')}
    ${drawNeckwear(style)}${drawFace(style, { y: -16, scale: 1.1, mouth: drawMuzzle(style.palette) })}`;
}

export function drawFox(style) {
  const fur = style.random.pickItem([orange, '#F2B856', '#EC7C48']);
  return `<path d="M30 84C90 96 108 40 84 4C74 30 40 30 30 84z" fill="${fur}"/>
    <path d="M84 4q14 22 11 44l-11-8-7 8-5-12-14-3Q78 18 84 4z" fill="${white}"/>${drawSittingBody(fur)}
    ${mirrorShape(`<path d="M12-58Q30-90 54-98Q66-68 56-34z" fill="${fur}"/><path d="M30-58q8-17 19-24 5 16 1 34z" fill="${cream}" stroke="none"/>`)}
    <path d="M0-64C44-64 56-42 74-6C52 22 22 32 0 32S-52 22-74-6C-56-42-44-64 0-64z" fill="${fur}"/>
    <path d="M-70-5C-40-16-14-6 0 2C14-6 40-16 70-5C50 21 22 30 0 30S-50 21-70-5z" fill="${white}" stroke="none"/>
    ${transformShape(drawLeaf(green), { x: -6, y: -50, scale: 0.8, rotation: 24 })}
    ${drawNeckwear(style)}${drawFace(style, { y: -12, scale: 1.1, mouth: transformShape(drawMuzzle(style.palette), { y: 8 }) })}`;
}

export function drawRabbit(style) {
  const fur = style.random.pickItem([white, cream, '#EBCDB0']);
  const ear = `<ellipse cy="-30" rx="16" ry="35" fill="${fur}"/><ellipse cy="-28" rx="7" ry="23" fill="${pink}" stroke="none"/>`;
  return `<circle cx="50" cy="66" r="13" fill="${white}"/>${drawSittingBody(fur)}
    ${transformShape(ear, { x: -20, y: -38, rotation: -10 })}
    ${transformShape(ear, { x: 20, y: -38, rotation: style.random.getNumber(8, 42) })}
    <path d="M0-52C40-52 58-22 58 0S34 34 0 34-58 22-58 0-40-52 0-52z" fill="${fur}"/>
    ${transformShape(drawBlossom(style.palette.secondary, white), { x: -40, y: -38, scale: 0.75 })}
    ${drawNeckwear(style)}${drawFace(style, { y: -6, mouth: drawMuzzle(style.palette) })}`;
}

export function drawDog(style) {
  const fur = style.random.pickItem(['#EBA55C', '#DE9050', '#F3CE96']);
  return `${drawTube('M40 70C84 72 82 30 62 34C52 38 56 50 64 48', fur, 14)}${drawSittingBody(fur)}
    ${mirrorShape(`<path d="M18-62Q36-90 48-84Q60-70 56-38z" fill="${fur}"/><path d="m33-62 11-12q6 10 4 22z" fill="${cream}" stroke="none"/>`)}
    <ellipse cy="-17" rx="64" ry="51" fill="${fur}"/>
    <path d="M-61-6Q-36-18-16-9Q0-32 16-9Q36-18 61-6C52 22 24 32 0 32S-52 22-61-6z" fill="${white}" stroke="none"/>
    ${mirrorShape(`<ellipse cx="22" cy="-39" rx="7" ry="5" fill="${white}" stroke="none"/>`)}
    <path d="M-6 1v7a6 6 0 0 0 12 0v-7l-6-4z" fill="${pink}" stroke-width="2.5"/>
    ${drawNeckwear(style)}${drawFace(style, { y: -20, scale: 1.1, mouth: transformShape(drawMuzzle(style.palette), { scale: 1.4 }) })}`;
}

export function drawBear(style) {
  const fur = style.random.pickItem([white, '#C99468', '#E3B888']);
  return `${drawSittingBody(fur)}
    ${mirrorShape(`<circle cx="45" cy="-60" r="20" fill="${fur}"/><circle cx="45" cy="-60" r="10" fill="${pink}" stroke="none"/>`)}
    <ellipse cy="-18" rx="63" ry="51" fill="${fur}"/><ellipse cy="-3" rx="19" ry="15" fill="${cream}" stroke="none"/>
    <path d="M-30-64C-40-92 34-98 32-68Q0-58-30-64zM0-88l2-8" fill="${style.palette.primary}"/>
    ${drawNeckwear(style)}${drawFace(style, { y: -16, scale: 1.15, mouth: drawMuzzle(style.palette) })}`;
}

export function drawPenguin(style) {
  const { primary, accent } = style.palette;
  const feathers = style.random.pickItem(['#6577A8', '#93A2BE']);
  return `${mirrorShape(`<ellipse cx="24" cy="88" rx="17" ry="8" fill="${orange}"/><path d="M50 0Q84 16 86 48Q64 48 50 34z" fill="${feathers}"/>`)}
    <path d="M0-70C48-70 56-30 60 30C62 74 36 87 0 87S-62 74-60 30C-56-30-48-70 0-70z" fill="${feathers}"/>
    <path d="M0-34C14-58 46-46 44-10C54 60 40 80 0 80S-54 60-44-10C-46-46-14-58 0-34z" fill="${white}" stroke="none"/>
    <path d="m20 18 4 40 20-3-6-40z" fill="${primary}"/>${drawTube('M-52 6q52 24 104 0', primary, 12)}
    <circle cy="-90" r="9" fill="${white}"/><path d="M-34-62C-30-94 30-94 34-62z" fill="${primary}"/>${drawTube('M-35-59q35-10 70 0', accent, 7)}
    ${drawFace(style, { y: -20, scale: 0.9, mouth: drawBeak(orange) })}`;
}

export function drawOwl({ palette, random }) {
  const feathers = random.pickItem([palette.primary, '#B98560']);
  return `${drawTube('M-88 82q88-12 176-4', brown, 8)}${transformShape(drawLeaf(green), { x: 70, y: 74, rotation: 36, scale: 0.9 })}
    <path d="M-54-82-26-68q26-8 52 0l28-14q6 20 0 34C80 20 56 74 0 74S-80 20-54-48q-6-14 0-34z" fill="${feathers}"/>
    <ellipse cy="36" rx="36" ry="34" fill="${cream}" stroke="none"/>
    <path d="M-22 26q7 9 14 0M8 26q7 9 14 0M-7 40q7 9 14 0M-22 52q7 9 14 0M8 52q7 9 14 0" fill="none" stroke="${feathers}"/>
    ${mirrorShape(`<path d="M60-6C80 18 70 52 50 62C36 42 38 10 60-6z" fill="${palette.secondary}"/>
      <circle cx="25" cy="-28" r="25" fill="${white}"/><circle cx="24" cy="-28" r="14" fill="${yellow}" stroke="none"/>
      <circle cx="24" cy="-28" r="8" fill="${palette.ink}"/><circle cx="21" cy="-32" r="3.5" fill="#FFF" stroke="none"/>
      ${drawTube('M14 72v9M23 71v10', yellow, 5)}`)}
    <path d="M-8-12q8-8 16 0L0 4z" fill="${orange}"/>`;
}

export function drawFrog(style) {
  const skin = '#97D67E';
  const umbrella = `${drawTube('M0-50V66', brown, 3)}
    <path d="M-76 0C-70-62 70-62 76 0q-19-12-38 0q-19-12-38 0q-19-12-38 0q-19-12-38 0z" fill="${style.palette.primary}"/>
    <path d="M0-46Q-34-36-38 0q19-12 38 0z" fill="${white}"/><path d="M0-46Q34-36 38 0" fill="none"/>`;
  return `${transformShape(umbrella, { x: 10, y: -46, rotation: 14 })}${drawSittingBody(skin)}
    <path d="M-46-10A19 19 0 1 1-11-20h22A19 19 0 1 1 46-10C72 26 36 44 0 44S-72 26-46-10z" fill="${skin}"/>
    ${drawFace(style, { y: -16, scale: 1.25, mouth: '<path d="M-18 16q18 18 36 0" fill="none"/>' })}`;
}

export function drawBird(style) {
  const berries = `<circle r="7" fill="${red}"/><circle cx="12" cy="6" r="7" fill="${red}"/><circle cy="13" r="7" fill="${red}"/>`;
  return `<path d="m40 30 52-48q10 2 8 12L54 52z" fill="${slate}"/>${drawTube('M-92 82q92-16 184-6', brown, 6)}
    ${mirrorShape('<path d="M16 60v16m-6 2 6-6 6 6" fill="none"/>')}
    <path d="M0-68C46-68 68-26 68 10S40 66 0 66-68 46-68 10-46-68 0-68z" fill="${white}"/><path d="M-2-68q-6-12 4-14M4-68q4-8 12-7" fill="none"/>
    ${mirrorShape(`<path d="M64-10C82 8 74 40 56 50C46 30 48 6 64-10z" fill="#C9A088"/><path d="M64 12q2 12-3 22" fill="none"/>`)}
    <path d="M-14 30q4 6 8 0M6 30q4 6 8 0M-4 42q4 6 8 0" fill="none" stroke="${gray}"/>
    ${transformShape(berries, { x: -78, y: 72 })}${drawFace(style, { y: -18, scale: 0.95, mouth: drawBeak(yellow) })}`;
}
