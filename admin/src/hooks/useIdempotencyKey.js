import { useState } from 'react';

const UUID_BYTE_COUNT = 16;

/** `crypto.randomUUID` does not exist on a plain HTTP origin. The server accepts a UUID without hyphens. */
function generateUuid() {
  const bytes = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns one key per mounted form, so that a retry after a lost response creates no second record. */
export function useIdempotencyKey() {
  const [idempotencyKey] = useState(generateUuid);
  return idempotencyKey;
}
