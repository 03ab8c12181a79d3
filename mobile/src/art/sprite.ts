export interface Sprite {
  /** One character a pixel: a key of the palette, or '.' for clear. */
  rows: readonly string[];
  palette: Readonly<Record<string, string>>;
}

export interface SpritePath {
  fill: string;
  d: string;
}

const RUN_OF_ONE_COLOUR = /([^.])\1*/g;
const tracedSprites = new WeakMap<Sprite, SpritePath[]>();

export function spriteSize({ rows }: Sprite): { width: number; height: number } {
  return { width: rows[0]?.length ?? 0, height: rows.length };
}

function trace({ rows, palette }: Sprite): SpritePath[] {
  const pathByFill = new Map<string, string>();
  rows.forEach((row, y) => {
    for (const { 0: run, index: x } of row.matchAll(RUN_OF_ONE_COLOUR)) {
      const fill = palette[run.charAt(0)];
      if (!fill) continue;
      const box = `M${x} ${y}h${run.length}v1h-${run.length}z`;
      pathByFill.set(fill, (pathByFill.get(fill) ?? '') + box);
    }
  });
  return Array.from(pathByFill, ([fill, d]) => ({ fill, d }));
}

/** One SVG path a colour, one unit a pixel. */
export function spritePaths(sprite: Sprite): SpritePath[] {
  const paths = tracedSprites.get(sprite) ?? trace(sprite);
  tracedSprites.set(sprite, paths);
  return paths;
}

export function spriteSvg(sprite: Sprite): string {
  const { width, height } = spriteSize(sprite);
  const paths = spritePaths(sprite).map(({ fill, d }) => `<path fill="${fill}" d="${d}"/>`);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" ` +
    `width="${width}" height="${height}" shape-rendering="crispEdges">${paths.join('')}</svg>`
  );
}
