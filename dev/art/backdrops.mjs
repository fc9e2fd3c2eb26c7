// Each backdrop covers a square from the origin to BACKDROP_SIZE, over the palette's background color.
import { COLORS } from './palettes.mjs';
import {
  drawCloud,
  drawPetal,
  drawSparkle,
  repeatRadially,
  repeatShape,
  scatterShape,
  transformShape,
} from './shapes.mjs';

export const BACKDROP_SIZE = 300;
const GRASS_COLOR = '#B5E08E';
const AREA = { width: BACKDROP_SIZE, height: BACKDROP_SIZE };

/** Repeats `shape` in rows, with every other row shifted by half a column. */
function tileShape(shape, columnWidth, rowHeight, height = BACKDROP_SIZE) {
  const row = repeatShape(Math.ceil(BACKDROP_SIZE / columnWidth) + 1, (index) =>
    transformShape(shape, { x: index * columnWidth }),
  );
  return repeatShape(Math.ceil(height / rowHeight) + 1, (index) =>
    transformShape(row, { x: ((index % 2) * -columnWidth) / 2, y: index * rowHeight }),
  );
}

function drawSunburst({ palette, random }) {
  const rays = repeatRadially(14, `<path d="M0 0-27-240h54z" fill="${palette.pattern}"/>`);
  return (
    transformShape(rays, { x: 150, y: 135, rotation: random.getNumber(0, 30) }) +
    scatterShape(drawSparkle(COLORS.white), { ...AREA, count: 14 }, random)
  );
}

function drawDots({ palette, random }) {
  return tileShape(`<circle r="${random.getInteger(6, 11)}" fill="${palette.pattern}"/>`, 50, 30);
}

function drawGingham({ palette }) {
  const lines = repeatShape(
    8,
    (index) => `<path d="M${index * 40 + 10} 0v300"/><path d="M0 ${index * 40 + 10}h300"/>`,
  );
  return `<g stroke="${palette.pattern}" stroke-opacity=".62" stroke-width="20">${lines}</g>`;
}

function drawStripes({ palette }) {
  const lines = repeatShape(15, (index) => `M${index * 44} -10l-320 320`);
  return `<path d="${lines}" stroke="${palette.pattern}" stroke-width="15"/><circle cx="150" cy="135" r="96" fill="#FFF" fill-opacity=".45"/>`;
}

function drawConfetti({ palette, random }) {
  const options = { ...AREA, count: 12, maxScale: 1.3, maxRotation: 180 };
  return `<circle cx="150" cy="135" r="98" fill="${palette.pattern}"/>
    ${scatterShape(`<rect width="13" height="5" rx="2.5" fill="${palette.primary}"/>`, options, random)}
    ${scatterShape(`<circle r="4" fill="${palette.accent}"/>`, options, random)}
    ${scatterShape(drawSparkle(COLORS.white), options, random)}`;
}

function drawHills({ palette, random }) {
  return `${scatterShape(drawCloud(COLORS.white), { ...AREA, height: 150, count: 5 }, random)}
    <path d="M0 190Q70 ${random.getInteger(130, 170)} 150 185T300 170V300H0z" fill="${palette.pattern}"/>
    <path d="M0 215Q90 240 170 208T300 215V300H0z" fill="${GRASS_COLOR}"/>`;
}

function drawPetals({ palette, random }) {
  return `<circle cx="${random.getInteger(120, 180)}" cy="120" r="92" fill="${palette.pattern}"/>
    ${scatterShape(drawPetal(COLORS.white), { ...AREA, count: 26, maxScale: 0.75, maxRotation: 360 }, random)}`;
}

function drawWaves({ palette, random }) {
  const crest = '<circle r="29"/><circle r="20"/><circle r="11"/>';
  return `${scatterShape(drawCloud(palette.pattern), { ...AREA, height: 130, count: 5 }, random)}
    <g transform="translate(0 200)" fill="${palette.pattern}" stroke="#FFF" stroke-opacity=".55" stroke-width="2">${tileShape(crest, 60, 18, 108)}</g>`;
}

function drawBubbles({ palette, random }) {
  const drawSwell = (index) =>
    `<path d="M0 ${70 + index * 64}q37-22 75 0t75 0t75 0t75 0V300H0z" fill="${palette.pattern}" fill-opacity=".5"/>`;
  const bubble =
    '<circle r="8" fill="#FFF" fill-opacity=".2" stroke="#FFF" stroke-opacity=".7" stroke-width="1.5"/>';
  return repeatShape(3, drawSwell) + scatterShape(bubble, { ...AREA, count: 22 }, random);
}

function drawStars({ palette, random }) {
  return `<g fill="${palette.pattern}" fill-opacity=".45"><circle cx="150" cy="130" r="122"/><circle cx="150" cy="130" r="90"/></g>
    ${scatterShape(`<circle r="1.6" fill="${COLORS.white}"/>`, { ...AREA, count: 36 }, random)}
    ${scatterShape(drawSparkle(palette.accent), { ...AREA, count: 16, maxScale: 0.9 }, random)}`;
}

function drawSkyline(style) {
  const { palette, random } = style;
  const drawBuilding = (index) => {
    const windows = repeatShape(5, (rowIndex) => `M${random.pickItem([5, 15])} ${8 + rowIndex * 15}h5v7h-5z`);
    const building = `<rect width="26" height="140" fill="${palette.ink}"/><path d="${windows}" fill="${palette.accent}"/>`;
    return transformShape(building, { x: index * 25, y: random.getInteger(165, 215) });
  };
  return drawStars(style) + repeatShape(12, drawBuilding);
}

export const BACKDROPS_BY_SETTING = {
  indoor: [drawSunburst, drawDots, drawGingham, drawStripes, drawConfetti],
  outdoor: [drawHills, drawHills, drawPetals, drawSunburst],
  sea: [drawWaves, drawBubbles],
  night: [drawStars, drawSkyline],
};
