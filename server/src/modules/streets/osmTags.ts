import type { FeatureKind } from '../../db/schema/geography';

export type Tags = Partial<Record<string, string>>;

export const TAGS_READ = [
  'highway',
  'foot',
  'access',
  'motorroad',
  'name',
  'leisure',
  'landuse',
  'natural',
  'waterway',
  'tunnel',
  'type',
];

const AVENUE = /^(trunk|primary)(_link)?$/;
const STREET =
  /^((secondary|tertiary)(_link)?|residential|unclassified|living_street|pedestrian|road)$/;
const PATH = /^(footway|path|steps|track|service|cycleway|bridleway|corridor|platform)$/;
const WALKABLE_IF_SIGNED = /^(motorway(_link)?|busway)$/;
const OPEN = /^(yes|designated|permissive|official|destination)$/;
const CLOSED = /^(no|private|use_sidepath|military|permit|customers)$/;
const GREEN =
  /^(park|garden|nature_reserve|grass|forest|wood|meadow|village_green|recreation_ground)$/;

function wayKind({
  highway = '',
  foot = '',
  access = '',
  motorroad,
}: Tags): FeatureKind | undefined {
  // The foot tag outranks the general ones. One-way rules are for vehicles, so they are not read.
  const signedOpen = OPEN.test(foot);
  if (!signedOpen && (CLOSED.test(foot) || CLOSED.test(access) || motorroad === 'yes'))
    return undefined;
  if (AVENUE.test(highway) || (signedOpen && WALKABLE_IF_SIGNED.test(highway))) return 'avenue';
  if (STREET.test(highway)) return 'street';
  return PATH.test(highway) ? 'path' : undefined;
}

/** What an OpenStreetMap element is to us, if anything. */
export function featureKind(tags: Tags = {}): FeatureKind | undefined {
  const { leisure = '', landuse = '', natural = '', waterway = '', tunnel = 'no' } = tags;
  if (tags.highway) return wayKind(tags);
  if (natural === 'water' || landuse === 'reservoir' || waterway === 'riverbank') return 'water';
  if (/^(river|stream|canal)$/.test(waterway) && tunnel === 'no') return 'river';
  return [leisure, landuse, natural].some((value) => GREEN.test(value)) ? 'park' : undefined;
}
