import type { Walk } from '@frutear/core/walks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createWalk, updateWalk } from '../../lib/api/walks';
import { refreshQueries } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { describeError } from '../../lib/errors';
import type { WalkSchedule } from '../../lib/format/dates';
import { buildWalkChange, buildWalkInput, type WalkDraft } from '../../lib/walkDraft';
import { updateWalkDraft, useDraftRefusalStore } from '../../stores/drafts';

async function submitDraft(
  draftId: string,
  draft: WalkDraft,
  schedule: WalkSchedule,
): Promise<Walk> {
  if (draft.original) return updateWalk(draft.original.walkId, buildWalkChange(draft, schedule));

  const input = buildWalkInput(draft, schedule);
  updateWalkDraft(draftId, { wasSubmitted: true });
  const walk = await createWalk(input, draft.clientId);
  // A repeated `clientId` returns the first submission's walk, without the edits made since.
  return draft.wasSubmitted ? updateWalk(walk.id, input) : walk;
}

export function useDraftSubmission(draftId: string, draft: WalkDraft) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (schedule: WalkSchedule) => submitDraft(draftId, draft, schedule),
    meta: { hasOwnErrorDisplay: true },
    onSuccess(walk) {
      queryClient.setQueryData(queryKeys.getWalkKey(walk.id), walk);
      void refreshQueries(queryClient, queryKeys.walkLists);
    },
  });
}

/** Returns the function that gives the server's error text for a field of the draft's last submission. */
export function useServerFieldError(draftId: string) {
  const refusal = useDraftRefusalStore((refusals) => refusals[draftId]);
  return function getServerError(field: string) {
    return refusal?.details.field === field ? describeError(refusal) : undefined;
  };
}
