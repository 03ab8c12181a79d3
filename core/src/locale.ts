export const LOCALES = ['en', 'pt-BR'] as const;
export type Locale = (typeof LOCALES)[number];

/** The language that we speak to someone whose device says `tag`, such as "pt_PT" or "en-GB". */
export function closestLocale(tag: string): Locale {
  return /^\s*pt(?![a-z])/i.test(tag) ? 'pt-BR' : 'en';
}
