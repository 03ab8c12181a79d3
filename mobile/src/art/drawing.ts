import type { Sprite } from './sprite';

export type Rows = Sprite['rows'];
export type Palette = Sprite['palette'];

export interface Layer {
  rows: Rows;
  left?: number;
  top?: number;
}

const CLEAR = '.';
const OUTLINE = '#';
const OUTLINE_COLOUR = '#2B1B17';

/** Reads a drawing written as an indented block of text. */
export function toRows(drawing: string): Rows {
  return drawing.trim().split(/\s+/);
}

export function mirror(rows: Rows): Rows {
  return rows.map((row) => [...row].reverse().join(''));
}

function pixelAt(rows: Rows, x: number, y: number): string {
  return rows[y]?.[x] ?? CLEAR;
}

function paint(width: number, height: number, pixel: (x: number, y: number) => string): Rows {
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => pixel(x, y)).join(''),
  );
}

/** Later layers cover earlier ones. */
export function stack(width: number, height: number, layers: readonly Layer[]): Rows {
  return paint(width, height, (x, y) =>
    layers.reduce((below, { rows, left = 0, top = 0 }) => {
      const pixel = pixelAt(rows, x - left, y - top);
      return pixel === CLEAR ? below : pixel;
    }, CLEAR),
  );
}

/** Grows a drawing by a pixel on each side for its dark outline. A '#' in it is an inner line. */
export function outlined(rows: Rows, palette: Palette): Sprite {
  const inner = (x: number, y: number) => pixelAt(rows, x - 1, y - 1);
  return {
    rows: paint((rows[0]?.length ?? 0) + 2, rows.length + 2, (x, y) => {
      if (inner(x, y) !== CLEAR) return inner(x, y);
      const neighbours = [inner(x - 1, y), inner(x + 1, y), inner(x, y - 1), inner(x, y + 1)];
      return neighbours.some((pixel) => pixel !== CLEAR && pixel !== OUTLINE) ? OUTLINE : CLEAR;
    }),
    palette: { [OUTLINE]: OUTLINE_COLOUR, ...palette },
  };
}
