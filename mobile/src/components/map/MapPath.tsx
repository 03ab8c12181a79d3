import { Polyline } from 'react-native-maps';
import { convertToCoordinate } from '../../lib/map/nativeRegion';
import { mapColours } from '../../styles/tokens/colours';
import type { MapPathProps } from './mapContract';

export function MapPath({ points }: MapPathProps) {
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={mapColours.route}
      strokeWidth={5}
      lineCap="round"
      lineDashPattern={[2, 9]}
    />
  );
}
