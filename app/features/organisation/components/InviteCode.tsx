import type { Invite } from '../../../api/schema';
import { useOrganisation } from '../../../hooks';
import { createInviteLink } from '../../../navigation/linking';
import { CodePanel } from './CodePanel';

/** An invite's code, shared with the instructions for joining. */
export function InviteCode({ invite }: { invite: Invite }) {
  const { name } = useOrganisation();
  // An imported member's code works only with the address that was imported.
  const emailHint = invite.member_name && invite.email ? ` with ${invite.email}` : '';
  return (
    <CodePanel
      code={invite.code}
      expiresAt={invite.expires_at}
      shareMessage={`Join ${name} on Daymark. Open the app, tap “Join with an invite code” and enter ${invite.code}${emailHint}, or open ${createInviteLink(invite.code)}`}
    />
  );
}
