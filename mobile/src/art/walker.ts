import type { Avatar } from '@frutear/core/avatar';
import { mirror, outlined, stack, type Layer } from './drawing';
import type { Sprite } from './sprite';
import { BODIES, HEAD } from './walker/bodies';
import { clothPalette } from './walker/cloth';
import { HATS, type Hat } from './walker/hats';
import { ARMS, LEGS, SHOES } from './walker/limbs';
import type { View } from './walker/part';
import { DENIM, SHIRTS, type Shirt } from './walker/shirts';

export type Facing = 'down' | 'up' | 'left' | 'right';
/** 0 stands; 1 and 2 are the two steps. */
export type Stride = 0 | 1 | 2;

export const AVATAR_COLOURS = {
  coral: '#E8593C',
  amber: '#F5A623',
  green: '#3E9B4A',
  teal: '#1A9AA0',
  blue: '#3B8BE6',
  purple: '#8A55C4',
  pink: '#EC6AA2',
  slate: '#64748B',
} as const;

// The outline brings these to 16 by 20.
const WIDTH = 14;
const HEIGHT = 18;
const VIEW_OF: Record<Facing, View> = { down: 'front', up: 'back', left: 'side', right: 'side' };

// Paths are remembered per sprite object, so a step that was taken before costs nothing to draw.
const frames = new Map<string, Sprite>();
const MOST_FRAMES = 1000;

function dress(limbs: Layer, shirt: Shirt): Layer {
  const rows = limbs.rows.map((row) => row.replace(/\w/g, (key) => shirt.limbs[key] ?? key));
  return { ...limbs, rows };
}

function tuckUnder({ rows, top = 0 }: Layer, hat: Hat): Layer {
  return { top, rows: rows.map((row, y) => (top + y < hat.hairline ? '' : row)) };
}

function compose(avatar: Avatar, facing: Facing, stride: Stride): Sprite {
  const body = BODIES[avatar.body] ?? BODIES[0];
  const hat = HATS[avatar.hat] ?? HATS[0];
  const shirt = SHIRTS[avatar.shirt] ?? SHIRTS[0];
  const view = VIEW_OF[facing];
  const rows = stack(WIDTH, HEIGHT, [
    dress(LEGS[stride][view], shirt),
    shirt.views[view],
    dress(ARMS[stride][view], shirt),
    HEAD.views[view],
    tuckUnder(body.views[view], hat),
    hat.views[view],
  ]);
  return outlined(facing === 'left' ? mirror(rows) : rows, {
    ...SHOES,
    ...DENIM,
    ...clothPalette(avatar.color),
    ...HEAD.palette,
    ...body.palette,
    ...hat.palette,
  });
}

/** Always 16 by 20, with the soles on the bottom row. */
export function walkerSprite(avatar: Avatar, facing: Facing = 'down', stride: Stride = 0): Sprite {
  const key = [avatar.body, avatar.hat, avatar.shirt, avatar.color, facing, stride].join();
  const frame = frames.get(key) ?? compose(avatar, facing, stride);
  if (frames.size >= MOST_FRAMES) frames.clear();
  frames.set(key, frame);
  return frame;
}
