import { readFile } from 'node:fs/promises';
import { drawBanner } from '../art/banners.mjs';
import { drawCut, drawIcon } from '../art/cuts.mjs';
import {
  drawClosingPage,
  drawComicPage,
  drawIllustrationPage,
  drawProductSheet,
  drawProsePage,
} from '../art/pages.mjs';
import { drawProduct } from '../art/products.mjs';
import { createRandom } from '../art/random.mjs';
import { renderJpeg } from '../art/render.mjs';
import { CUT_PIXEL_SIZE } from './content/events.mjs';
import { GENRES } from './content/genres.mjs';
import { COMIC_DIALOGUES, PROSE_LINES, VERSE_LINES } from './content/texts.mjs';

const PRODUCT_PIXEL_SIZE = { width: 420, height: 600 };
const SHEET_PIXEL_SIZE = { width: 1050, height: 1485 };
const VIDEO_MOTIF_NAMES = ['lantern', 'moon', 'owl', 'witch', 'planet'];

const DRAW_BY_PAGE_KIND = {
  illustration: (motifName) => drawIllustrationPage({ motifName, title: '描きおろし' }),
  comic: (motifName) =>
    drawComicPage({
      motifName,
      title: '第一話',
      dialogue: createRandom(motifName).pickItem(COMIC_DIALOGUES),
    }),
  prose: (motifName) => drawProsePage({ motifName, title: '終点の町で', lines: PROSE_LINES }),
  verse: (motifName) => drawProsePage({ motifName, title: 'まわり道', lines: VERSE_LINES }),
};

/**
 * Draws and uploads pictures as the account behind `api`. Cuts and product sheets are unique. Other
 * pictures are uploaded once and shared by the circles with the same motif.
 */
export function createUploader(api) {
  const urlPromiseByKey = new Map();

  function uploadOnce(key, startUpload) {
    if (!urlPromiseByKey.has(key)) urlPromiseByKey.set(key, startUpload());
    return urlPromiseByKey.get(key);
  }

  async function uploadPicture(picture, query, pixelSize) {
    return api.uploadMedia(await renderJpeg(picture, pixelSize), query);
  }

  function uploadPage(key, drawPage) {
    return uploadOnce(key, () => uploadPicture(drawPage(), { purpose: 'artwork' }));
  }

  function uploadProductImage(product) {
    return uploadOnce(`${product.motifName} ${product.title}`, () =>
      uploadPicture(drawProduct(product), { purpose: 'product' }, PRODUCT_PIXEL_SIZE),
    );
  }

  async function uploadVideo() {
    return api.uploadMedia(await readFile(new URL('../art/sample-video.mp4', import.meta.url)), {
      purpose: 'video',
    });
  }

  return {
    uploadBanner: (season) => uploadPicture(drawBanner(season), { purpose: 'banner' }),
    uploadCut: (circle, eventId) =>
      uploadPicture(drawCut(circle, eventId), { purpose: 'cut', eventId }, CUT_PIXEL_SIZE),
    uploadIcon: ({ motifName }) =>
      uploadOnce(`${motifName} icon`, () => uploadPicture(drawIcon(motifName), { purpose: 'icon' })),

    /** Resolves to the request body of an artwork with the cover and two pages of `product`. */
    async uploadSample({ genre }, product) {
      const { motifName } = product;
      const { pageKind } = GENRES[genre];
      return {
        title: product.title,
        description: `『${product.title}』のサンプルです。${product.details[0]}。`,
        imageUrls: await Promise.all([
          uploadProductImage(product),
          uploadPage(`${motifName} ${pageKind}`, () => DRAW_BY_PAGE_KIND[pageKind](motifName)),
          uploadPage(`${motifName} closing`, () => drawClosingPage(motifName)),
        ]),
        videoUrl: VIDEO_MOTIF_NAMES.includes(motifName) ? await uploadOnce('video', uploadVideo) : null,
        adult: false,
      };
    },

    /** Resolves to the request body of an artwork. */
    async uploadProductSheet(circle) {
      const imageUrl = await uploadPicture(
        drawProductSheet(circle),
        { purpose: 'artwork' },
        SHEET_PIXEL_SIZE,
      );
      return {
        title: 'おしながき',
        description: '当日の頒布物の一覧です。',
        imageUrls: [imageUrl],
        videoUrl: null,
        adult: false,
      };
    },

    /** Resolves to the circle's product list, with its first product linked to `sampleArtworkId`. */
    async uploadProducts({ products }, sampleArtworkId) {
      const imageUrls = await Promise.all(products.map(uploadProductImage));
      return products.map(({ title, priceYen, soldOut }, index) => ({
        title,
        priceYen,
        soldOut,
        imageUrl: imageUrls[index],
        artworkId: index === 0 ? sampleArtworkId : null,
      }));
    },
  };
}
