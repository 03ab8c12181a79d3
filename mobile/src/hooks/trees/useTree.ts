import { useQuery } from '@tanstack/react-query';
import { fetchTree } from '../../lib/api/trees';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';

export function useTree(treeId: string) {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.getTreeKey(treeId),
    queryFn: () => fetchTree(treeId),
  });
}
