import 'leaflet/dist/leaflet.css';
import './leafletOverrides.css';
import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { MapContainer, useMapEvents } from 'react-leaflet';
import { type Viewport, ZOOM } from '../../lib/map/viewport';
import { LeafletTiles } from './LeafletTiles';
import type { MapCanvasProps, MapFit } from './mapContract';

// With whole zoom levels a fitted route can fill as little as half of the map.
const FITTED_ZOOM_SNAP = 0.25;

function readViewport(map: LeafletMap): Viewport {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter().wrap();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}

function fitMap(map: LeafletMap, { points, padding }: MapFit) {
  map.fitBounds(latLngBounds(points), {
    paddingTopLeft: [padding.left, padding.top],
    paddingBottomRight: [padding.right, padding.bottom],
    animate: false,
  });
}

// The navigator hides inactive screens with `display: none`, which makes their size zero.
const isDisplayed = (map: LeafletMap) => map.getContainer().clientHeight > 0;

function MapController({ ref, fit, onPress, onViewportChange }: MapCanvasProps) {
  const appliedFit = useRef<MapFit>(undefined);
  const map = useMapEvents({
    click({ latlng }) {
      const { lat, lng } = latlng.wrap();
      onPress?.({ lat, lng });
    },
    moveend: () => onViewportChange?.(readViewport(map)),
  });

  useImperativeHandle(ref, () => ({ moveCamera: ({ center, zoom }) => map.setView(center, zoom) }));

  const syncLayout = useEffectEvent(() => {
    if (!isDisplayed(map)) return;
    map.invalidateSize();
    if (fit && fit !== appliedFit.current) fitMap(map, fit);
    appliedFit.current = fit;
    onViewportChange?.(readViewport(map));
  });

  useEffect(() => {
    // A ResizeObserver also calls back once when observation starts.
    const observer = new ResizeObserver(() => syncLayout());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, fit]);

  return null;
}

export function MapCanvas(props: MapCanvasProps) {
  const { initialCamera, fit, tileStyle, isOnline, isStatic, children } = props;
  return (
    <MapContainer
      center={initialCamera.center}
      zoom={initialCamera.zoom}
      minZoom={ZOOM.min}
      maxZoom={ZOOM.max}
      zoomSnap={fit ? FITTED_ZOOM_SNAP : 1}
      attributionControl={false}
      zoomControl={false}
      trackResize={false}
      worldCopyJump
      // A double click would also be handled as two presses.
      doubleClickZoom={false}
      dragging={!isStatic}
      scrollWheelZoom={!isStatic}
      touchZoom={!isStatic}
      keyboard={!isStatic}
    >
      <MapController {...props} />
      <LeafletTiles key={tileStyle} tileStyle={tileStyle} isOnline={isOnline} />
      {children}
    </MapContainer>
  );
}
