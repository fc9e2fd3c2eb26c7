// Writes the app icon, the Android adaptive foreground and the splash mark to mobile/assets/,
// and the back office's icon to admin/public/.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GRADIENT = `
  <linearGradient id="emerald" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#2DD49B"/>
    <stop offset="0.5" stop-color="#10B981"/>
    <stop offset="1" stop-color="#058F66"/>
  </linearGradient>`;

// A map pin with a star cut out, standing in a ring that represents the round of the hall.
const MARK = `
  <mask id="mark">
    <path d="M366 702c-66 16-108 42-108 71 0 48 114 87 254 87s254-39 254-87c0-29-42-55-108-71"
      fill="none" stroke="#A8A8A8" stroke-width="36" stroke-linecap="round"/>
    <path d="M512 168c-130 0-234 103-234 231 0 150 148 299 208 354a38 38 0 0 0 52 0c60-55 208-204 208-354 0-128-104-231-234-231z"
      fill="#FFF"/>
    <path d="m512 298 33 69 75 10-55 52 14 75-67-36-67 36 14-75-55-52 75-10z"
      stroke="#000" stroke-width="30" stroke-linejoin="round"/>
  </mask>
  <rect width="1024" height="1024" fill="#FFF" mask="url(#mark)"/>`;

// Android may crop an adaptive icon to the central 61% of its width.
const ADAPTIVE_SCALE = 0.66;

const ROUNDED_ICON = `${GRADIENT}<rect width="1024" height="1024" rx="256" fill="url(#emerald)"/>${MARK}`;

const contentByFileName = {
  'icon.png': `${GRADIENT}<rect width="1024" height="1024" fill="url(#emerald)"/>${MARK}`,
  'adaptive-icon.png': `<g transform="translate(512 512) scale(${ADAPTIVE_SCALE}) translate(-512 -512)">${MARK}</g>`,
  'splash-icon.png': ROUNDED_ICON,
};

function createSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>\n`;
}

await writeFile(new URL('../../admin/public/favicon.svg', import.meta.url), createSvg(ROUNDED_ICON));

for (const [fileName, content] of Object.entries(contentByFileName)) {
  const image = sharp(Buffer.from(createSvg(content)));
  // The App Store refuses an icon with an alpha channel.
  if (fileName === 'icon.png') image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(`../../mobile/assets/${fileName}`, import.meta.url)));
}
