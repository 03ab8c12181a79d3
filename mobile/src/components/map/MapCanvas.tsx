import { Directory, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutRectangle, Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, UrlTile } from 'react-native-maps';
import { getTileUrlTemplate } from '../../lib/api/geography';
import {
  convertToCoordinate,
  convertToPoint,
  convertToRegion,
  convertToViewport,
} from '../../lib/map/nativeRegion';
import { ZOOM } from '../../lib/map/viewport';
import type { MapCanvasProps } from './mapContract';

const TILE_CACHE_MAX_AGE_S = 24 * 60 * 60;

function NativeMap({
  ref,
  size,
  initialCamera,
  fit,
  tileStyle,
  isOnline,
  isStatic,
  onPress,
  onViewportChange,
  children,
}: MapCanvasProps & { size: LayoutRectangle }) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(initialCamera, size));

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.animateToRegion(convertToRegion(camera, size)),
  }));

  useEffect(() => {
    if (!isReady || !fit) return;
    mapRef.current?.fitToCoordinates(fit.points.map(convertToCoordinate), {
      edgePadding: fit.padding,
      animated: false,
    });
  }, [isReady, fit]);

  function handleReady() {
    setIsReady(true);
    onViewportChange?.(convertToViewport(initialRegion, size));
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    // Android reports a marker press to the map as well.
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={handlePress}
      onRegionChangeComplete={(region) => onViewportChange?.(convertToViewport(region, size))}
    >
      <UrlTile
        // `tileCachePath` is read only at mount.
        key={tileStyle}
        urlTemplate={getTileUrlTemplate(tileStyle)}
        tileCachePath={new Directory(Paths.cache, 'tiles', tileStyle).uri}
        tileCacheMaxAge={TILE_CACHE_MAX_AGE_S}
        maximumNativeZ={ZOOM.max}
        offlineMode={!isOnline}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {children}
    </MapView>
  );
}

export function MapCanvas(props: MapCanvasProps) {
  // Converting a zoom level to a region needs the map's size.
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      testID="map-canvas"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && <NativeMap {...props} size={size} />}
    </View>
  );
}
