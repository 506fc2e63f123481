import { useState } from 'react';

import { Button, useConfirm } from '../../../components';
import { useMember, useRuntime } from '../../../hooks';
import { countWaitingItems, EMPTY_QUEUE } from '../../../store/offlineQueue';
import { formatCount } from '../../../utils/format';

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
  const member = useMember();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handlePress() {
    const waitingCount = countWaitingItems(duty.queueStore.getState()[member.id] ?? EMPTY_QUEUE);
    const message = describeSignOut(waitingCount, duty.trackerStore.getState().isTracking);
    if (
      !(await confirm({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: true,
      }))
    )
      return;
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
      className="mt-4"
    />
  );
}
