import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { attachPhoto } from '../../lib/api/trees';
import { queryKeys } from '../../lib/cache/queryKeys';
import { setPendingPhoto } from '../../stores/pendingPhotos';

const UPLOAD_MUTATION_KEY = ['photoUpload'];

/** Uploads a tree's photo. It stays in the pending store until the upload succeeds. */
export function usePhotoUpload() {
  const queryClient = useQueryClient();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn({ treeId, photoUri }: { treeId: string; photoUri: string }) {
      setPendingPhoto(treeId, photoUri);
      return attachPhoto(treeId, photoUri);
    },
    async onSuccess(tree) {
      const queryKey = queryKeys.getTreeKey(tree.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, tree);
      setPendingPhoto(tree.id, undefined);
    },
  });
  return {
    isUploading,
    uploadPhoto: (treeId: string, photoUri: string) => mutate({ treeId, photoUri }),
  };
}
