import { lazy, Suspense, useEffect } from 'react';
import { CrashBoundary } from '../components/base/CrashBoundary';
import { LoadingState } from '../components/base/EmptyState';
import { CurrentUserContext } from '../hooks/account/useCurrentUser';
import { restartApp } from '../lib/restartApp';
import { useProfileStore, useSessionStore } from '../stores/session';
import { useSignInStore } from '../stores/signIn';
import { GuestNavigator } from './GuestNavigator';

// A separate chunk on the web, so that the sign-in screen loads without the map and Reanimated.
const loadSignedInApp = () => import('./SignedInApp');
const SignedInApp = lazy(loadSignedInApp);

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  const user = useProfileStore((state) => state.user);
  const isCodeScreenOpen = useSignInStore((state) => state.isCodeScreenOpen);

  // Preloads the chunk while the user reads the e-mail. After a failure `lazy` loads it again.
  useEffect(() => {
    if (isCodeScreenOpen) loadSignedInApp().catch(() => undefined);
  }, [isCodeScreenOpen]);

  return (
    <CrashBoundary onReset={restartApp}>
      {session && user ? (
        <Suspense fallback={<LoadingState />}>
          <CurrentUserContext value={user}>
            <SignedInApp key={user.id} session={session} />
          </CurrentUserContext>
        </Suspense>
      ) : (
        <GuestNavigator />
      )}
    </CrashBoundary>
  );
}
