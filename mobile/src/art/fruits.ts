import { fruit } from './fruits/fruit';
import { MYRTLES } from './fruits/myrtles';
import { ORCHARD_FRUITS } from './fruits/orchard';
import { TROPICAL_FRUITS } from './fruits/tropical';
import type { Sprite } from './sprite';

const FRUITS = new Map(Object.entries({ ...MYRTLES, ...ORCHARD_FRUITS, ...TROPICAL_FRUITS }));

const GENERIC_TREE = fruit(
  {},
  `
    .....lllg.....
    ...lllllggg...
    ..llllglgggG..
    ..lllgggggGG..
    .lgggggllgggG.
    .glllggggggGG.
    .gglggggGgGGG.
    .GggggGgGGGGG.
    ..GGGGGGGGGG..
    ....GTTTTG....
    ......tT......
    ......tT......
    ......tT......
    .....ttTT.....
  `,
);

export const FRUIT_ICON_IDS: readonly string[] = [...FRUITS.keys()].sort();

/** Always 16 by 16. A species with no drawing of its own gets a small tree. */
export function fruitSprite(iconId: string): Sprite {
  return FRUITS.get(iconId) ?? GENERIC_TREE;
}
