import { AVATAR_CHOICES, DEFAULT_AVATAR, type AvatarPart } from '@frutear/core/avatar';
import { FRUIT_ICON_IDS, fruitSprite } from '../src/art/fruits';
import { LOGO_SPRITE } from '../src/art/logo';
import { spritePaths, spriteSize, spriteSvg, type Sprite } from '../src/art/sprite';
import { walkerSprite, type Facing, type Stride } from '../src/art/walker';

const FACINGS: Facing[] = ['down', 'up', 'left', 'right'];
const STRIDES: Stride[] = [0, 1, 2];
const PARTS: AvatarPart[] = ['body', 'hat', 'shirt'];
const POSES = FACINGS.flatMap((facing) => STRIDES.map((stride) => [facing, stride] as const));

const choicesOf = (part: AvatarPart) => [...Array(AVATAR_CHOICES[part]).keys()];
const countPictures = (sprites: Sprite[]) => new Set(sprites.map(spriteSvg)).size;
const fillsOf = (sprite: Sprite) => spritePaths(sprite).map(({ fill }) => fill);

function expectWellFormed({ rows, palette }: Sprite, width: number, height: number) {
  expect(rows.map((row) => row.length)).toEqual(Array(height).fill(width));
  expect([...new Set(rows.join(''))].filter((key) => key !== '.' && !palette[key])).toEqual([]);
}

describe('a sprite', () => {
  const sprite: Sprite = { rows: ['aa.', 'b.a'], palette: { a: '#111', b: '#222' } };

  it('is traced once, into a path for each colour with its runs merged', () => {
    expect(spritePaths(sprite)).toEqual([
      { fill: '#111', d: 'M0 0h2v1h-2zM2 1h1v1h-1z' },
      { fill: '#222', d: 'M0 1h1v1h-1z' },
    ]);
    expect(spritePaths(sprite)).toBe(spritePaths(sprite));
  });

  it('is measured in its own pixels', () => {
    expect(spriteSize(sprite)).toEqual({ width: 3, height: 2 });
    expect(spriteSvg(sprite)).toContain('viewBox="0 0 3 2" width="3" height="2"');
  });
});

describe('the fruits', () => {
  it.each([...FRUIT_ICON_IDS, 'unknown'])('draw %s at 16 by 16 from its palette', (iconId) => {
    expectWellFormed(fruitSprite(iconId), 16, 16);
  });

  it('are 26 different pictures, with a tree for any other id', () => {
    expect(countPictures(FRUIT_ICON_IDS.map(fruitSprite))).toBe(26);
    expect(countPictures([...FRUIT_ICON_IDS, 'durian', 'constructor'].map(fruitSprite))).toBe(27);
  });
});

describe('the walker', () => {
  it.each(PARTS)('is whole, on the ground and different with each %s, in every pose', (part) => {
    for (const pose of POSES) {
      const sprites = choicesOf(part).map((choice) =>
        walkerSprite({ ...DEFAULT_AVATAR, [part]: choice }, ...pose),
      );
      expect(countPictures(sprites)).toBe(AVATAR_CHOICES[part]);
      for (const sprite of sprites) {
        expectWellFormed(sprite, 16, 20);
        expect(sprite.rows.at(-1)).toMatch(/[^.]/);
      }
    }
  });

  it.each(choicesOf('shirt'))('shows every facing and stride in shirt %i', (shirt) => {
    const sprites = POSES.map((pose) => walkerSprite({ ...DEFAULT_AVATAR, shirt }, ...pose));
    expect(countPictures(sprites)).toBe(POSES.length);
  });

  it.each([
    ['#08f', '#0066bf'],
    ['#0088FF', '#0066bf'],
    ['#000', '#3f3f3f'],
  ])('wears %s, shaded with %s', (color, shade) => {
    const fills = fillsOf(walkerSprite({ ...DEFAULT_AVATAR, color }));
    expect(fills).toEqual(expect.arrayContaining([color, shade]));
  });

  it('falls back to the default for unknown parts and a colour that is not hex', () => {
    const stranger = { body: 9, hat: -1, shirt: 6, color: 'red"/>' };
    expect(walkerSprite(stranger)).toEqual(walkerSprite(DEFAULT_AVATAR));
  });
});

describe('the logo', () => {
  it('holds the default walker in its own colours', () => {
    expectWellFormed(LOGO_SPRITE, 64, 26);
    const walkerFills = fillsOf(walkerSprite(DEFAULT_AVATAR));
    expect(fillsOf(LOGO_SPRITE)).toEqual(expect.arrayContaining(walkerFills));
  });
});
