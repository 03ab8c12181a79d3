import type { Point } from '@frutear/core/geo';
import type { LatLng, Region } from 'react-native-maps';
import { type Camera, getDegreesPerPoint, getZoomForSpan, type Viewport } from './viewport';

interface MapSize {
  width: number;
  height: number;
}

export const convertToCoordinate = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const convertToPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export function convertToRegion({ center, zoom }: Camera, { width, height }: MapSize): Region {
  const degreesPerPoint = getDegreesPerPoint(zoom);
  return {
    ...convertToCoordinate(center),
    longitudeDelta: width * degreesPerPoint,
    // MapKit raises an exception for a latitude span above 180 degrees.
    latitudeDelta: Math.min(180, height * degreesPerPoint * Math.cos((center.lat * Math.PI) / 180)),
  };
}

export function convertToViewport(region: Region, { width }: MapSize): Viewport {
  const { latitude, longitude, latitudeDelta } = region;
  // Android reports a negative delta when the region crosses the antimeridian.
  const lngSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    center: convertToPoint(region),
    zoom: getZoomForSpan(lngSpan, width),
    bounds: {
      west: longitude - lngSpan / 2,
      east: longitude + lngSpan / 2,
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    },
  };
}
