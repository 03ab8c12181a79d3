import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { revokeSession } from '../../lib/api/auth';
import { showDialog } from '../../stores/dialog';
import { endSession } from '../../stores/session';
import { Button } from '../base/Button';

async function signOutDevice() {
  // Signing out must work offline too: the token is deleted from the device either way.
  await revokeSession(false).catch(() => undefined);
  await endSession('signedOut');
}

async function signOutAllDevices() {
  await revokeSession(true);
  await endSession('signedOut');
}

const SIGN_OUT_ACTIONS = { signOut: signOutDevice, signOutEverywhere: signOutAllDevices };

function SignOutButton({ action }: { action: keyof typeof SIGN_OUT_ACTIONS }) {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: SIGN_OUT_ACTIONS[action] });
  const label = t(`settings.${action}`);

  function showSignOutDialog() {
    showDialog({
      title: `${label}?`,
      message: t(`settings.${action}Effect`),
      actions: [{ label, variant: 'primary', onPress: mutation.mutate }],
    });
  }

  return (
    <Button
      variant="secondary"
      label={label}
      isBusy={mutation.isPending}
      onPress={showSignOutDialog}
    />
  );
}

export function SignOutButtons() {
  return (
    <>
      <SignOutButton action="signOut" />
      <SignOutButton action="signOutEverywhere" />
    </>
  );
}
