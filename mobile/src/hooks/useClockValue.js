import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDataServices } from '../context/DataContext';

const UPDATE_INTERVAL_MS = 30_000;

/**
 * Returns a value derived from the server's current time, and re-renders only when that value changes.
 * @param {(nowMs: number) => unknown} selectValue Must be memoized and return a primitive.
 */
export function useClockValue(selectValue) {
  const { getServerNow } = useDataServices().clock;
  const [value, setValue] = useState(() => selectValue(getServerNow()));

  useEffect(() => {
    const updateValue = () => setValue(selectValue(getServerNow()));
    updateValue();
    const timer = setInterval(updateValue, UPDATE_INTERVAL_MS);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getServerNow, selectValue]);

  return value;
}
