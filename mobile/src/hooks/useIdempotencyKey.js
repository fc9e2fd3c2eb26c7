import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One key per mounted form, so that submitting it again after a lost response creates no duplicate. */
export function useIdempotencyKey() {
  const [idempotencyKey] = useState(() => randomUUID());
  return idempotencyKey;
}
