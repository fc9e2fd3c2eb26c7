import { BYTES_PER_MEGABYTE } from '../constants/limits';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Formats `byteCount` as `640 KB`, `12.5 MB` or `1.2 GB`, with a no-break space. Both languages use this form. */
export function formatByteCount(byteCount) {
  if (byteCount >= BYTES_PER_GIGABYTE) return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)}\u00A0GB`;
  if (byteCount >= BYTES_PER_MEGABYTE) return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)}\u00A0MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)}\u00A0KB`;
}
