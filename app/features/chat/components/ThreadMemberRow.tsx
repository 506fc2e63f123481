import type { Thread, ThreadMember } from '../../../api/schema';
import { Avatar, IconButton, ListRow } from '../../../components';
import { useApi, useApiAction, useIsOffline, useMember } from '../../../hooks';
import { joinParts } from '../../../utils/text';

/** A member of a thread. A group's owner can remove the others. */
export function ThreadMemberRow({ thread, member }: { thread: Thread; member: ThreadMember }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const { id: callerId } = useMember();
  const removal = useApiAction({
    request: (member_id: string) =>
      api.delete('/threads/{id}/members/{member_id}', { path: { id: thread.id, member_id } }),
    confirmation: {
      title: `Remove ${member.name}?`,
      message: 'They can no longer read or write in this group.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    successMessage: 'Removed from the group',
  });
  const canRemove = !thread.is_direct && thread.owner_id === callerId && member.id !== callerId;
  const notes = [
    member.id === callerId && 'You',
    !thread.is_direct && member.id === thread.owner_id && 'Owner',
    !member.active && 'Deactivated',
  ];

  return (
    <ListRow
      title={member.name}
      subtitle={joinParts(...notes)}
      leading={<Avatar name={member.name} />}
      trailing={
        canRemove && (
          <IconButton
            icon="remove-circle-outline"
            label={`Remove ${member.name}`}
            variant="plain"
            color="muted"
            isDisabled={isOffline}
            onPress={() => removal.run(member.id)}
          />
        )
      }
    />
  );
}
