import type { AttendanceDay } from '../../../api/schema';
import { Button, Notice } from '../../../components';
import { useMember } from '../../../hooks';
import { hasPermission } from '../../../utils/permissions';
import { useMemberProfile } from '../../organisation/queries';
import { hasUnpairedRecord } from '../describeDay';

interface MemberCorrectionActionProps {
  day: AttendanceDay;
  memberId: string;
  onCorrect: () => void;
  onMessage: () => void;
}

/** How another member's day gets corrected: by that member or, once they have left, by hr. */
export function MemberCorrectionAction({
  day,
  memberId,
  onCorrect,
  onMessage,
}: MemberCorrectionActionProps) {
  const caller = useMember();
  const member = useMemberProfile(memberId).data;
  if (member?.active === false && hasPermission(caller, 'hr')) {
    return <Button label="Request a correction" icon="create-outline" onPress={onCorrect} />;
  }
  if (!member?.active || !hasUnpairedRecord(day)) return null;
  return (
    <Notice
      message={`Only ${member.name} can request a correction.`}
      action={{ label: 'Send a message', onPress: onMessage }}
    />
  );
}
