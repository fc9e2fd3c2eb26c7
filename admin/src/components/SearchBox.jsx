import { SearchIcon, XIcon } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import IconButton from './IconButton';

const DEBOUNCE_MS = 250;

export default function SearchBox({ label, value = '', onChange }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  // `value` lags behind typing, so it is applied only while the user is elsewhere, as with "Clear filters".
  useEffect(() => {
    if (document.activeElement !== inputRef.current) inputRef.current.value = value;
  }, [value]);

  function clearText() {
    inputRef.current.value = '';
    inputRef.current.focus();
    reportChange('');
  }

  return (
    <div className="relative min-w-48 flex-1 max-sm:basis-full">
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
        className="peer input min-h-10 rounded-full border-border bg-fill pl-10 text-ellipsis not-placeholder-shown:pr-10 pointer-coarse:min-h-11"
      />
      <IconButton
        icon={XIcon}
        label={t('common.clearSearch')}
        className="absolute top-0 right-0 rounded-full peer-placeholder-shown:hidden hover:bg-transparent"
        onClick={clearText}
      />
    </div>
  );
}
