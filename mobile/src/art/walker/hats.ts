import { views, type Choices, type Part } from './part';

// x the hat, X its shade, y its shine, z its trim.

export interface Hat extends Part {
  /** Hair above this row is tucked into the hat. */
  hairline: number;
}

const STRAW_HAT: Hat = {
  hairline: 4,
  palette: { x: '#F2C14E', X: '#D39A32', y: '#FCE28C', z: '#2E7D32' },
  views: views(
    0,
    `
      .....yyxx.....  .....yyxx.....  .....yyxx.....
      ....yyxxxX....  ....yyxxxX....  ....yyxxxX....
      ....zzzzzz....  ....zzzzzz....  ....zzzzzz....
      .xyyxxxxxxxXX.  .xyyxxxxxxxXX.  .xyyxxzzxxxXX.
    `,
  ),
};

const CAP: Hat = {
  hairline: 3,
  palette: { x: '#2F7BD0', X: '#1D529A', y: '#6BAAEE', z: '#FFF6E3' },
  views: views(
    0,
    `
      .....xxxx.....  .....xxxx.....  .....xxxx.....
      ....yxzzxx....  ....yyxxxz....  ....yyxxxx....
      ...xxxzzxxx...  ...xxxxxxzx...  ...xxxxxxxx...
      ..XXXXXXXXXX..  ...xxxxXXXXXX.  ...XXXzzXXX...
    `,
  ),
};

const BEANIE: Hat = {
  hairline: 4,
  palette: { x: '#D43A3A', X: '#9E2430', y: '#F27366', z: '#FFD9A0' },
  views: views(
    0,
    `
      ......zz......  ....zz........  ......zz......
      ....xxzzxx....  ....zzxxxx....  ....xxzzxx....
      ...xxxxxxxX...  ...xxxxxxxX...  ...xxxxxxxX...
      ..yXyXyXyXyX..  ..xxxXyXyXy...  ..xxxxxxxxxX..
      ..y........X..  ..yXy.........  ..yXyXyXyXyX..
    `,
  ),
};

const BUCKET_HAT: Hat = {
  hairline: 4,
  palette: { x: '#B69CE2', X: '#8568B8', y: '#D8C8F5', z: '#FFF6E3' },
  views: views(
    0,
    `
      ....yyyyyx....  ....yyyyyx....  ....yyyyyx....
      ...yxxxxxxx...  ...yxxxxxxx...  ...yxxxxxxx...
      ...XXXzzXXX...  ...XXXXXXXz...  ...XXXXXXXX...
      ..yyyxxxxxxx..  ..yyyxxxxxxx..  ..yyyxxxxxxx..
      .yxX......Xxx.  .yxxxX.....xx.  .yxxxxxxxxxxX.
    `,
  ),
};

const FLOWER_CROWN: Hat = {
  hairline: 0,
  palette: { x: '#FF8FB8', X: '#57B14B', y: '#FFFFFF', z: '#FFD23F' },
  views: views(
    0,
    `
      ......yy......  ..............  ..............
      ...x.yzzy.x...  ...x...y..x...  ...x......x...
      ..xzxXyyXxzx..  ..xzxXyzyxzx..  ..xzxXXXXxzx..
      ...x......x...  ...x...y..x...  ...x..yy..x...
    `,
  ),
};

const NO_HAT: Hat = { hairline: 0, palette: {}, views: views(0, '') };

export const HATS: Choices<Hat> = [STRAW_HAT, CAP, BEANIE, BUCKET_HAT, FLOWER_CROWN, NO_HAT];
