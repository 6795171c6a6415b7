import { useEffect, useState } from 'react';

const SETTLE_MS = 150;

/** The last value that stayed for a moment, so that a drag doesn't start work for each one that it passes. */
export function useSettled<T>(value: T): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
