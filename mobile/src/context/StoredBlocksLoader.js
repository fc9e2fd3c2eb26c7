import { useState } from 'react';
import { useIsReadingStoredBlocks } from '../hooks/useBlocks';

/** At launch, renders `children` only after the stored blocks are read, so that no blocked content shows first. */
export default function StoredBlocksLoader({ children }) {
  const isReading = useIsReadingStoredBlocks();
  // A later sign-in reads again, which must not unmount the open screens.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && !isReading) setHasLaunched(true);

  return hasLaunched ? children : null;
}
