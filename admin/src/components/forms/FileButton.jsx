import { useRef } from 'react';
import Button from '../Button';

export default function FileButton({ accept, onSelect, ...buttonProps }) {
  const inputRef = useRef(null);

  function handleChange() {
    const [file] = inputRef.current.files;
    // Without a reset, choosing the same file again after correcting it would send no change event.
    inputRef.current.value = '';
    if (file) onSelect(file);
  }

  return (
    <>
      <Button isSmall onClick={() => inputRef.current.click()} {...buttonProps} />
      <input ref={inputRef} type="file" hidden accept={accept} onChange={handleChange} />
    </>
  );
}
