import type { NewTree } from '@frutear/core/trees';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { createTree } from '../../lib/api/trees';
import { refreshQueries } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { createClientId } from '../../lib/clientId';
import { describeError, getFailureCode, getFailureDetails } from '../../lib/errors';
import { showErrorToast } from '../../lib/toast';
import { showDialog } from '../../stores/dialog';
import { usePhotoUpload } from './usePhotoUpload';

/** Creates a tree, then uploads `photoUri` separately, so that a failed upload cannot lose the tree. */
export function useTreeCreation(photoUri: string | undefined, openTree: (treeId: string) => void) {
  const queryClient = useQueryClient();
  const { uploadPhoto } = usePhotoUpload();
  const [clientId] = useState(createClientId);

  const mutation = useMutation({
    mutationFn: (tree: NewTree) => createTree({ ...tree, clientId }),
    meta: { hasOwnErrorDisplay: true },
    onSuccess(tree) {
      void refreshQueries(queryClient, queryKeys.trees);
      queryClient.setQueryData(queryKeys.getTreeKey(tree.id), tree);
      if (photoUri) uploadPhoto(tree.id, photoUri);
    },
  });

  function handleError(error: Error, tree: NewTree) {
    const existingTreeId = getFailureDetails(error).treeId;
    if (getFailureCode(error) !== 'duplicate_tree' || !existingTreeId) return showErrorToast(error);
    showDialog({
      title: t('tree.duplicateTitle'),
      message: describeError(error),
      actions: [
        {
          label: t('tree.openExisting'),
          variant: 'primary',
          onPress: () => openTree(existingTreeId),
        },
        { label: t('tree.markAnyway'), onPress: () => saveTree({ ...tree, allowDuplicate: true }) },
      ],
    });
  }

  function saveTree(tree: NewTree) {
    mutation.mutate(tree, { onSuccess: ({ id }) => openTree(id), onError: handleError });
  }

  return { saveTree, isSaving: mutation.isPending };
}
