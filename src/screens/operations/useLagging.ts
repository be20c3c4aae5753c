import { useEffect, useState } from 'react';

/**
 * A value that follows just after the screen has been drawn. `useDeferredValue` will not do for a FlashList:
 * the list changes its own records as it renders, so an interrupted render leaves it asking for rows that it lacks.
 */
export function useLagging<T extends object>(value: T): T {
  const [lagging, setLagging] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), 0);
    return () => clearTimeout(timer);
  }, [value]);
  return lagging;
}
