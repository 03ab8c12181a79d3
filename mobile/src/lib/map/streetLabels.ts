import type { StreetName } from '@frutear/core/place';
import { getDegreesPerPoint } from './viewport';

export interface StreetLabel extends StreetName {
  textWidth: number;
  /** The bounding box of the rotated text, in layout points. `x` and `y` are its center. */
  frame: { x: number; y: number; width: number; height: number };
}

const CHARACTER_WIDTH = 6.5;
const TEXT_PADDING = 14;
const TEXT_HEIGHT = 18;
const MAX_LABEL_COUNT = 40;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

function measureLabel(street: StreetName, zoom: number): StreetLabel {
  const textWidth = Math.ceil(street.name.length * CHARACTER_WIDTH + TEXT_PADDING);
  const cos = Math.abs(Math.cos(convertToRadians(street.angle)));
  const sin = Math.abs(Math.sin(convertToRadians(street.angle)));
  const mercatorY = Math.asinh(Math.tan(convertToRadians(street.lat)));
  const frame = {
    x: street.lng / getDegreesPerPoint(zoom),
    y: mercatorY / convertToRadians(getDegreesPerPoint(zoom)),
    width: Math.ceil(textWidth * cos + TEXT_HEIGHT * sin),
    height: Math.ceil(textWidth * sin + TEXT_HEIGHT * cos),
  };
  return { ...street, textWidth, frame };
}

function hasOverlap({ frame: a }: StreetLabel, { frame: b }: StreetLabel): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/** Selects non-overlapping labels. Earlier entries of `streets` have priority. */
export function layOutStreetLabels(streets: StreetName[], zoom: number): StreetLabel[] {
  const labels: StreetLabel[] = [];
  for (const street of streets) {
    const label = measureLabel(street, zoom);
    if (!labels.some((other) => hasOverlap(label, other))) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
