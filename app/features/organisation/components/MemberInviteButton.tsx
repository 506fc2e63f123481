import { useState } from 'react';

import type { Invite, Member } from '../../../api/schema';
import { Button, Sheet, Text } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { InviteCode } from './InviteCode';

/** Issues and shows a new code for an imported member who has not joined. */
export function MemberInviteButton({ member }: { member: Member }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [invite, setInvite] = useState<Invite>();
  const renewInvite = useApiAction({
    request: () => api.post('/members/{id}/invite', { path: { id: member.id } }),
    confirmation: {
      title: 'Create an invite code?',
      message: `It replaces any earlier code for ${member.name}.`,
      confirmLabel: 'Create code',
    },
    onSuccess: setInvite,
  });

  return (
    <>
      <Button
        label="Create invite code"
        icon="ticket-outline"
        isLoading={renewInvite.isPending}
        isDisabled={isOffline}
        onPress={() => renewInvite.run()}
      />
      <Sheet title="Invite code" isOpen={Boolean(invite)} onClose={() => setInvite(undefined)}>
        <Text color="muted">{`Give this code to ${member.name} only. Whoever enters it joins as them.`}</Text>
        {invite && <InviteCode invite={invite} />}
      </Sheet>
    </>
  );
}
