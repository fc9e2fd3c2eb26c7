import sharp from 'sharp';

// Every picture is small and rendered once, so libvips' cache and per-image threads only add overhead.
sharp.cache(false);
sharp.concurrency(1);

/** @typedef {{width: number, height: number, content: string}} Picture SVG content and the size of its view box. */

/** Rasterizes `picture` to exactly `width` by `height` pixels, cropping if the proportions differ. */
export function renderJpeg(picture, { width, height } = picture) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${picture.width} ${picture.height}" preserveAspectRatio="xMidYMid slice">${picture.content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}
