import { DAY_MS } from '@frutear/core/time';
import { FADE_AFTER_DAYS } from '@frutear/core/trees';
import { sql } from 'drizzle-orm';
import { matchAnyText } from '../../db/arrayMatch';
import { trees } from '../../db/schema/trees';
import { earlier } from '../../services/clock';

/** The length of `trees.cell`. */
export const CELL_LENGTH = 6;

export const viewer = sql.placeholder('viewerId');

export const betweenLatitudes = sql`${trees.lat} between ${sql.placeholder('south')} and ${sql.placeholder('north')}`;
export const inCells = matchAnyText(trees.cell, 'cells');

const speciesIds = sql`${sql.placeholder('speciesIds')}::text[]`;
/** Null `speciesIds` means every species. */
export const ofSpecies = sql`(${speciesIds} is null or ${trees.speciesId} = any(${speciesIds}))`;

export const isFaded = sql<boolean>`${trees.lastConfirmedAt} <= ${sql.placeholder('fadedBefore')}`;
export const fadedBefore = (now: Date) => earlier(now, FADE_AFTER_DAYS * DAY_MS).toISOString();
