import type { Point } from '@frutear/core/geo';
import { useState } from 'react';
import { useTreesInView } from '../../hooks/trees/useTreesInView';
import type { Viewport } from '../../lib/map/viewport';
import { PinMarker, type PinMarkerProps } from './PinMarker';
import { TileMap, type TileMapProps } from './TileMap';
import { TreeLayer } from './TreeLayer';

interface PointPickerProps extends Omit<PinMarkerProps, 'onDragEnd'> {
  initialZoom: number;
  onChange: (point: Point) => void;
  style?: TileMapProps['style'];
}

/** A map with a pin that the user moves by dragging it or by pressing the map. */
export function PointPicker({
  point,
  label,
  symbol,
  initialZoom,
  onChange,
  style,
}: PointPickerProps) {
  const [viewport, setViewport] = useState<Viewport>();
  const { data: treesInView } = useTreesInView(viewport, null);
  return (
    <TileMap
      label={label}
      initialCamera={{ center: point, zoom: initialZoom }}
      onPress={onChange}
      onViewportChange={setViewport}
      style={style}
    >
      {viewport && treesInView && (
        <TreeLayer treesInView={treesInView} zoom={Math.round(viewport.zoom)} />
      )}
      <PinMarker point={point} label={label} symbol={symbol} onDragEnd={onChange} />
    </TileMap>
  );
}
