import { drawCut } from '../../dev/art/cuts.mjs';
import { renderJpeg } from '../../dev/art/render.mjs';
import { resolveRepositoryPath } from '../../dev/support/paths.mjs';

export const SAMPLE_VIDEO_PATH = resolveRepositoryPath('dev/art/sample-video.mp4');

/** Draws a JPEG of the given pixel size, in the form that Playwright's `setFiles` takes. */
export async function createImageFile({ width = 635, height = 903, motifName = 'lantern' } = {}) {
  const buffer = await renderJpeg(drawCut({ motifName, nameParts: ['星屑', 'ランプ'] }), { width, height });
  return { name: `${motifName}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Returns a UTF-8 file with a BOM, as Excel saves it, in the form that Playwright's `setFiles` takes. */
export function createCsvFile(lines) {
  return { name: 'table.csv', mimeType: 'text/csv', buffer: Buffer.from(`\uFEFF${lines.join('\r\n')}`) };
}

/** Presses `control` and selects files in the picker that it opens. */
export async function pickFiles(control, files) {
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(files);
}

/** Presses `control` and resolves to the path of the file that it downloads. */
export async function downloadFile(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return download.path();
}
