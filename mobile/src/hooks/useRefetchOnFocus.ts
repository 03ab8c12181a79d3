import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tab screens stay mounted, so their queries are refetched on focus. `queryKey` must be stable. */
export function useRefetchOnFocus(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
