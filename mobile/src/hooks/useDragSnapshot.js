import { useCallback, useEffect, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import { useValueChange } from './useValueChange';

/** The list animates a drop for 200 ms, and then calls `onReorder` only if the row has moved. */
const DROP_TIMEOUT_MS = 500;

/**
 * A `ReorderableList` tracks a drag by index, so a change of its `data` makes the drop move another row or throw.
 * `snapshot` is `value`, except that it stays constant from the start of a drag until `onReorder(drag)` has finished.
 * Render the rows from `snapshot`, and pass `dragProps` to the list.
 */
export function useDragSnapshot(value, onReorder) {
  const [phase, setPhase] = useState('idle');
  const [valueAtDragStart, setValueAtDragStart] = useState(null);
  useValueChange(phase === 'idle', (isIdle) => setValueAtDragStart(isIdle ? null : value));

  useEffect(() => {
    if (phase !== 'dropping') return undefined;
    const timer = setTimeout(() => setPhase('idle'), DROP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setPhase, 'dragging');
  }, []);

  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setPhase, 'dropping');
  }, []);

  // Not memoized: a new `onReorder` makes the list read its gesture again, which ends a drag whose touch already ended.
  async function handleReorder(drag) {
    await onReorder(drag);
    // Another drag may have started meanwhile.
    setPhase((currentPhase) => (currentPhase === 'dropping' ? 'idle' : currentPhase));
  }

  return {
    snapshot: valueAtDragStart ?? value,
    dragProps: { onDragStart, onDragEnd, onReorder: handleReorder },
  };
}
