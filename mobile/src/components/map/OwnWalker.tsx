import { pathLengthM, type Point, WALKING_SPEED_MPS } from '@frutear/core/geo';
import { pointAlong } from '@frutear/core/path';
import { SECOND_MS } from '@frutear/core/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useAnimationFrameIndex } from '../../hooks/map/useAnimationFrameIndex';
import {
  finishTrip,
  saveWalkerPosition,
  updateTripPosition,
  useTripStore,
  useWalkerStore,
} from '../../stores/walker';
import { MARKER_Z_INDEX } from './mapContract';
import { MapPath } from './MapPath';
import { WalkerMarker } from './WalkerMarker';

// At walking speed one frame moves the sprite less than a layout point, even at the maximum zoom.
const FRAME_DURATION_MS = 180;
const METRES_PER_FRAME = (WALKING_SPEED_MPS * FRAME_DURATION_MS) / SECOND_MS;
const FRAMES_PER_SAVE = 100;

function AnimatedWalker({ path }: { path: Point[] | null }) {
  const { t } = useTranslation();
  const { avatar } = useCurrentUser();
  const savedPosition = useWalkerStore((state) => state.position);
  const frameCount = path ? Math.ceil(pathLengthM(path) / METRES_PER_FRAME) : 0;
  const frameIndex = useAnimationFrameIndex(path, frameCount, FRAME_DURATION_MS);
  const heading = path && pointAlong(path, frameIndex * METRES_PER_FRAME);

  useEffect(() => {
    if (!heading) return;
    updateTripPosition(heading);
    if (frameIndex >= frameCount) finishTrip();
  }, [heading, frameIndex, frameCount]);

  const saveIndex = Math.floor(frameIndex / FRAMES_PER_SAVE);
  useEffect(saveWalkerPosition, [saveIndex]);

  return (
    <WalkerMarker
      avatar={avatar}
      label={t('map.ownWalker')}
      point={heading ?? savedPosition}
      motion={heading ? { bearing: heading.bearing, strideIndex: frameIndex } : undefined}
      zIndex={MARKER_Z_INDEX.walker}
    />
  );
}

/** The user's avatar and its path. Animation state is local, so other markers do not re-render. */
export function OwnWalker() {
  const path = useTripStore((state) => state.path);
  return (
    <>
      {path && <MapPath points={path} />}
      <AnimatedWalker path={path} />
    </>
  );
}
