import * as z from 'zod/mini';
import { lineField } from './fields';
import type { Locale } from './locale';
import { foldText } from './text';

export interface RegionalName {
  name: string;
  region: string;
  regionInPortuguese?: string;
}

export interface Species {
  /** The slug. */
  id: string;
  slug: string;
  commonName: string;
  names: Record<Locale, string>;
  scientificName: string;
  letter: string;
  regionalNames: RegionalName[];
  seasonMonths: number[];
  caution: Record<Locale, string> | null;
  iconId: string;
  active: boolean;
}

export function inSeason(species: Pick<Species, 'seasonMonths'>, month: number): boolean {
  return species.seasonMonths.includes(month);
}

const searchForm = (text: string) => foldText(text).replace(/[^\p{L}\d]+/gu, ' ');

/** Whether every typed word is in one of the species' names, whatever the case and accents. */
export function matchesSearch(species: Species, typed: string): boolean {
  const words = searchForm(typed).split(' ');
  const names = [
    ...Object.values(species.names),
    species.scientificName,
    ...species.regionalNames.map(({ name }) => name),
  ];
  return names.some((name) =>
    words.every((word) => searchForm(name).replaceAll(' ', '').includes(word)),
  );
}

export const SUGGESTION_LENGTH = { min: 2, max: 60 };
const suggestionField = lineField(SUGGESTION_LENGTH.min, SUGGESTION_LENGTH.max);
export const nameSuggestion = z.object({ name: suggestionField, region: suggestionField });

export const SEASON_RADIUS_M = { usual: 2000, max: 5000 };

export interface SeasonNearby {
  city: string;
  month: number;
  species: { speciesId: string; count: number; nearestM: number }[];
}
