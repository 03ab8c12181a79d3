import type { Point } from '@frutear/core/geo';
import Svg, { Path } from 'react-native-svg';
import { mapColours } from '../../styles/tokens/colours';
import { MARKER_Z_INDEX } from './mapContract';
import { MapMarker } from './MapMarker';

const PIN_SIZE = { width: 44, height: 52 };
const PIN_OUTLINE = 'M22 50 9.5 32A17 17 0 1 1 34.5 32Z';
const SYMBOL_PATHS = {
  flag: 'M15 12h15l-3.5 5 3.5 5H17.5v8H15z',
  plus: 'M20.5 12h3v7h7v3h-7v7h-3v-7h-7v-3h7z',
};

export interface PinMarkerProps {
  point: Point;
  label: string;
  symbol: keyof typeof SYMBOL_PATHS;
  onDragEnd?: (point: Point) => void;
}

export function PinMarker({ symbol, ...markerProps }: PinMarkerProps) {
  return (
    <MapMarker
      {...markerProps}
      {...PIN_SIZE}
      anchorY={PIN_SIZE.height - 2}
      zIndex={MARKER_Z_INDEX.pin}
    >
      <Svg aria-hidden {...PIN_SIZE}>
        <Path
          d={PIN_OUTLINE}
          fill={mapColours.markerLine}
          stroke={mapColours.marker}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d={SYMBOL_PATHS[symbol]} fill={mapColours.marker} />
      </Svg>
    </MapMarker>
  );
}
