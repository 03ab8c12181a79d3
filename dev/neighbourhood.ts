import { offsetPoint, type Point, SAO_PAULO } from '@frutear/core/geo';
import type { FeatureKind, Position, StreetFeature } from '@frutear/server/db/schema/geography';
import seedrandom from 'seedrandom';

/** Columns east and rows north of the centre, in blocks. */
type Corner = [number, number];

const REACH = 24;
const BLOCK_M = 105;
const AVENUE_EVERY = 9;
const PARK = { west: 2, east: 5, south: -6, north: -2 };
const NAMESAKES =
  'Sabiás Ipês Bem-te-vis Jacarandás Tucanos Manacás Sanhaços Cedros Colibris Jequitibás Periquitos Hibiscos'.split(
    ' ',
  );
const EPITHETS = [
  '',
  ' Azuis',
  ' do Vale',
  ' Dourados',
  ' da Serra',
  ' Brancos',
  ' do Sol',
  ' Velhos',
  ' da Ponte',
];

const steps = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
const inPark = ([x, y]: Corner) =>
  x > PARK.west && x < PARK.east && y > PARK.south && y < PARK.north;
const block = (west: number, south: number, east: number, north: number): Corner[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

function oval([x, y]: Corner, width: number, height: number): Corner[] {
  return steps(0, 16).map((step) => {
    const angle = ((step % 16) / 8) * Math.PI;
    const wobble = 1 + 0.12 * Math.sin(angle * 3);
    return [x + Math.cos(angle) * width * wobble, y + Math.sin(angle) * height * wobble];
  });
}

/** A made-up neighbourhood, 5 km across: a grid bent as if by hills, with avenues, squares and a park. */
export function madeUpNeighbourhood(centre: Point = SAO_PAULO): StreetFeature[] {
  const random = seedrandom('neighbourhood');

  function place([x, y]: Corner): Position {
    const east = x + 0.3 * y + 0.9 * Math.sin(y / 3.1) + 0.35 * Math.sin(x / 1.7 + y / 2.3);
    const north = y - 0.3 * x + 1.1 * Math.sin(x / 3.7) + 0.3 * Math.sin(y / 1.3 - x / 2.9);
    const { lat, lng } = offsetPoint(centre, east * BLOCK_M, north * BLOCK_M);
    return [Number(lng.toFixed(7)), Number(lat.toFixed(7))];
  }

  const features: StreetFeature[] = [];
  function add(kind: FeatureKind, corners: Corner[], name?: string) {
    const line = corners.flatMap(([x, y], index) => {
      const [fromX, fromY] = corners[index - 1] ?? [x, y];
      const bends = Math.max(1, Math.ceil(Math.hypot(x - fromX, y - fromY) * 3));
      return steps(1, bends).map((bend) =>
        place([x - (x - fromX) * (1 - bend / bends), y - (y - fromY) * (1 - bend / bends)]),
      );
    });
    if (line.length > 1) features.push({ kind, name, lines: [line] });
  }

  let streetCount = 0;
  for (const runsEast of [true, false]) {
    for (const line of steps(-REACH, REACH)) {
      const corner = (along: number): Corner => (runsEast ? [along, line] : [line, along]);
      const kind = (line + (runsEast ? -3 : 2)) % AVENUE_EVERY === 0 ? 'avenue' : 'street';
      const namesake = `${NAMESAKES[streetCount % NAMESAKES.length]}${EPITHETS[Math.floor(streetCount++ / NAMESAKES.length)]}`;
      const name = `${kind === 'avenue' ? 'Avenida' : 'Rua'} dos ${namesake}`;
      let run: Corner[] = [];
      for (const along of steps(-REACH, REACH)) {
        run.push(corner(along));
        const breaksOff = kind === 'street' && line % 2 !== 0 && random() < 0.28;
        if (along < REACH && !breaksOff && !inPark(corner(along + 0.5))) continue;
        add(kind, run, name);
        run = [];
      }
    }
  }

  add(
    'avenue',
    steps(-REACH, REACH - 7).map((step) => [step, step + 7]),
    'Avenida do Pomar',
  );
  add(
    'river',
    steps(-REACH, REACH).map((step) => [step, 9.5 + 1.2 * Math.sin(step / 2.5)]),
  );
  add('park', block(-1, 0, 0, 1));
  for (let count = 0; count < 45; count++) {
    const [x, y] = [Math.floor((random() * 2 - 1) * REACH), Math.floor((random() * 2 - 1) * REACH)];
    add('park', block(x, y, x + 1, y + 1));
    add('path', [
      [x, y],
      [x + 1, y + 1],
    ]);
  }

  const lakeside = oval([3.5, -4], 1, 1.4);
  add('park', block(PARK.west, PARK.south, PARK.east, PARK.north));
  add('water', oval([3.5, -4], 0.6, 0.9));
  add('path', lakeside);
  add('path', [[PARK.east, -4], lakeside[0]!]);
  add('path', [[PARK.west, -4], lakeside[8]!]);
  return features;
}
