import type { Point } from '@frutear/core/geo';
import type { OfferedTrees, RoutePlan } from '@frutear/core/walks';
import { getJson, sendJson } from './http';

export const fetchOfferedTrees = ({ lat, lng }: Point, month: number) =>
  getJson<OfferedTrees>('/planning/trees', { lat, lng, month });

export const fetchRoutePlan = (meet: Point, treeIds: string[]) =>
  sendJson<RoutePlan>('POST', '/planning/route', { meet, treeIds });

export const fetchShortestRoutePlan = (meet: Point, treeIds: string[]) =>
  sendJson<RoutePlan>('POST', '/planning/route', { meet, treeIds, shortest: true });

export const fetchSuggestedRoutePlan = (meet: Point, month: number) =>
  sendJson<RoutePlan>('POST', '/planning/suggestion', { meet, month });
