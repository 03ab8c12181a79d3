import { DEFAULT_AVATAR } from '@frutear/core/avatar';
import { stack } from './drawing';
import type { Sprite } from './sprite';
import { MANGO_TREE, PITANGA_TREE } from './trees';
import { walkerSprite } from './walker';

const walker = walkerSprite(DEFAULT_AVATAR);

export const LOGO_SPRITE: Sprite = {
  rows: stack(64, 26, [
    { rows: MANGO_TREE.rows },
    { rows: walker.rows, left: 28, top: 6 },
    { rows: PITANGA_TREE.rows, left: 44, top: 6 },
  ]),
  palette: { ...MANGO_TREE.palette, ...walker.palette },
};
