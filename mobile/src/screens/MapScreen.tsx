import type { Point } from '@frutear/core/geo';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../components/base/Layout';
import { MapBottomControls } from '../components/map/MapBottomControls';
import type { MapHandle } from '../components/map/mapContract';
import { MapTopControls } from '../components/map/MapTopControls';
import { OwnWalker } from '../components/map/OwnWalker';
import { StreetNameLayer } from '../components/map/StreetNameLayer';
import { TileMap } from '../components/map/TileMap';
import { TreeLayer } from '../components/map/TreeLayer';
import { useMapTrees } from '../hooks/map/useMapTrees';
import { useWalkerRouting } from '../hooks/map/useWalkerRouting';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { queryKeys } from '../lib/cache/queryKeys';
import { type Viewport, ZOOM } from '../lib/map/viewport';
import { requestCamera, saveCamera, useCameraRequestStore, useMapStore } from '../stores/map';
import { saveWalkerPosition } from '../stores/walker';

const CLUSTER_ZOOM_STEP = 2;

export function MapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mapRef = useRef<MapHandle>(null);
  const { camera, view, showsStreetNames } = useMapStore();
  const requestedCamera = useCameraRequestStore((state) => state.camera);
  const [viewport, setViewport] = useState<Viewport>();
  const treesInView = useMapTrees(viewport);
  const sendWalker = useWalkerRouting();
  const zoom = Math.round(camera.zoom);
  const isMapReady = viewport !== undefined;

  useRefetchOnFocus(queryKeys.trees);
  // Other tabs search around the saved position.
  useFocusEffect(useCallback(() => saveWalkerPosition, []));
  useFocusEffect(
    useCallback(() => {
      if (!requestedCamera || !isMapReady) return;
      mapRef.current?.moveCamera(requestedCamera);
      requestCamera(null);
    }, [requestedCamera, isMapReady]),
  );

  const openTree = useCallback(
    (treeId: string) => navigation.navigate('Tree', { treeId }),
    [navigation],
  );
  const zoomToCluster = useCallback(
    (center: Point) =>
      requestCamera({ center, zoom: Math.min(ZOOM.max, zoom + CLUSTER_ZOOM_STEP) }),
    [zoom],
  );

  function handleViewportChange(nextViewport: Viewport) {
    setViewport(nextViewport);
    saveCamera(nextViewport);
  }

  return (
    <Column fills>
      <TileMap
        ref={mapRef}
        label={t('map.label')}
        initialCamera={camera}
        tileStyle={view === 'street' ? 'street' : 'pixel'}
        onPress={sendWalker}
        onViewportChange={handleViewportChange}
      >
        {view === 'street' && showsStreetNames && viewport && (
          <StreetNameLayer viewport={viewport} />
        )}
        <TreeLayer
          treesInView={treesInView}
          zoom={zoom}
          showsLetters={view === 'letter'}
          onTreePress={openTree}
          onClusterPress={zoomToCluster}
        />
        <OwnWalker />
      </TileMap>
      <MapTopControls treesInView={treesInView} />
      <MapBottomControls viewport={viewport} onMarkTree={() => navigation.navigate('MarkTree')} />
    </Column>
  );
}
