import { type Box, type Point, wrapLng } from '@frutear/core/geo';

export interface Camera {
  center: Point;
  /** Web Mercator zoom level for 256-point tiles. */
  zoom: number;
}

export interface Viewport extends Camera {
  /** Longitudes are not wrapped: `west <= east`, and either can exceed ±180. */
  bounds: Box;
}

export const ZOOM = { min: 3, street: 17, max: 19 };

const TILE_SIZE = 256;

/** Degrees of longitude that one layout point covers at `zoom`. */
export const getDegreesPerPoint = (zoom: number) => 360 / (TILE_SIZE * 2 ** zoom);

export const getZoomForSpan = (lngSpan: number, width: number) =>
  Math.log2((360 * width) / (TILE_SIZE * lngSpan));

/** Pads `bounds` by `paddingRatio` of its size on each side, and normalizes it for the API. */
export function getQueryBox({ west, south, east, north }: Box, paddingRatio: number): Box {
  const lngPadding = (east - west) * paddingRatio;
  const latPadding = (north - south) * paddingRatio;
  const coversAllLongitudes = east - west + 2 * lngPadding >= 360;
  return {
    west: coversAllLongitudes ? -180 : wrapLng(west - lngPadding),
    east: coversAllLongitudes ? 180 : wrapLng(east + lngPadding),
    south: Math.max(-90, south - latPadding),
    north: Math.min(90, north + latPadding),
  };
}

/** Rounds to `digits` decimals, so that nearby points share a query key. */
export function roundPoint({ lat, lng }: Point, digits: number): Point {
  return { lat: Number(lat.toFixed(digits)), lng: Number(lng.toFixed(digits)) };
}
