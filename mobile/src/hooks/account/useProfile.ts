import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchProfile, updateProfile } from '../../lib/api/profile';
import { queryKeys } from '../../lib/cache/queryKeys';
import { saveProfile } from '../../stores/session';
import { useAppLocale } from '../useAppLocale';
import { useIsOnline } from '../useIsOnline';
import { useCurrentUser } from './useCurrentUser';

export function useProfileMutation({ hasOwnErrorDisplay = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    // Serializes updates, because each response replaces the whole profile.
    scope: { id: 'profile' },
    meta: { hasOwnErrorDisplay },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, user);
      saveProfile(user);
    },
  });
}

/** Keeps the stored profile current, and sends the app's locale to the server for e-mails. */
export function useProfileSync() {
  const { data: fetchedUser } = useQuery({ queryKey: queryKeys.profile, queryFn: fetchProfile });
  useEffect(() => {
    if (fetchedUser) saveProfile(fetchedUser);
  }, [fetchedUser]);

  const locale = useAppLocale();
  const serverLocale = useCurrentUser().locale;
  const isOnline = useIsOnline();
  const { mutate } = useProfileMutation({ hasOwnErrorDisplay: true });
  useEffect(() => {
    if (isOnline && locale !== serverLocale) mutate({ locale });
  }, [isOnline, locale, serverLocale, mutate]);
}
