import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { convertToCoordinate, convertToPoint } from '../../lib/map/nativeRegion';
import type { MapMarkerProps } from './mapContract';

const SNAPSHOT_DELAY_MS = 300;

/** True briefly after `renderKey` changes. Tracking all the time would redraw the marker on every frame. */
function useViewTracking(renderKey: string): boolean {
  const [snapshotKey, setSnapshotKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSnapshotKey(renderKey), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [renderKey]);
  return snapshotKey !== renderKey;
}

export function MapMarker({
  point,
  label,
  width,
  height,
  anchorY = height / 2,
  zIndex,
  opacity = 1,
  androidImage,
  renderKey = label,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const isTrackingView = useViewTracking(renderKey);
  const image = Platform.OS === 'android' ? androidImage : undefined;
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={convertToCoordinate(point)}
      // Android reads `anchor`, and iOS reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      opacity={opacity}
      image={image}
      tracksViewChanges={!image && isTrackingView}
      stopPropagation={Boolean(onPress)}
      onPress={onPress}
      draggable={Boolean(onDragEnd)}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToPoint(nativeEvent.coordinate))}
    >
      {!image && (
        <View
          collapsable={false}
          style={{ width, height, alignItems: 'center', justifyContent: 'center' }}
        >
          {children}
        </View>
      )}
    </Marker>
  );
}
