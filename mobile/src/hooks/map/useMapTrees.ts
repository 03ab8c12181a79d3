import { inSeason } from '@frutear/core/species';
import type { TreesInView } from '@frutear/core/trees';
import { useEffect, useMemo } from 'react';
import type { Viewport } from '../../lib/map/viewport';
import { useLastTreesStore, useMapStore } from '../../stores/map';
import { useCatalogue } from '../species/useCatalogue';
import { useLocalMonth } from '../species/useLocalMonth';
import { useTreesInView } from '../trees/useTreesInView';

/** The species that the selected map view shows, or null for all. */
function useVisibleSpeciesIds(): string[] | null {
  const { camera, view, speciesFilter } = useMapStore();
  const { allSpecies } = useCatalogue();
  const month = useLocalMonth(camera.center);
  return useMemo(() => {
    if (view !== 'season') return null;
    if (speciesFilter) return [speciesFilter];
    return allSpecies.filter((species) => inSeason(species, month)).map(({ id }) => id);
  }, [view, speciesFilter, allSpecies, month]);
}

/** The trees for the Map tab. Falls back to the last response while loading and offline. */
export function useMapTrees(viewport: Viewport | undefined): TreesInView {
  const speciesIds = useVisibleSpeciesIds();
  const { data } = useTreesInView(viewport, speciesIds);
  const lastTrees = useLastTreesStore();

  useEffect(() => {
    if (data) useLastTreesStore.setState(data, true);
  }, [data]);

  const treesInView = data ?? lastTrees;
  return useMemo(() => {
    if (!speciesIds) return treesInView;
    // Fallback data may have been fetched with another filter.
    return {
      ...treesInView,
      trees: treesInView.trees.filter((tree) => speciesIds.includes(tree.speciesId)),
    };
  }, [treesInView, speciesIds]);
}
