import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for `check` to return something truthy, and returns that. */
export async function eventually(check, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Never came true: ${check}`);
    await sleep(15);
  }
}

export const inParallel = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
