import type { Walker } from '@frutear/core/profile';
import type { NewReport } from '@frutear/core/reports';
import { getJson, sendJson } from './http';

export const sendReport = (report: NewReport) => sendJson('POST', '/reports', report);

export const fetchBlocks = () => getJson<{ blocks: Walker[] }>('/blocks');

export const blockUser = (userId: string) => sendJson('PUT', `/blocks/${userId}`);

export const unblockUser = (userId: string) => sendJson('DELETE', `/blocks/${userId}`);
