let clockOffsetMs = 0;

export function syncServerTime(serverTimeMs: number) {
  clockOffsetMs = serverTimeMs - Date.now();
}

/** The current time on the server's clock, which decides walk state. Device clocks can be wrong. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs;
}
