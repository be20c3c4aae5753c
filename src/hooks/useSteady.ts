import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and calls the latest `handle`, so that a memoised child need not redraw for it. */
export function useSteady<T>(handle: (value: T) => void): (value: T) => void {
  const latest = useRef(handle);
  useLayoutEffect(() => {
    latest.current = handle;
  });
  return useCallback((value) => latest.current(value), []);
}
