import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function with a constant identity that calls the latest `callback`, for a memoised child. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Arguments) => latestCallback.current(...args), []);
}
