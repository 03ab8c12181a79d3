import type { Point } from '@frutear/core/geo';
import type { Walk, WalkInput, WalkPage, WalkUnderReview } from '@frutear/core/walks';
import { getJson, sendJson } from './http';

// `walkId` can come from a deep link.
export const getWalkPath = (walkId: string) => `/walks/${encodeURIComponent(walkId)}`;

export const fetchNearbyWalks = ({ lat, lng }: Point, cursor: string | null) =>
  getJson<WalkPage>('/walks', { lat, lng, cursor });

export const fetchOwnWalks = (when: 'going' | 'past', cursor: string | null) =>
  getJson<WalkPage>('/me/walks', { when, cursor });

export const fetchWalk = (walkId: string) => getJson<Walk | WalkUnderReview>(getWalkPath(walkId));

export const fetchCalendarFile = (walkId: string) =>
  getJson<string>(`${getWalkPath(walkId)}/calendar.ics`);

export const createWalk = (walk: WalkInput, clientId: string) =>
  sendJson<Walk>('POST', '/walks', { ...walk, clientId });

export const updateWalk = (walkId: string, change: Partial<WalkInput>) =>
  sendJson<Walk>('PATCH', getWalkPath(walkId), change);

export const cancelWalk = (walkId: string) =>
  sendJson<Walk>('POST', `${getWalkPath(walkId)}/cancel`);

export const endWalk = (walkId: string) => sendJson<Walk>('POST', `${getWalkPath(walkId)}/end`);

export const joinWalk = (walkId: string) =>
  sendJson<Walk>('PUT', `${getWalkPath(walkId)}/attendance`);

export const leaveWalk = (walkId: string) =>
  sendJson('DELETE', `${getWalkPath(walkId)}/attendance`);

export const removeAttendee = (walkId: string, userId: string) =>
  sendJson('DELETE', `${getWalkPath(walkId)}/attendees/${userId}`);

export const updateSharing = (walkId: string, sharing: boolean) =>
  sendJson('PUT', `${getWalkPath(walkId)}/sharing`, { sharing });
