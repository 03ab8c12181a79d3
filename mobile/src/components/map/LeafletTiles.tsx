import type { TileLayer as LeafletTileLayer } from 'leaflet';
import { useEffect, useRef } from 'react';
import { TileLayer } from 'react-leaflet';
import { getTileUrlTemplate } from '../../lib/api/geography';
import { ZOOM } from '../../lib/map/viewport';
import type { MapCanvasProps } from './mapContract';

export function LeafletTiles({
  tileStyle,
  isOnline,
}: Pick<MapCanvasProps, 'tileStyle' | 'isOnline'>) {
  const layerRef = useRef<LeafletTileLayer>(null);
  const hasFailedTiles = useRef(false);

  // Leaflet never retries a tile that failed to load.
  useEffect(() => {
    if (!isOnline || !hasFailedTiles.current) return;
    hasFailedTiles.current = false;
    layerRef.current?.redraw();
  }, [isOnline]);

  return (
    <TileLayer
      ref={layerRef}
      url={getTileUrlTemplate(tileStyle)}
      className={`${tileStyle}-tiles`}
      maxZoom={ZOOM.max}
      eventHandlers={{ tileerror: () => (hasFailedTiles.current = true) }}
    />
  );
}
