import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { DialogHost } from '../components/base/DialogHost';
import { LoadingState } from '../components/base/EmptyState';
import { StatusBanners } from '../components/StatusBanners';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { useProfileSync } from '../hooks/account/useProfile';
import { useOutboxSender } from '../hooks/messages/useOutboxSender';
import { useSharingCleanup } from '../hooks/sharing/useSharingCleanup';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useRealtime } from '../hooks/useRealtime';
import { useJoinedWalkPrefetch } from '../hooks/walks/useJoinedWalkPrefetch';
import { createPersistOptions, createQueryClient } from '../lib/cache/queryClient';
import { monitorConnectivity } from '../lib/connectivity';
import { AvatarSetupScreen } from '../screens/profile/AvatarScreens';
import { loadUserStores } from '../stores/persistence';
import type { Session } from '../stores/session';
import { MainNavigator, openThread } from './MainNavigator';

/** Runs the session's background tasks. It is a leaf, so their state changes re-render nothing else. */
function BackgroundTasks({ token }: { token: string }) {
  const isAppActive = useIsAppActive();
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(() => monitorConnectivity(), []);
  useRealtime(token, openThread);
  useProfileSync();
  useOutboxSender();
  useSharingCleanup();
  useJoinedWalkPrefetch();
  return null;
}

function SessionContent({ session }: { session: Session }) {
  const { avatar } = useCurrentUser();
  const isRestoringCache = useIsRestoring();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    void loadUserStores(session.storage).then(() => setAreStoresLoaded(true));
  }, [session.storage]);

  if (isRestoringCache || !areStoresLoaded) return <LoadingState />;
  return (
    <>
      <BackgroundTasks token={session.token} />
      <StatusBanners>{avatar ? <MainNavigator /> : <AvatarSetupScreen />}</StatusBanners>
      <DialogHost />
    </>
  );
}

export default function SignedInApp({ session }: { session: Session }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session.storage));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionContent session={session} />
    </PersistQueryClientProvider>
  );
}
