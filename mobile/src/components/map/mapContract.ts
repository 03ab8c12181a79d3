import type { Point } from '@frutear/core/geo';
import type { ReactNode, Ref } from 'react';
import type { TileStyle } from '../../lib/api/geography';
import type { Camera, Viewport } from '../../lib/map/viewport';

export interface MapHandle {
  moveCamera(camera: Camera): void;
}

export interface MapFit {
  points: Point[];
  /** Layout points to keep clear on each side. */
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  /** The camera is fitted again whenever this object's identity changes. */
  fit?: MapFit;
  tileStyle: TileStyle;
  isOnline: boolean;
  /** Disables panning and zooming, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?: (point: Point) => void;
  /** Called after the first layout and after each camera move. */
  onViewportChange?: (viewport: Viewport) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  label: string;
  width: number;
  height: number;
  /** The offset of `point` from the marker's top edge. Defaults to half of `height`. */
  anchorY?: number;
  zIndex: number;
  opacity?: number;
  /** A bundled bitmap that Android draws instead of `children`. */
  androidImage?: number;
  /** Must change whenever `children` look different, because Android draws a snapshot of them. */
  renderKey?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
  children: ReactNode;
}

export interface MapPathProps {
  points: Point[];
}

export const MARKER_Z_INDEX = { label: 1, tree: 2, stop: 3, pin: 4, companion: 5, walker: 6 };
