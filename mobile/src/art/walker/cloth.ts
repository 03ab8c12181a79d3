import { DEFAULT_AVATAR } from '@frutear/core/avatar';
import type { Palette } from '../drawing';

type Channels = [red: number, green: number, blue: number];

const HEX_COLOUR = /^#([0-9a-f]{3}){1,2}$/i;
const TOO_DARK_TO_SHADE = 50;
const TOO_PALE_FOR_CREAM = 205;
const CREAM = '#FFF6E3';
const NAVY = '#44587A';

function toChannels(hex: string): Channels {
  const digits = hex.slice(1);
  const value = parseInt(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits, 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function toHex(channels: number[]): string {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** The shirt's colour, with a shade and a trim that stay visible on anything from black to white. */
export function clothPalette(colour: string): Palette {
  // Other people choose this value and it ends up in SVG markup, so only a hex colour passes.
  const cloth = HEX_COLOUR.test(colour) ? colour : DEFAULT_AVATAR.color;
  const channels = toChannels(cloth);
  const [red, green, blue] = channels;
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return {
    t: cloth,
    T: toHex(
      channels.map((value) => (luma < TOO_DARK_TO_SHADE ? value * 0.75 + 63 : value * 0.75)),
    ),
    w: luma > TOO_PALE_FOR_CREAM ? NAVY : CREAM,
  };
}
