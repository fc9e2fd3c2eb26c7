import { SearchIcon } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 250;

export default function SearchBox({ label, value = '', onChange }) {
  const inputRef = useRef(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  // `value` lags behind typing, so it is applied only while the user is elsewhere, as with "Clear filters".
  useEffect(() => {
    if (document.activeElement !== inputRef.current) inputRef.current.value = value;
  }, [value]);

  return (
    <div className="relative min-w-48 flex-1">
      <SearchIcon
        size={16}
        className="pointer-events-none absolute top-1/2 left-3.5 -translate-y-1/2 text-text-secondary"
      />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        onChange={({ target }) => reportChange(target.value)}
        className="input min-h-10 rounded-full border-border bg-fill pl-10"
      />
    </div>
  );
}
