import type { GpsFix } from '@frutear/core/confirmation';
import type { Box } from '@frutear/core/geo';
import type { NewTree, Tree, TreesInView } from '@frutear/core/trees';
import { createPhotoForm } from '../photos/photoFile';
import { formatBoundingBox } from './geography';
import { getJson, http, sendJson } from './http';

const UPLOAD_TIMEOUT_MS = 60_000;

// `treeId` can come from a deep link.
const getTreePath = (treeId: string) => `/trees/${encodeURIComponent(treeId)}`;

/** `speciesIds` null means every species. */
export const fetchTreesInView = (box: Box, speciesIds: string[] | null) =>
  getJson<TreesInView>('/trees', { bbox: formatBoundingBox(box), species: speciesIds?.join() });

export const fetchTree = (treeId: string) => getJson<Tree>(getTreePath(treeId));

export const fetchOwnTrees = (cursor: string | null) =>
  getJson<{ trees: Tree[]; next: string | null }>('/me/trees', { cursor });

export const createTree = (tree: NewTree) => sendJson<Tree>('POST', '/trees', tree);

export const deleteTree = (treeId: string) => sendJson('DELETE', getTreePath(treeId));

export const confirmTree = (treeId: string, fix: GpsFix) =>
  sendJson<Tree>('POST', `${getTreePath(treeId)}/confirmations`, fix);

export async function attachPhoto(treeId: string, photoUri: string) {
  const form = await createPhotoForm(photoUri);
  const upload = await http.post<{ url: string }>('/photos', form, { timeout: UPLOAD_TIMEOUT_MS });
  return sendJson<Tree>('PATCH', getTreePath(treeId), { photoUrl: upload.data.url });
}
