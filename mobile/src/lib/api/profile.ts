import type { Me, ProfileChange } from '@frutear/core/profile';
import { getJson, sendJson } from './http';

export const DELETE_CONFIRMATION = 'DELETE';

export const fetchProfile = () => getJson<Me>('/me');

export const updateProfile = (change: ProfileChange) => sendJson<Me>('PATCH', '/me', change);

export const deleteAccount = () => sendJson('DELETE', '/me', { confirm: DELETE_CONFIRMATION });
