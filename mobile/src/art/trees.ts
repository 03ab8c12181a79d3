import { outlined, stack, toRows, type Layer, type Rows } from './drawing';

// No key is also one of the walker's, so the logo can hold both in one palette.
const PALETTE = {
  1: '#A5DC6E',
  2: '#6DBE4F',
  3: '#43A047',
  4: '#2A7536',
  5: '#A8703C',
  6: '#7A4A26',
  7: '#FFD84A',
  8: '#FB9F27',
  9: '#E8402F',
  0: '#FF9C84',
};

const BOUGH = toRows(`
  ....2222....
  ..22112233..
  .2112222333.
  222222323333
  322232333334
  333333333344
  433333343444
  .4434344444.
  ...444444...
`);

const THICK_TRUNK = toRows(`
  66...66...66
  666..66..666
  .666.66.666.
  ..55666666..
  ...555566...
  ....5556....
  ....5656....
  ....5556....
  ...555566...
  ..55655666..
`);

const THIN_TRUNK = toRows(`
  66..66
  .6666.
  ..56..
  ..56..
  ..56..
  .5566.
`);

const MANGO = toRows(`
  .89
  788
  778
  77.
`);

const PITANGA = toRows(`
  09
  99
`);

function repeat(rows: Rows, ...places: [left: number, top: number][]): Layer[] {
  return places.map(([left, top]) => ({ rows, left, top }));
}

export const MANGO_TREE = outlined(
  stack(26, 24, [
    { rows: THICK_TRUNK, left: 7, top: 14 },
    ...repeat(BOUGH, [7, 0], [2, 3], [12, 3], [0, 8], [14, 8], [7, 7]),
    ...repeat(MANGO, [13, 2], [6, 5], [19, 6], [12, 9], [3, 11], [19, 12]),
  ]),
  PALETTE,
);

export const PITANGA_TREE = outlined(
  stack(18, 18, [
    { rows: THIN_TRUNK, left: 6, top: 12 },
    ...repeat(BOUGH, [3, 0], [0, 4], [6, 4]),
    ...repeat(PITANGA, [10, 2], [5, 4], [14, 6], [2, 8], [9, 8]),
  ]),
  PALETTE,
);
