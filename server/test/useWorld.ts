import { after } from 'node:test';
import { createWorld } from '../../test/support/world';

/** One world for a test file, ended with it. */
export async function useWorld(settings?) {
  const world = await createWorld(settings);
  after(world.end);
  return world;
}

export function tally(values) {
  return values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});
}
