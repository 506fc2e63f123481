import { useState } from 'react';

import type { Invite } from '../../api/schema';
import { Button, JoinedText, ListRow, PagedList, Screen, Sheet } from '../../components';
import { useApi, useApiAction, useFormat, useIsOffline, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { InviteCode } from './components/InviteCode';
import { describeMember } from './describeMember';
import { useInvites } from './queries';

function InviteDetails({ invite, onRevoked }: { invite: Invite; onRevoked: () => void }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const revoke = useApiAction({
    request: () => api.delete('/invites/{id}', { path: { id: invite.id } }),
    confirmation: {
      title: 'Revoke this invite?',
      message: `Nobody will be able to join with ${invite.code}.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    },
    successMessage: 'Invite revoked',
    onSuccess: onRevoked,
  });

  return (
    <>
      <JoinedText color="muted">
        {joinParts(invite.member_name, describeMember(invite), invite.email)}
      </JoinedText>
      <InviteCode invite={invite} />
      <Button
        label="Revoke invite"
        variant="danger"
        isLoading={revoke.isPending}
        isDisabled={isOffline}
        onPress={() => revoke.run()}
      />
    </>
  );
}

/** The invites that can still be used. HR sees those that they issued. A row opens its code. */
export function InvitesScreen({ navigation }: ScreenProps<'Invites'>) {
  const { toDate } = useFormat();
  const isAdmin = useMember().role === 'admin';
  const [search, setSearch] = useState('');
  const invites = useInvites(search);
  const [selectedInvite, setSelectedInvite] = useState<Invite>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function handleSelect(invite: Invite) {
    setSelectedInvite(invite);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title="Invites"
      isScrollable={false}
      footer={
        <Button
          label={isAdmin ? 'Invite someone' : 'Import people'}
          icon="add"
          onPress={() => navigation.navigate(isAdmin ? 'InviteForm' : 'MemberImport')}
        />
      }
    >
      <PagedList
        query={invites}
        search={{ placeholder: 'Search by name or email', onSearch: setSearch }}
        getKey={(invite) => invite.id}
        renderItem={(invite) => (
          <ListRow
            title={invite.member_name ?? invite.email ?? invite.code}
            subtitle={joinParts(
              describeMember(invite),
              `Until ${formatDate(toDate(invite.expires_at), 'short')}`,
            )}
            icon={invite.email ? 'mail-outline' : 'ticket-outline'}
            tone="violet"
            onPress={() => handleSelect(invite)}
          />
        )}
        empty={{
          icon: 'person-add-outline',
          tone: 'violet',
          title: 'No open invites',
          message: isAdmin
            ? 'Create a code for each person who should join.'
            : 'The codes of the people you import show here.',
        }}
      />
      <Sheet title="Invite" isOpen={isSheetOpen} onClose={closeSheet}>
        {selectedInvite && <InviteDetails invite={selectedInvite} onRevoked={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
