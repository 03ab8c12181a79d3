import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { FRUIT_ICON_IDS, fruitSprite } from '../src/art/fruits';
import { LOGO_SPRITE } from '../src/art/logo';
import { spriteSize, spriteSvg, type Sprite } from '../src/art/sprite';
import { MANGO_TREE } from '../src/art/trees';
import { mapColours } from '../src/styles/tokens/colours';

const ASSETS = join(import.meta.dirname, '..', 'assets');
const MARKER_POINTS = { disc: 38, ring: 2, fruit: 24 };
const DENSITIES = [1, 2, 3];

interface Picture {
  file: string;
  /** Every picture is a square, with its sprite in the middle. */
  side: number;
  sprite: Sprite;
  zoom: number;
  /** SVG shapes behind the sprite. */
  backdrop?: string;
  opaque?: boolean;
}

function fromSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

async function draw({ file, side, sprite, zoom, backdrop = '', opaque }: Picture) {
  // Rasterised first, since sharp would otherwise scale the vectors and ignore the kernel.
  const pixels = await fromSvg(spriteSvg(sprite)).toBuffer();
  const enlarged = await sharp(pixels)
    .resize({ width: spriteSize(sprite).width * zoom, kernel: 'nearest' })
    .toBuffer();
  const canvas = fromSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${backdrop}</svg>`,
  );
  const picture = sharp(await canvas.composite([{ input: enlarged }]).toBuffer());
  if (opaque) picture.removeAlpha();
  await picture.png({ palette: true, dither: 0, compressionLevel: 9 }).toFile(join(ASSETS, file));
}

function marker(iconId: string, density: number): Picture {
  const { disc, ring, fruit } = MARKER_POINTS;
  const sprite = fruitSprite(iconId);
  return {
    file: `markers/${iconId}${density === 1 ? '' : `@${density}x`}.png`,
    side: disc * density,
    sprite,
    zoom: (fruit * density) / spriteSize(sprite).width,
    backdrop: `<circle transform="scale(${density})" cx="${disc / 2}" cy="${disc / 2}"
      r="${(disc - ring) / 2}" fill="${mapColours.marker}"
      stroke="${mapColours.markerLine}" stroke-width="${ring}"/>`,
  };
}

const SKY_AND_GRASS = `<rect width="1024" height="1024" fill="#FFE9A8"/>
  <rect y="842" width="1024" height="182" fill="#6DBE4F"/>
  <rect y="872" width="1024" height="152" fill="#43A047"/>`;

const pictures: Picture[] = [
  {
    file: 'icon.png',
    side: 1024,
    sprite: MANGO_TREE,
    zoom: 30,
    backdrop: SKY_AND_GRASS,
    opaque: true,
  },
  // Android may mask all but a circle of 66/108 of the side.
  { file: 'adaptive-icon.png', side: 1024, sprite: MANGO_TREE, zoom: 19 },
  // Android crops the splash to a circle too, so the logo keeps clear of the corners.
  { file: 'splash.png', side: 1024, sprite: LOGO_SPRITE, zoom: 14 },
  { file: 'favicon.png', side: 48, sprite: fruitSprite('mango'), zoom: 3 },
  ...[...FRUIT_ICON_IDS, 'generic'].flatMap((iconId) =>
    DENSITIES.map((density) => marker(iconId, density)),
  ),
];

await mkdir(join(ASSETS, 'markers'), { recursive: true });
await Promise.all(pictures.map(draw));
