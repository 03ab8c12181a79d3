import type { Locale } from './locale';

export interface RegionalName {
  name: string;
  region: string;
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
