import { useCallback, useEffect, useMemo, useState } from 'react';

/** Like `useState`, persisted in localStorage. A change in another tab applies here too. */
export function useStoredState(key, defaultValue) {
  const [json, setJson] = useState(() => localStorage.getItem(key));

  useEffect(() => {
    const reloadValue = () => setJson(localStorage.getItem(key));
    window.addEventListener('storage', reloadValue);
    return () => window.removeEventListener('storage', reloadValue);
  }, [key]);

  const storeValue = useCallback(
    (newValue) => {
      localStorage.setItem(key, JSON.stringify(newValue));
      setJson(localStorage.getItem(key));
    },
    [key],
  );
  const value = useMemo(() => JSON.parse(json), [json]);
  return [value ?? defaultValue, storeValue];
}
