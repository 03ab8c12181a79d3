import { hash } from 'node:crypto';
import { inSeason, type RegionalName, type Species } from '@frutear/core/species';
import { nameSuggestions, species } from '../../db/schema/species';
import { found } from '../../errors';
import type { Context } from '../../services/context';
import { rememberUntil } from '../../services/remember';
import { requireAllowedText } from '../publicText';

export function createCatalogue({ db, events, limits, clock }: Context) {
  const current = rememberUntil(events, 'species_changed', async () => {
    const rows = await db.select().from(species).orderBy(species.id);
    const all = rows.map((row): Species => ({
      ...row,
      slug: row.id,
      iconId: row.id,
      commonName: row.names.en,
    }));
    const json = JSON.stringify({ species: all });
    return {
      all,
      byId: new Map(all.map((one) => [one.id, one])),
      json,
      etag: `"${hash('sha1', json)}"`,
    };
  });

  return {
    current,

    async idsInSeason(month: number): Promise<string[]> {
      return (await current()).all.filter((one) => inSeason(one, month)).map((one) => one.id);
    },

    async suggestName(userId: string, speciesId: string, { name, region }: RegionalName) {
      found((await current()).byId.get(speciesId));
      requireAllowedText({ name, region });
      await limits.suggestions.spend(userId);
      const [saved] = await db
        .insert(nameSuggestions)
        .values({ speciesId, userId, name, region, createdAt: clock.now() })
        .returning({ id: nameSuggestions.id, status: nameSuggestions.status });
      return { ...saved, speciesId, name, region };
    },
  };
}

export type Catalogue = ReturnType<typeof createCatalogue>;
