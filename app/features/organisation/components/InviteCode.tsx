import type { Invite } from '../../../api/schema';
import { useOrganisation } from '../../../hooks';
import { createInviteLink } from '../../../navigation/linking';
import { CodePanel } from './CodePanel';

/** An invite's code, shared with the instructions for joining. */
export function InviteCode({ invite }: { invite: Invite }) {
  const { name } = useOrganisation();
  return (
    <CodePanel
      code={invite.code}
      expiresAt={invite.expires_at}
      shareMessage={`Join ${name} on Daymark. Open the app, tap “Join with an invite code” and enter ${invite.code}, or open ${createInviteLink(invite.code)}`}
    />
  );
}
