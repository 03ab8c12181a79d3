import type { Failure } from '../lib/errors';
import type { WalkDraft } from '../lib/walkDraft';
import { createSessionStore, createUserStore } from './persistence';

export const NEW_WALK_DRAFT_ID = 'new';

/** Keyed by draft id. */
export const useWalkDraftStore = createUserStore<Partial<Record<string, WalkDraft>>>(
  'walkDrafts',
  {},
);

/** The server's refusal of each draft's last submission, keyed by draft id. */
export const useDraftRefusalStore = createSessionStore<Partial<Record<string, Failure>>>({});

/** Composer text, keyed by walk id. */
export const useMessageDraftStore = createUserStore<Partial<Record<string, string>>>(
  'messageDrafts',
  {},
);

export function setDraftRefusal(draftId: string, refusal: Failure | undefined) {
  useDraftRefusalStore.setState({ [draftId]: refusal });
}

export function setWalkDraft(draftId: string, draft: WalkDraft | undefined) {
  useWalkDraftStore.setState({ [draftId]: draft });
  setDraftRefusal(draftId, undefined);
}

export function updateWalkDraft(draftId: string, change: Partial<WalkDraft>) {
  const draft = useWalkDraftStore.getState()[draftId];
  if (draft) setWalkDraft(draftId, { ...draft, ...change, isModified: true });
}

/** Stores `draft` under `draftId`, unless a modified draft is already stored there. */
export function initWalkDraft(draftId: string, draft: WalkDraft) {
  if (!useWalkDraftStore.getState()[draftId]?.isModified) setWalkDraft(draftId, draft);
}

export function setMessageDraft(walkId: string, text: string) {
  useMessageDraftStore.setState({ [walkId]: text || undefined });
}
