import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getCropRectangle } from '../../utils/cropRectangle';
import { DataError } from '../../utils/dataError';

/** @typedef {import('./pickers').LocalFile} LocalFile */

const JPEG_QUALITY = 0.9;
/** A 48-megapixel HEIC photo would exceed the upload limit as a JPEG of its full size. */
const MAX_CONVERTED_SIDE_PIXELS = 4096;
/** Android saves a transparent pixel as black in a JPEG. */
const TRANSPARENT_IMAGE_TYPES = ['image/png', 'image/webp', 'image/gif'];

/**
 * Decodes `file` and saves an edited copy. `applyEdits(context, size)` returns the `SaveFormat`. Its `size` is
 * measured after EXIF orientation.
 * @returns {Promise<LocalFile & {sourceSize: {width: number, height: number}}>}
 */
async function editImage(file, applyEdits) {
  const context = ImageManipulator.manipulate(file.uri);
  let source;
  let result;
  try {
    source = await context.renderAsync();
    const sourceSize = { width: source.width, height: source.height };
    const format = applyEdits(context, sourceSize);
    result = await context.renderAsync();
    const { uri } = await result.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, mimeType: `image/${format}`, sourceSize };
  } catch (cause) {
    throw new DataError('unreadable_image', { cause });
  } finally {
    [context, source, result].forEach((nativeObject) => nativeObject?.release());
  }
}

/**
 * Converts a GIF to PNG, which keeps its transparency, and any other image to JPEG.
 * @param {LocalFile} file
 */
export function convertImage(file) {
  return editImage(file, (context, { width, height }) => {
    const scale = MAX_CONVERTED_SIDE_PIXELS / Math.max(width, height);
    if (scale < 1) context.resize({ width: Math.round(width * scale) });
    return file.mimeType === 'image/gif' ? SaveFormat.PNG : SaveFormat.JPEG;
  });
}

/** Android interpolates bilinearly, so a single reduction by more than half skips pixels and breaks thin lines. */
function resizeInSteps(context, sourceSize, targetSize) {
  let { width, height } = sourceSize;
  while (width > targetSize.width * 2) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    context.resize({ width, height });
  }
  context.resize(targetSize);
}

/**
 * Crops `file` to the proportions of `targetSize` and resizes it to exactly that size.
 * @param {LocalFile} file
 * @param {'start' | 'center' | 'end'} alignment
 */
export function cropImage(file, targetSize, alignment) {
  return editImage(file, (context, sourceSize) => {
    const rectangle = getCropRectangle(sourceSize, targetSize, alignment);
    context.crop(rectangle);
    resizeInSteps(context, rectangle, targetSize);
    // A PNG that already has `targetSize` was refused for its byte count, and needs JPEG.
    const hasTargetSize = sourceSize.width === targetSize.width && sourceSize.height === targetSize.height;
    if (file.mimeType === 'image/png' && hasTargetSize) return SaveFormat.JPEG;
    return TRANSPARENT_IMAGE_TYPES.includes(file.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  });
}
