// Small SVG fragments, each centered on the origin.
import { COLORS } from './palettes.mjs';

export function transformShape(shape, { x = 0, y = 0, scale = 1, rotation = 0 }) {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${shape}</g>`;
}

/** Returns `shape` together with its reflection about x = 0. */
export function mirrorShape(shape) {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function repeatRadially(count, shape) {
  return repeatShape(count, (index) => transformShape(shape, { rotation: (360 / count) * index }));
}

/** Distributes copies of `shape` over a rectangle, one per horizontal strip so that they do not cluster. */
export function scatterShape(shape, { count, width, height, maxScale = 1, maxRotation = 0 }, random) {
  return repeatShape(count, (index) =>
    transformShape(shape, {
      x: random.getNumber(0, width),
      y: ((index + random.getNumber(0, 1)) * height) / count,
      scale: random.getNumber(0.4, 1) * maxScale,
      rotation: random.getNumber(0, maxRotation),
    }),
  );
}

/** `clipId` must be unique within the SVG document. */
export function clipShape(shape, clipId, outline) {
  return `<clipPath id="${clipId}">${outline}</clipPath><g clip-path="url(#${clipId})">${shape}</g>`;
}

/** Draws a thick outlined line. The outline inherits the parent's stroke color. */
export function drawTube(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke-width="${width + 6}"/>
    <path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawHighlight(pathData) {
  return `<path d="${pathData}" fill="none" stroke="#FFF" stroke-width="5" stroke-opacity=".7"/>`;
}

export function drawStar(color) {
  return `<path d="M0-11 3.5-4.3 10.5-3.4 5.4 2 6.5 9 0 5.8-6.5 9-5.4 2-10.5-3.4-3.5-4.3z" fill="${color}"/>`;
}

export function drawSparkle(color) {
  return `<path d="M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9z" fill="${color}" stroke="none"/>`;
}

export function drawPetal(color) {
  return `<path d="M0 0C-11-6-10-17-4-22L0-18 4-22C10-17 11-6 0 0z" fill="${color}"/>`;
}

export function drawBlossom(petalColor, centerColor) {
  const stamen = `<path d="M0 0v-8" stroke="${centerColor}" stroke-width="1.6" stroke-linecap="round"/>`;
  return `${repeatRadially(5, drawPetal(petalColor) + stamen)}<circle r="3.5" fill="${centerColor}" stroke="none"/>`;
}

export function drawLeaf(color) {
  return `<path d="M0 0C-16-12-12-32 0-42C12-32 16-12 0 0z" fill="${color}"/><path d="M0 0v-26" fill="none"/>`;
}

export function drawCloud(color) {
  return `<path d="M-26 12a11 11 0 0 1 0-22a17 17 0 0 1 31-6a12 12 0 0 1 19 8a10 10 0 0 1 2 20z" fill="${color}"/>`;
}

/** Draws eyes, cheeks and a mouth with a random expression. `y` is the eye level. */
export function drawFace({ palette, random }, { x = 0, y = 0, scale = 1, mouth }) {
  const openEye = `<ellipse rx="5.5" ry="7" fill="${palette.ink}" stroke="none"/>
    <circle cx="-1.5" cy="-2.5" r="2.2" fill="#FFF" stroke="none"/>`;
  const smilingEye = '<path d="M-6 2q6-9 12 0" fill="none"/>';
  const closedEye = '<path d="M-6 0q6 7 12 0" fill="none"/>';
  const [leftEye, rightEye] = random.pickItem([
    [openEye, openEye],
    [openEye, openEye],
    [openEye, smilingEye],
    [smilingEye, smilingEye],
    [closedEye, closedEye],
  ]);
  const randomMouth = random.pickItem([
    '<path d="M-6 8q6 7 12 0" fill="none"/>',
    `<path d="M-7 7h14q-1 11-7 11t-7-11z" fill="${COLORS.red}"/>`,
  ]);
  const cheek = '<ellipse cx="35" cy="12" rx="8" ry="5" fill="#FF7C8E" fill-opacity=".55" stroke="none"/>';
  const eyes = transformShape(leftEye, { x: -23 }) + transformShape(rightEye, { x: 23 });
  return transformShape(mirrorShape(cheek) + eyes + (mouth ?? randomMouth), { x, y, scale });
}
