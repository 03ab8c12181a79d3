import type { Point } from '@frutear/core/geo';
import { wallClock, wallClockMonth } from '@frutear/core/place';
import { HOUR_MS } from '@frutear/core/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchPlace } from '../../lib/api/geography';
import { queryKeys } from '../../lib/cache/queryKeys';
import { getDeviceOffsetMin } from '../../lib/format/dates';
import { roundPoint } from '../../lib/map/viewport';
import { getServerTimeMs } from '../../lib/serverTime';
import { useClockValue } from '../useClockValue';

/** The current month (1-12) at `point`. Uses the device's time zone until the point's is loaded. */
export function useLocalMonth(point: Point): number {
  const roundedPoint = roundPoint(point, 1);
  const { data: place } = useQuery({
    queryKey: queryKeys.getPlaceKey(roundedPoint),
    queryFn: () => fetchPlace(roundedPoint),
    staleTime: HOUR_MS,
    placeholderData: keepPreviousData,
  });
  return useClockValue(() => {
    const nowMs = getServerTimeMs();
    return wallClockMonth(wallClock(nowMs, place?.utcOffsetMin ?? getDeviceOffsetMin(nowMs)));
  });
}
