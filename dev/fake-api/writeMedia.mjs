import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { drawBanner } from '../art/banners.mjs';
import { drawCut } from '../art/cuts.mjs';
import { drawProduct } from '../art/products.mjs';
import { renderJpeg } from '../art/render.mjs';
import { GENRES } from '../seed/content/genres.mjs';
import { resolveRepositoryPath } from '../support/paths.mjs';
import { CIRCLES, EVENTS } from './data.mjs';

const MEDIA_DIRECTORY = resolveRepositoryPath('dev/public/media');
const THUMBNAIL_DIRECTORY = join(MEDIA_DIRECTORY, 'thumbnails');

async function writePicture(url, picture) {
  const bytes = await renderJpeg(picture);
  await writeFile(join(MEDIA_DIRECTORY, basename(url)), bytes);
  await writeFile(join(THUMBNAIL_DIRECTORY, basename(url)), bytes);
}

/** Images do not pass through the HTTP adapter, so Expo's development server serves them from public/. */
export async function writeFakeMedia() {
  await mkdir(THUMBNAIL_DIRECTORY, { recursive: true });
  for (const { bannerUrl } of EVENTS) await writePicture(bannerUrl, drawBanner(basename(bannerUrl, '.jpg')));
  for (const circle of CIRCLES) {
    const { publication } = GENRES[circle.profile.genre];
    await writePicture(circle.cutUrl, drawCut(circle));
    await writePicture(
      circle.coverUrl,
      drawProduct({ ...publication, ...circle.product, motifName: circle.motifName }),
    );
  }
}
