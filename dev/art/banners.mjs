// The app crops a banner to a square and to a wide strip and writes over its lower third,
// so each scene keeps its subject near the center and its bottom dark.
import { createRandom } from './random.mjs';
import {
  drawBlossom,
  drawCloud,
  drawPetal,
  drawSparkle,
  mirrorShape,
  repeatRadially,
  repeatShape,
  scatterShape,
  transformShape,
} from './shapes.mjs';

const BANNER_SIZE = { width: 1200, height: 900 };

function drawGradientBand(id, top, height, colors) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient><rect y="${top}" width="1200" height="${height}" fill="url(#${id})"/>`;
}

function drawSun(x, y, radius, color) {
  return `<g fill="${color}" transform="translate(${x} ${y})"><circle r="${radius * 1.75}" fill-opacity=".1"/><circle r="${radius * 1.35}" fill-opacity=".18"/><circle r="${radius}"/></g>`;
}

/** Draws `shape` once for each `[x, y, scale]`. */
function drawCopies(shape, placements) {
  return placements.map(([x, y, scale]) => transformShape(shape, { x, y, scale })).join('');
}

function drawRipples({ x, y, spread, color }, random) {
  const ripples = repeatShape(
    12,
    (index) =>
      `M${x + random.getNumber(-spread, spread) - 50} ${y + index * 15}h${random.getNumber(40, 150)}`,
  );
  return `<path d="${ripples}" stroke="${color}" stroke-width="5" stroke-linecap="round" stroke-opacity=".5"/>`;
}

/** Draws a branch that enters from the right edge, covered with the shapes that `drawFoliage` returns. */
function drawBranch(drawFoliage, random) {
  const clusters = [
    [1170, 250],
    [1090, 200],
    [1010, 205],
    [930, 175],
    [850, 130],
    [770, 140],
    [1060, 300],
    [1000, 350],
    [1120, 110],
    [1010, 80],
    [1170, 380],
  ];
  const drawCluster = ([x, y]) =>
    repeatShape(5, () =>
      transformShape(drawFoliage(), {
        x: x + random.getNumber(-48, 48),
        y: y + random.getNumber(-42, 42),
        scale: random.getNumber(0.9, 1.7),
        rotation: random.getNumber(0, 360),
      }),
    );
  return `<g fill="none" stroke="#4A2138" stroke-linecap="round"><path d="M1220 260Q1060 220 930 170" stroke-width="20"/>
    <path d="M930 170Q850 130 750 140M1130 236Q1060 290 990 356M1100 226Q1070 130 1000 76" stroke-width="9"/></g>${clusters.map(drawCluster).join('')}`;
}

function drawSpring(random) {
  const storey = `<path d="M-36 0h72v50h-72z" fill="#8E2F58"/><path d="M-9 16h18v22h-18z" fill="#FFD98E"/>${mirrorShape('<path d="M-1-24H30Q52 0 88-6Q78 12 56 12H-1z" fill="#43193F"/>')}`;
  const pagoda = `<path d="M0-290v90" stroke="#43193F" stroke-width="6"/>${repeatShape(5, (index) => transformShape(storey, { y: -index * 50, scale: 1.15 - index * 0.08 }))}`;
  const drawTree = (index) =>
    transformShape(drawCloud(random.pickItem(['#F58FB0', '#FFB3C7', '#E06A9B'])), {
      x: index * 52,
      y: random.getNumber(625, 665),
      scale: random.getNumber(1.5, 2.3),
    });
  return `${drawGradientBand('sky', 0, 700, ['#F0669A', '#FFA3AE', '#FFE2BC'])}${drawSun(760, 350, 125, '#FFF5D6')}
    <g opacity=".55">${drawCopies(drawCloud('#FFF'), [
      [370, 230, 2.4],
      [90, 340, 3],
      [1050, 480, 2.6],
    ])}</g>
    <path d="M130 680Q420 520 530 290H630Q740 520 1060 680z" fill="#8B5BB0"/>
    <path d="M530 290H630Q664 362 716 424L664 402 644 446 604 404 572 452 544 404 500 438 496 400 444 424Q496 362 530 290z" fill="#FFF6F6"/>
    <path d="M600 290h30Q740 520 1060 680H730Q630 500 600 290z" fill="#4E2E86" fill-opacity=".2"/>
    <path d="M0 570Q200 520 420 610T820 600T1200 560V900H0z" fill="#B4558F"/>${transformShape(pagoda, { x: 270, y: 570 })}${repeatShape(24, drawTree)}
    <path d="M0 670Q300 630 620 680T1200 660V900H0z" fill="#6B2A62"/><path d="M0 790Q320 710 700 780T1200 760V900H0z" fill="#43193F"/>
    ${drawBranch(() => drawBlossom(random.pickItem(['#FFF3F5', '#FFD9E2', '#FFC2D3']), '#E85C8A'), random)}
    ${scatterShape(drawPetal('#FFE9EE'), { width: 1200, height: 620, count: 40, maxRotation: 360 }, random)}`;
}

function drawSummer(random) {
  const gull =
    '<path d="M-24 0q12-16 24 2q12-18 24-2" fill="none" stroke="#FFF" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>';
  const sailboat =
    '<path d="M4-130Q66-70 70-14H4z" fill="#FF8F7A"/><path d="M-6-108V-14H-58z" fill="#FFD45E"/><path d="M-66-4H78L54 22H-46z" fill="#F0604F"/>';
  const lighthouse = `<path d="M-26-200H26L42 0H-42z" fill="#FFF"/><path d="M-29-164H29l3 42H-32zM-36-80H36l3 42H-39zM-32-244Q0-292 32-244z" fill="#F0604F"/>
    <path d="M-21-244h42v36h-42z" fill="#FFE38A"/><path d="M-38-210h76v12h-76zM-2-244h4v36h-4z" fill="#173F6B"/>`;
  return `${drawGradientBand('sky', 0, 560, ['#1F7BE0', '#5DBBF5', '#CDF3F7'])}${drawSun(660, 210, 66, '#FFF8D9')}
    ${drawCopies(drawCloud('#D8F0FD'), [
      [400, 400, 6],
      [560, 500, 5],
      [1130, 510, 4],
    ])}
    ${drawCopies(drawCloud('#FFF'), [
      [350, 380, 5],
      [250, 460, 5.5],
      [440, 500, 5],
      [90, 520, 4.5],
      [270, 530, 4],
    ])}
    ${drawGradientBand('sea', 550, 350, ['#25BBD3', '#136FB5', '#0D2F6B'])}${drawRipples({ x: 480, y: 575, spread: 440, color: '#C9F6FA' }, random)}
    ${transformShape(lighthouse, { x: 890, y: 500 })}<path d="M690 630 760 510H1200V660z" fill="#27557F"/><path d="M744 530Q780 474 920 482T1200 460V560Q1060 520 940 548T744 530z" fill="#4CC08A"/>
    ${drawCopies(sailboat, [
      [560, 590, 1.15],
      [290, 566, 0.5],
    ])}${drawCopies(gull, [
      [760, 330, 1.1],
      [530, 190, 0.9],
      [1030, 270, 1.3],
      [1090, 340, 0.8],
    ])}
    <path d="M0 770${'q75 40 150 0'.repeat(8)}V900H0z" fill="#0D2F6B" fill-opacity=".6"/>`;
}

function drawAutumn(random) {
  const gate = mirrorShape(
    `<path d="M76-200h24l12 210H82zM-1-164H140v22H-1zM-1-200H12v40H-1zM-1-214H150l-6 22H-1z" fill="#C22F2A"/><path d="M-1-232Q110-230 176-250L164-214Q90-206-1-208z" fill="#3F1626"/>`,
  );
  const lobes = [-108, -54, 0, 54, 108].map((rotation) =>
    transformShape('<path d="M0 4Q-11-10 0-28Q11-10 0 4z"/>', {
      rotation,
      scale: 1 - Math.abs(rotation) / 400,
    }),
  );
  const drawMapleLeaf = () =>
    `<g fill="${random.pickItem(['#C92F2B', '#A5212E', '#FFD05C', '#E8502E'])}">${lobes.join('')}</g>`;
  return `${drawGradientBand('sky', 0, 570, ['#E8613C', '#FBA14E', '#FFE39B'])}${drawSun(560, 370, 150, '#FFF4CF')}
    <path d="M0 400Q130 300 270 420T560 500T880 450T1200 420V580H0z" fill="#E88250"/><path d="M0 470Q150 440 400 570H760Q1000 470 1200 500V580H0z" fill="#A8443F"/>
    ${drawGradientBand('lake', 566, 334, ['#F6A65C', '#96383F', '#3F1626'])}${drawRipples({ x: 560, y: 584, spread: 110, color: '#FFE9B0' }, random)}
    ${transformShape(gate, { x: 560, y: 600 })}${drawBranch(drawMapleLeaf, random)}
    ${repeatShape(4, () => scatterShape(drawMapleLeaf(), { width: 1200, height: 560, count: 5, maxRotation: 360 }, random))}`;
}

function drawWinter(random) {
  const drawHouse = (index) => {
    const house = `<path d="M-56 0 0-60 56 0V220H-56z" fill="${random.pickItem(['#34407F', '#4B4389', '#2A5580', '#6A4580'])}"/>
      <path d="M-62 4 0-62 62 4" fill="none" stroke="#F2F6FF" stroke-width="17" stroke-linecap="round" stroke-linejoin="round"/>
      <g fill="#FFD77A"><circle cy="-12" r="10"/>${repeatShape(4, (windowIndex) => `<rect x="${(windowIndex % 2) * 44 - 34}" y="${windowIndex < 2 ? 22 : 76}" width="24" height="32" rx="4" fill-opacity="${random.pickItem([1, 1, 0.2])}"/>`)}</g>`;
    return transformShape(house, { x: 20 + index * 116, y: random.getNumber(480, 570) });
  };
  const snowflake = repeatRadially(
    6,
    '<path d="M0 0v-22M-6-19 0-13l6-6" fill="none" stroke="#DCE8FF" stroke-width="2.5" stroke-linecap="round"/>',
  );
  const sky = { width: 1200, height: 400 };
  return `${drawGradientBand('sky', 0, 900, ['#111A4D', '#3A4FA3', '#9A8FD0'])}${drawSun(760, 270, 96, '#FFF1C2')}
    ${scatterShape(drawSparkle('#FFE9A8'), { ...sky, count: 24, maxScale: 1.5 }, random)}
    <path d="M0 480 190 340 380 460 520 380 760 500 1010 360 1200 470V900H0z" fill="#7585C9"/>${repeatShape(11, drawHouse)}
    <path d="M0 690Q300 640 620 684T1200 670V900H0z" fill="#5A68B3"/><path d="M0 760Q320 710 700 760T1200 740V900H0z" fill="#222B66"/>
    ${scatterShape(snowflake, { ...sky, count: 9, maxScale: 1.3, maxRotation: 60 }, random)}
    ${scatterShape('<circle r="6" fill="#FFF" fill-opacity=".8"/>', { width: 1200, height: 680, count: 90 }, random)}`;
}

const DRAW_BY_SEASON = { spring: drawSpring, summer: drawSummer, autumn: drawAutumn, winter: drawWinter };

export function drawBanner(season) {
  return { ...BANNER_SIZE, content: DRAW_BY_SEASON[season](createRandom(season)) };
}
