import { useCallback, useMemo, useSyncExternalStore } from 'react';

/**
 * The result of `select` for the current time, which must be JSON data. The component renders
 * when that result changes, not at every tick.
 */
export function useTimeValue<Value>(select: (now: number) => Value, tickMs = 1_000): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, tickMs);
      return () => clearInterval(timer);
    },
    [tickMs],
  );
  const json = useSyncExternalStore(subscribe, () => JSON.stringify({ value: select(Date.now()) }));
  return useMemo(() => JSON.parse(json).value, [json]);
}
