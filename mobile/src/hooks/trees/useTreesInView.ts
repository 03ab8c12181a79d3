import type { Box } from '@frutear/core/geo';
import type { TreesInView } from '@frutear/core/trees';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { fetchTreesInView } from '../../lib/api/trees';
import { queryKeys } from '../../lib/cache/queryKeys';
import { getQueryBox, type Viewport } from '../../lib/map/viewport';

const VIEWPORT_PADDING_RATIO = 0.1;

async function loadTrees(box: Box, speciesIds: string[] | null): Promise<TreesInView> {
  // The API treats an empty species list as no filter.
  if (speciesIds?.length === 0) return { trees: [], clusters: [] };
  return fetchTreesInView(box, speciesIds);
}

/** `speciesIds` null means every species. */
export function useTreesInView(viewport: Viewport | undefined, speciesIds: string[] | null) {
  const box = viewport && getQueryBox(viewport.bounds, VIEWPORT_PADDING_RATIO);
  return useQuery({
    queryKey: queryKeys.getTreesInViewKey(box, speciesIds),
    queryFn: box ? () => loadTrees(box, speciesIds) : skipToken,
    placeholderData: keepPreviousData,
    // A viewport is rarely requested twice.
    gcTime: 0,
  });
}
