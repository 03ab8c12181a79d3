import { distanceM, type Point } from './geo';
import { inSeason, type Species } from './species';
import { type StopTree, WALK_LIMITS } from './walks';

/** Why a tree cannot be a stop of a walk that meets at `meet` in `month`. */
export function stopObstacle(
  tree: Omit<StopTree, 'treeId'>,
  species: Species | undefined,
  meet: Point,
  month: number,
) {
  if (tree.setting === 'private') return 'private_tree';
  if (!species || !inSeason(species, month)) return 'out_of_season';
  return distanceM(meet, tree) > WALK_LIMITS.stopWithinM ? 'tree_too_far' : null;
}

export function timesObstacle(startMs: number, endMs: number, nowMs: number) {
  if (startMs <= nowMs) return 'starts_in_past';
  return endMs - startMs > WALK_LIMITS.maxDurationMs ? 'too_long' : null;
}

interface Span {
  startsAt: string;
  endsAt: string;
}

export function walksOverlap(a: Span, b: Span): boolean {
  return (
    Date.parse(a.startsAt) < Date.parse(b.endsAt) && Date.parse(b.startsAt) < Date.parse(a.endsAt)
  );
}

export function meetingPoint(walk: { meetLat: number; meetLng: number }): Point {
  return { lat: walk.meetLat, lng: walk.meetLng };
}
