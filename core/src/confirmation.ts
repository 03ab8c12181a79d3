import * as z from 'zod/mini';
import { latField, lngField } from './fields';
import { distanceM, type Point } from './geo';
import { DAY_MS, SECOND_MS } from './time';
import type { Tree } from './trees';

export const CONFIRM_WITHIN_M = 50;
export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
export const CONFIRM_AGAIN_AFTER_MS = 7 * DAY_MS;
const WORST_ACCURACY_M = 30;

export const gpsFix = z.object({
  lat: latField,
  lng: lngField,
  accuracyM: z.nullable(z.number().check(z.gte(0))),
  fixAgeMs: z.number().check(z.gte(0)),
});
export type GpsFix = z.output<typeof gpsFix>;

/** Why this walker may not confirm the tree, wherever they stand. */
export function walkerObstacle(tree: Pick<Tree, 'mine' | 'myConfirmationAt'>, nowMs: number) {
  if (tree.mine) return 'own_tree';
  const lately =
    tree.myConfirmationAt && nowMs - Date.parse(tree.myConfirmationAt) < CONFIRM_AGAIN_AFTER_MS;
  return lately ? 'already_confirmed' : null;
}

/** Why this fix does not prove that the walker is at the tree. */
export function fixObstacle(tree: Point, fix: GpsFix) {
  if (fix.fixAgeMs > MAX_FIX_AGE_MS) return 'stale_fix';
  if (fix.accuracyM === null || fix.accuracyM > WORST_ACCURACY_M) return 'inaccurate_fix';
  return distanceM(tree, fix) > CONFIRM_WITHIN_M ? 'too_far' : null;
}
