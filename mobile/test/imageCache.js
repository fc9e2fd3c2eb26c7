import { Image } from 'expo-image';

/** Replaces the native functions that clear the image caches with spies that have no calls. */
export function spyOnImageCache() {
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
}
