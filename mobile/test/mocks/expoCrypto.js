import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const { CryptoDigestAlgorithm, CryptoEncoding } = jest.requireActual('expo-crypto');

export async function getRandomBytesAsync(byteCount) {
  return new Uint8Array(randomBytes(byteCount));
}

export async function digestStringAsync(algorithm, text, { encoding }) {
  return createHash(algorithm).update(text).digest(encoding);
}
