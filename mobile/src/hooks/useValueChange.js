import { useState } from 'react';

/** Calls `onChange(value)` during the render in which `value` changes, so it may only set the caller's own state. */
export function useValueChange(value, onChange) {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    onChange(value);
  }
}
