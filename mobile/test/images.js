import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

export const MAX_FIRST_RETRY_DELAY_MS = 2000;

export function listImageUris() {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

/** Each load attempt of the only rendered image is a new `Image` instance. */
export function getLoadAttempt() {
  return screen.UNSAFE_getByType(Image).instance;
}
