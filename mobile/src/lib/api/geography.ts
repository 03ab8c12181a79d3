import type { Box, Point } from '@frutear/core/geo';
import type { Place, StreetName } from '@frutear/core/place';
import { API_URL } from '../config';
import { getJson, sendJson } from './http';

export type TileStyle = 'pixel' | 'street';

export const getTileUrlTemplate = (style: TileStyle) => `${API_URL}/tiles/${style}/{z}/{x}/{y}.png`;

export const formatBoundingBox = ({ west, south, east, north }: Box) =>
  [west, south, east, north].map((degrees) => degrees.toFixed(5)).join();

export const fetchRoute = (from: Point, to: Point) =>
  sendJson<Point[]>('POST', '/route', { from, to });

/** Describes `point` now, or at `localTime` ("2027-10-31T22:00") in the point's time zone. */
export const fetchPlace = ({ lat, lng }: Point, localTime?: string) =>
  getJson<Place>('/place', { lat, lng, localTime });

export const fetchStreetNames = (box: Box) =>
  getJson<{ names: StreetName[] }>('/street-names', { bbox: formatBoundingBox(box) });
