import { distanceM, pathLengthM } from '@frutear/core/geo';
import { pointAlong } from '@frutear/core/path';
import { useState } from 'react';
import { useAnimationFrameIndex } from '../../hooks/map/useAnimationFrameIndex';
import { WalkerMarker, type WalkerMarkerProps } from './WalkerMarker';

const FRAME_COUNT = 50;
const FRAME_DURATION_MS = 60;
const FRAMES_PER_STRIDE = 3;

/** A walker that animates from its displayed position to each new `point`. */
export function InterpolatedWalker({ point, ...markerProps }: Omit<WalkerMarkerProps, 'motion'>) {
  const [segment, setSegment] = useState({ from: point, to: point });
  const path = [segment.from, segment.to];
  const lengthM = pathLengthM(path);
  const frameCount = lengthM > 0 ? FRAME_COUNT : 0;
  const frameIndex = useAnimationFrameIndex(segment, frameCount, FRAME_DURATION_MS);
  const heading = pointAlong(path, (lengthM * frameIndex) / FRAME_COUNT);

  if (distanceM(point, segment.to) > 0) setSegment({ from: heading, to: point });

  const motion = {
    bearing: heading.bearing,
    strideIndex: Math.floor(frameIndex / FRAMES_PER_STRIDE),
  };
  return (
    <WalkerMarker
      {...markerProps}
      point={heading}
      motion={frameIndex < frameCount ? motion : undefined}
    />
  );
}
