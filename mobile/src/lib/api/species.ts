import type { Point } from '@frutear/core/geo';
import type { SeasonNearby, Species } from '@frutear/core/species';
import { HttpStatusCode } from 'axios';
import { getJson, http, sendJson } from './http';

export interface Catalogue {
  etag: string;
  species: Species[];
}

/** Returns `cached` when its ETag is still current. */
export async function fetchCatalogue(cached: Catalogue | undefined): Promise<Catalogue> {
  const response = await http.get<{ species: Species[] }>('/species', {
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (cached && response.status === HttpStatusCode.NotModified) return cached;
  return { etag: String(response.headers.etag), species: response.data.species };
}

export const fetchSeason = ({ lat, lng }: Point) => getJson<SeasonNearby>('/season', { lat, lng });

export const suggestName = (speciesId: string, suggestion: { name: string; region: string }) =>
  sendJson('POST', `/species/${speciesId}/name-suggestions`, suggestion);
