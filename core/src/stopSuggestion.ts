import { distanceM, type Point } from './geo';
import { FADE_AFTER_DAYS } from './trees';
import type { OfferedTree } from './walks';

const SUGGESTED_STOPS = 5;
const SHORT_WALK_M = 2000;

// What a fault is worth in extra walking.
const REPEATED_FRUIT_M = 600;
const LONG_UNCONFIRMED_M = 500;

/** A few stops that make a short walk with varied fruit, on trees that were seen lately. */
export function suggestStops(meet: Point, offered: readonly OfferedTree[]): OfferedTree[] {
  const chosen: OfferedTree[] = [];
  let walkedM = 0;
  while (chosen.length < SUGGESTED_STOPS) {
    const here = chosen.at(-1) ?? meet;
    const cost = (tree: OfferedTree) =>
      distanceM(here, tree) +
      REPEATED_FRUIT_M * chosen.filter((stop) => stop.speciesId === tree.speciesId).length +
      LONG_UNCONFIRMED_M * Math.min(1, tree.confirmedDaysAgo / FADE_AFTER_DAYS);
    const [next] = offered
      .filter((tree) => !chosen.includes(tree))
      .filter((tree) => chosen.length === 0 || walkedM + distanceM(here, tree) <= SHORT_WALK_M)
      .sort((a, b) => cost(a) - cost(b));
    if (!next) break;
    walkedM += distanceM(here, next);
    chosen.push(next);
  }
  return chosen;
}
