import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Member, ResetCode } from '../../../api/schema';
import { Button, Sheet, Text } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { CodePanel } from './CodePanel';

interface MemberProps {
  member: Member;
}

function describeDeactivation({ role, manager_name }: Member): string {
  const handover =
    role === 'employee'
      ? ''
      : ` Anyone who reports to them will ${manager_name ? `report to ${manager_name}` : 'have no manager'}.`;
  return `They are signed out at once, their tracking stops and their future shifts are cleared.${handover} Their history stays, and you can reactivate them later.`;
}

function ActivationButton({ member }: MemberProps) {
  const api = useApi();
  const isOffline = useIsOffline();
  const label = member.active ? 'Deactivate' : 'Reactivate';
  const toggleActive = useApiAction({
    request: () =>
      api.patch('/members/{id}', { path: { id: member.id }, body: { active: !member.active } }),
    confirmation: {
      title: `${label} ${member.name}?`,
      message: member.active
        ? describeDeactivation(member)
        : 'They can sign in again with their old password and role. Shifts that were cleared and people who reported to them are not restored.',
      confirmLabel: label,
      isDestructive: member.active,
    },
    successMessage: member.active ? 'Member deactivated' : 'Member reactivated',
  });

  return (
    <Button
      label={`${label} member`}
      variant={member.active ? 'danger' : 'primary'}
      isLoading={toggleActive.isPending}
      isDisabled={isOffline}
      onPress={() => toggleActive.run()}
    />
  );
}

function ResetCodeButton({ member }: MemberProps) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [resetCode, setResetCode] = useState<ResetCode>();
  const createResetCode = useApiAction({
    request: () => api.post('/members/{id}/reset-code', { path: { id: member.id } }),
    confirmation: {
      title: 'Create a reset code?',
      message: `It lets ${member.name} choose a new password, and replaces any earlier code.`,
      confirmLabel: 'Create code',
    },
    onSuccess: setResetCode,
  });

  return (
    <>
      <Button
        label="Reset password"
        icon="key-outline"
        variant="secondary"
        isLoading={createResetCode.isPending}
        isDisabled={isOffline}
        onPress={() => createResetCode.run()}
      />
      <Sheet title="Reset code" isOpen={Boolean(resetCode)} onClose={() => setResetCode(undefined)}>
        <Text color="muted">{`Give this code to ${member.name} only. Anyone who has it can take over the account.`}</Text>
        {resetCode && (
          <CodePanel
            code={resetCode.code}
            expiresAt={resetCode.expires_at}
            shareMessage={`Your Daymark reset code is ${resetCode.code}. Open the app, tap “Forgot password?” and enter it with ${member.email}.`}
          />
        )}
      </Sheet>
    </>
  );
}

/** An admin's actions on a member's account. */
export function MemberAccount({ member }: MemberProps) {
  const navigation = useNavigation();
  const { id, name } = member;
  return (
    <>
      {member.active && member.user_id && <ResetCodeButton member={member} />}
      {member.active && (
        <Button
          label="Offboard and hand over"
          icon="exit-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Offboarding', { id, name })}
        />
      )}
      <ActivationButton member={member} />
    </>
  );
}
