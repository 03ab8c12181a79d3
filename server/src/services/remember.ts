import type { EventName, Events } from './events';

/** Calls `forget` when `event` is published, or may have been while this process was not hearing. */
export function onChange(events: Events, event: EventName, forget: () => void): void {
  events.on(event, forget).on('hearing', forget);
}

/** Loads once, and again after a failure or after `event`. */
export function rememberUntil<Value>(events: Events, event: EventName, load: () => Promise<Value>) {
  let remembered: Promise<Value> | undefined;
  const forget = () => (remembered = undefined);
  onChange(events, event, forget);
  return () =>
    (remembered ??= load().catch((error: unknown) => {
      forget();
      throw error;
    }));
}
