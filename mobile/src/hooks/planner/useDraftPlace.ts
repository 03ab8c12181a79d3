import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchPlace } from '../../lib/api/geography';
import { queryKeys } from '../../lib/cache/queryKeys';
import { getDraftLocalTime, type WalkDraft } from '../../lib/walkDraft';

/** Resolves the draft's wall-clock start to an instant in the meeting point's time zone. */
export function useDraftPlace(draft: WalkDraft) {
  const localTime = getDraftLocalTime(draft);
  return useQuery({
    queryKey: queryKeys.getPlaceKey(draft.meet, localTime ?? 'incomplete'),
    queryFn: localTime ? () => fetchPlace(draft.meet, localTime) : skipToken,
    staleTime: Infinity,
  });
}
