import { Image } from 'expo-image';

/** expo-image cannot remove single entries, so erasing adult images clears both caches entirely. */
export async function clearImageCaches() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
