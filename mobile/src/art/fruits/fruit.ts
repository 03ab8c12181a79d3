import { outlined, toRows, type Palette } from '../drawing';
import type { Sprite } from '../sprite';

// l, g and G are leaf from light to dark, t and T are twig, and w is a glint.
const SHARED: Palette = {
  l: '#8FD35F',
  g: '#4CA648',
  G: '#2C7536',
  t: '#A8703C',
  T: '#7A4A26',
  w: '#FFFBEF',
};

/** Takes a 14 by 14 drawing. By habit a, b, c and d are the fruit's skin from light to dark. */
export function fruit(palette: Palette, drawing: string): Sprite {
  return outlined(toRows(drawing), { ...SHARED, ...palette });
}
