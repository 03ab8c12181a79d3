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
  .89.
  7889
  7788
  7784
  .44.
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
    ...repeat(BOUGH, [5, 0], [9, 0], [0, 4], [14, 4], [1, 8], [13, 8], [7, 6]),
    ...repeat(MANGO, [14, 2], [6, 4], [20, 6], [11, 8], [4, 11], [17, 11]),
  ]),
  PALETTE,
);

export const PITANGA_TREE = outlined(
  stack(18, 18, [
    { rows: THIN_TRUNK, left: 6, top: 12 },
    ...repeat(BOUGH, [2, 0], [4, 0], [0, 3], [6, 3], [3, 4]),
    ...repeat(PITANGA, [10, 2], [5, 4], [14, 6], [3, 8], [9, 8]),
  ]),
  PALETTE,
);
