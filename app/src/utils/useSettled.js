import { useEffect, useState } from 'react';

/** `value`, once it has stopped changing for a moment. */
export function useSettled(value, delayMs = 200, initial = value) {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
