import { SAO_PAULO } from '@frutear/core/geo';
import type { TreesInView } from '@frutear/core/trees';
import { type Camera, ZOOM } from '../lib/map/viewport';
import { createSessionStore, createUserStore } from './persistence';

export const MAP_VIEWS = ['pixel', 'letter', 'season', 'street'] as const;
export type MapViewName = (typeof MAP_VIEWS)[number];

interface MapState {
  camera: Camera;
  view: MapViewName;
  /** Limits the Season view to one species. */
  speciesFilter: string | null;
  showsStreetNames: boolean;
}

export const useMapStore = createUserStore<MapState>('map', {
  camera: { center: SAO_PAULO, zoom: ZOOM.street },
  view: 'pixel',
  speciesFilter: null,
  showsStreetNames: true,
});

/** The last response for the map, shown while loading and offline. */
export const useLastTreesStore = createUserStore<TreesInView>('lastTrees', {
  trees: [],
  clusters: [],
});

/** A camera move that the Map screen applies once it is focused. */
export const useCameraRequestStore = createSessionStore<{ camera: Camera | null }>({
  camera: null,
});

export function saveCamera({ center, zoom }: Camera) {
  useMapStore.setState({ camera: { center, zoom } });
}

export function requestCamera(camera: Camera | null) {
  useCameraRequestStore.setState({ camera });
}

export function selectMapView(view: MapViewName, speciesFilter: string | null = null) {
  useMapStore.setState({ view, speciesFilter });
}

export function toggleStreetNames() {
  useMapStore.setState(({ showsStreetNames }) => ({ showsStreetNames: !showsStreetNames }));
}
