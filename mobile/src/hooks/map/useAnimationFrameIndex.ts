import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Counts from 0 to `frameCount` on Reanimated's clock, and restarts when `animationKey` changes.
 * Map markers cannot take animated props, so each frame is a React render of the caller alone.
 */
export function useAnimationFrameIndex(
  animationKey: object | null,
  frameCount: number,
  frameDurationMs: number,
): number {
  const [animation, setAnimation] = useState({ key: animationKey, id: 0 });
  if (animation.key !== animationKey) setAnimation({ key: animationKey, id: animation.id + 1 });

  const [frame, setFrame] = useState({ animationId: 0, index: 0 });
  const runningId = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    runningId.set(animation.id);
    // The motion conveys a position, so it also runs with "reduce motion" on.
    progress.set(
      withTiming(frameCount, {
        duration: frameCount * frameDurationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(progress);
  }, [animation.id, frameCount, frameDurationMs, progress, runningId]);

  useAnimatedReaction(
    () => Math.floor(progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFrame, { animationId: runningId.get(), index });
    },
  );

  // Frames of the previous animation can still be queued on the UI thread.
  return animation.key === animationKey && frame.animationId === animation.id ? frame.index : 0;
}
