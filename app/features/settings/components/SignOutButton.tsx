import { useState } from 'react';

import { Button, useConfirm } from '../../../components';
import { useRuntime } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useWaitingCount } from '../../tracking/useMemberQueue';

function describeSignOut(waitingCount: number, isTracking: boolean): string {
  if (waitingCount > 0) {
    return `This phone has ${formatCount(waitingCount, 'unsent record')}. Nothing is deleted, but your manager sees nothing new until you sign in here again.`;
  }
  return isTracking
    ? 'Your route stops recording, and you stay clocked in.'
    : 'You’ll need your email and password to sign in again.';
}

/** Signs out after a confirmation that names what is still queued. It also works offline. */
export function SignOutButton() {
  const { duty, signOut } = useRuntime();
  const waitingCount = useWaitingCount();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handlePress() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(waitingCount, duty.trackerStore.getState().isTracking),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="danger"
      isLoading={isSigningOut}
      onPress={handlePress}
      className="mt-2"
    />
  );
}
