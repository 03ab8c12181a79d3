import { divIcon, type DragEndEvent, type Marker as LeafletMarker } from 'leaflet';
import { useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import { View } from 'react-native';
import type { MapMarkerProps } from './mapContract';

// Leaflet adds the marker's y position in pixels to its z-index.
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  point,
  label,
  width,
  height,
  anchorY = height / 2,
  zIndex,
  opacity = 1,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  // Rendering through a portal keeps user text out of Leaflet's innerHTML.
  const [container] = useState(() => document.createElement('div'));
  const icon = useMemo(
    () =>
      divIcon({
        html: container,
        className: '',
        iconSize: [width, height],
        iconAnchor: [width / 2, anchorY],
      }),
    [container, width, height, anchorY],
  );

  const eventHandlers = {
    click: () => onPress?.(),

    dragend(event: DragEndEvent) {
      const { lat, lng } = (event.target as LeafletMarker).getLatLng().wrap();
      onDragEnd?.({ lat, lng });
    },
  };

  return (
    <Marker
      position={point}
      icon={icon}
      zIndexOffset={zIndex * Z_INDEX_STEP}
      interactive={Boolean(onPress ?? onDragEnd)}
      draggable={Boolean(onDragEnd)}
      keyboard={false}
      eventHandlers={eventHandlers}
    >
      {createPortal(
        <View
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          style={{ width, height, opacity, alignItems: 'center', justifyContent: 'center' }}
        >
          {children}
        </View>,
        container,
      )}
    </Marker>
  );
}
