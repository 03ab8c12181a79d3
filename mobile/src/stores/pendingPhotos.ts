import { createUserStore } from './persistence';

/** Local URIs of photos that are not uploaded yet, keyed by tree id. */
export const usePendingPhotoStore = createUserStore<Partial<Record<string, string>>>(
  'pendingPhotos',
  {},
);

export function setPendingPhoto(treeId: string, photoUri: string | undefined) {
  usePendingPhotoStore.setState({ [treeId]: photoUri });
}
