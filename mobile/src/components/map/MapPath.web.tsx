import { Polyline } from 'react-leaflet';
import { mapColours } from '../../styles/tokens/colours';
import type { MapPathProps } from './mapContract';

export function MapPath({ points }: MapPathProps) {
  return (
    <Polyline
      positions={points}
      color={mapColours.route}
      weight={5}
      dashArray="2 9"
      interactive={false}
    />
  );
}
