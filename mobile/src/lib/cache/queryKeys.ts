import type { Box, Point } from '@frutear/core/geo';

/** Keys are hierarchical: invalidating a prefix invalidates every key that starts with it. */
export const queryKeys = {
  profile: ['profile'],
  blocks: ['blocks'],
  catalogue: ['catalogue'],
  getPlaceKey: (point: Point, localTime?: string | null) => ['place', point, localTime],
  getStreetNamesKey: (box: Box) => ['streetNames', box],

  trees: ['trees'],
  ownTrees: ['trees', 'own'],
  getTreeKey: (treeId: string) => ['trees', 'detail', treeId],
  getTreesInViewKey: (box: Box | undefined, speciesIds: string[] | null) => [
    'trees',
    'view',
    box,
    speciesIds,
  ],
  getSeasonKey: (point: Point) => ['trees', 'season', point],
  getOfferedTreesKey: (meet: Point, month: number) => ['trees', 'offered', meet, month],
  getRoutePlanKey: (meet: Point, treeIds: string[]) => ['trees', 'routePlan', meet, treeIds],

  walkLists: ['walks', 'list'],
  getWalkListKey: (filter: string, point?: Point) => ['walks', 'list', filter, point],
  walkDetails: ['walks', 'detail'],
  getWalkKey: (walkId: string) => ['walks', 'detail', walkId],

  threads: ['threads'],
  getThreadKey: (walkId: string) => ['threads', walkId],
};
