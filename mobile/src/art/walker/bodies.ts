import { views, type Choices, type Part } from './part';

// s skin, S its shade, c cheek, e eye, h hair, H its shine, r ribbon.

export const HEAD: Part = {
  palette: { e: '#1A0F0C' },
  views: views(
    3,
    `
      ...ssssssss...  ...ssssssss...  ...ssssssss...
      ...ssssssss...  ...ssssssss...  ...ssssssss...
      ..SssessessS..  ...ssSssses...  ..SssssssssS..
      ..SssessessS..  ...ssSssses...  ..SssssssssS..
      ...scsssscs...  ...ssssscss...  ...ssssssss...
      ....SssssS....  .....Sssss....  ....SSSSSS....
    `,
  ),
};

const SHORT_HAIR: Part = {
  palette: { s: '#B57842', S: '#955C30', c: '#D2745A', h: '#573622', H: '#704A31' },
  views: views(
    1,
    `
      ....hhhhhh....  ....hhhhhh....  ....hhhhhh....
      ...hHHHhhhh...  ...hhHHHhhh...  ...hHHHhhhh...
      ...hhhhh.hh...  ...hhhhhhhhh..  ...hhhhhhhh...
      ...h......h...  ...hhhh.......  ...hhhhhhhh...
      ..............  ...hh.........  ...hhhhhhhh...
      ..............  ...hh.........  ...hhhhhhhh...
      ..............  ...h..........  ....hhhhhh....
    `,
  ),
};

const PONYTAIL: Part = {
  palette: {
    s: '#FCDCC0',
    S: '#E5B695',
    c: '#F7AC9A',
    h: '#C4561F',
    H: '#E8843C',
    r: '#2FA59A',
  },
  views: views(
    1,
    `
      ....hhhhhh....  ....hhhhhh....  ....hhhhhh....
      ...hHHHhhhh...  ...hhHHHhhh...  ...hHHHhhhh...
      ...hhhhhhhh...  ...hhhhhhhh...  ...hhhhhhhh...
      ...hh.....hr..  .hrhhhh...h...  ...hhhrrhhh...
      ...h......hhh.  hHhhh.........  ...hhhHHhhh...
      ............h.  hH.hh.........  ...hhhHHhhh...
      ...........hh.  hh.h..........  ....hhHHhh....
      ...........h..  .h............  ......Hh......
      ..............  ..............  ......hh......
    `,
  ),
};

const SWEPT_FRINGE: Part = {
  palette: { s: '#F0BF92', S: '#D49C6E', c: '#EE9C7E', h: '#C99632', H: '#F0CB62' },
  views: views(
    0,
    `
      .......hh.h...  .......hh.h...  ...h.hh.......
      ....hhhHHhh...  ....hhhHHhh...  ...hhHHhhh....
      ...hHHHHhhhh..  ...hHHHHhhhh..  ..hhhhHHHHh...
      ..hhhhhhhhhh..  ..hhhhhhhhhh..  ..hhhhhhhhhh..
      ..hhhh....hh..  ..hhhhh.......  ..hhhhhhhhhh..
      ...h......h...  ...hh.h.......  ...hhHhhHhh...
      ..............  ...hh.........  ...hhhhhhhh...
      ..............  ...h..........  ....h.hh.h....
    `,
  ),
};

const LONG_HAIR: Part = {
  palette: { s: '#D69C66', S: '#B67C4A', c: '#DE8560', h: '#3A3547', H: '#605A78' },
  views: views(
    1,
    `
      ....hhhhhh....  ....hhhhhh....  ....hhhhhh....
      ...hHHhhHhh...  ...hhHHHhhh...  ...hHHHHhhh...
      ..hhhhh.hhhh..  ..hhhhhhhhh...  ..hhhhhhhhhh..
      ..hhh....hhh..  ..hhhhhh......  ..hhhhhhhhhh..
      ..hh......hh..  ..hHhhh.......  ..hhHhhhhHhh..
      ..Hh......hH..  ..hHhh........  ..hhHhhhhHhh..
      ..Hh......hH..  ..hHhh........  ..hhHhhHhhhh..
      ..hh......hh..  ..hhhh........  ...hhhhHhhh...
      ..hh......hh..  ..hhh.........  ....hhhhhh....
      ..............  ..hh..........  .....hhhh.....
    `,
  ),
};

const AFRO: Part = {
  palette: { s: '#935A32', S: '#764425', c: '#A85A3A', h: '#48332F', H: '#654A42' },
  views: views(
    0,
    `
      ....hhhhhh....  ...hhhhhh.....  ....hhhhhh....
      ..hhHhHhhhhh..  ..hhHhHhhhh...  ..hhHhHhhhhh..
      .hhHhhhhhHhhh.  .hhHhhhhHhhh..  .hhHhhhhhHhhh.
      .hHhhhhhhhhHh.  .hHhhhHhhhhh..  .hHhhhHhhhhHh.
      .hhh......hhh.  .hhhHhh.......  .hhhHhhhHhhhh.
      .hH........Hh.  .hHhhh........  .hHhhhhhhhHhh.
      ..h........h..  ..hhh.........  ..hhhHhhHhhh..
      ..............  ...hh.........  ...hhhhhhhh...
    `,
  ),
};

const BRAIDS: Part = {
  palette: {
    s: '#74452B',
    S: '#5C3420',
    c: '#8A4A34',
    h: '#4A2238',
    H: '#7D3A5A',
    r: '#FFC93C',
  },
  views: views(
    1,
    `
      ....hHhhHh....  ....hHHHHh....  ....hHhhHh....
      ...hHhHHhHh...  ...hHhhhhhh...  ...hhHhhHhh...
      ..hHhh..hhHh..  ..hHhhHHHHh...  ..hHhHhhHhHh..
      ..Hh......hH..  ..HhhHh.......  ..hHhHhhHhHh..
      ..h........h..  ..hHhh........  ..hHhHhhHhHh..
      .hH........Hh.  ..HhH.........  ..hHhHhhHhHh..
      .Hh........hH.  ..hHh.........  ..hHhHhhHhHh..
      .hH........Hh.  ..HhH.........  ...HhHhhHhH...
      .r..........r.  ..r.r.........  ...r.H..H.r...
      ..............  ..............  .....r..r.....
    `,
  ),
};

export const BODIES: Choices<Part> = [SHORT_HAIR, PONYTAIL, SWEPT_FRINGE, LONG_HAIR, AFRO, BRAIDS];
