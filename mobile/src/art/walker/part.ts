import { toRows, type Layer, type Palette } from '../drawing';

/** The side view looks to the right. */
export type View = 'front' | 'side' | 'back';
export type Views = Record<View, Layer>;

export interface Part {
  views: Views;
  palette: Palette;
}

/** Never empty, so the first choice can stand in for one that this version does not know. */
export type Choices<T> = readonly [T, ...T[]];

/** Reads the front, side and back drawn next to each other, which start at the walker's row `top`. */
export function views(top: number, drawing: string): Views {
  const cells = toRows(drawing);
  const column = (place: number) => ({ top, rows: cells.filter((_, at) => at % 3 === place) });
  return { front: column(0), side: column(1), back: column(2) };
}
