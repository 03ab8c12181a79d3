import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(listener: () => void) {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Polls `getValue`, which depends on the current time, and re-renders only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, getValue);
}
