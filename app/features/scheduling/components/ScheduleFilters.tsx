import { useState } from 'react';

import type { MemberRef } from '../../../api/schema';
import { ChipRow } from '../../../components';
import { useMember } from '../../../hooks';
import { hasPermission } from '../../../utils/permissions';
import { MemberSheet } from '../../organisation/components/MemberSheet';
import { useSites } from '../../organisation/queries';
import type { ScheduleFilter } from '../queries';

/** Whose rows the grid shows. At most one key is set. */
export type ScheduleScope = Pick<ScheduleFilter, 'site_id' | 'manager_id' | 'member_id'>;

interface ScheduleFiltersProps {
  scope: ScheduleScope;
  /** The name of `scope.member_id`, once it has loaded. */
  memberName?: string;
  onChange: (scope: ScheduleScope) => void;
}

const CHOOSE_MANAGER = 'choose-manager';

/** Chips for the caller's team, each site, another manager's team and the caller alone. */
export function ScheduleFilters({ scope, memberName, onChange }: ScheduleFiltersProps) {
  const caller = useMember();
  const sites = useSites().data ?? [];
  const [manager, setManager] = useState<MemberRef>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isManager = caller.role !== 'employee';
  const seesEveryone = hasPermission(caller, 'hr');
  const isOtherMember = scope.member_id !== undefined && scope.member_id !== caller.id;
  const isOtherTeam = scope.manager_id !== undefined && scope.manager_id === manager?.id;

  const presets: { label: string; scope: ScheduleScope }[] = [
    ...(isOtherMember ? [{ label: memberName ?? 'One person', scope }] : []),
    { label: seesEveryone ? 'Everyone' : 'My team', scope: {} },
    ...(seesEveryone && isManager ? [{ label: 'My team', scope: { manager_id: caller.id } }] : []),
    { label: 'Only me', scope: { member_id: caller.id } },
    ...sites.map(({ id, name }) => ({ label: name, scope: { site_id: id } })),
  ];
  const options = presets.map((preset) => ({ ...preset, value: JSON.stringify(preset.scope) }));
  const managerOption = {
    value: CHOOSE_MANAGER,
    label: isOtherTeam ? `${manager.name}’s team` : 'By manager…',
  };

  function handleChange(value: string) {
    const option = options.find((candidate) => candidate.value === value);
    if (option) onChange(option.scope);
    else setIsSheetOpen(true);
  }

  function handleSelectManager(member: MemberRef) {
    setIsSheetOpen(false);
    setManager(member);
    onChange({ manager_id: member.id });
  }

  return (
    <>
      <ChipRow
        options={isManager || seesEveryone ? [...options, managerOption] : options}
        value={isOtherTeam ? CHOOSE_MANAGER : JSON.stringify(scope)}
        onChange={handleChange}
      />
      <MemberSheet
        title="Whose team?"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filter={{ managers_only: true, team_only: true }}
        excludedIds={[caller.id]}
        selectedIds={isOtherTeam ? [manager.id] : []}
        onSelect={handleSelectManager}
      />
    </>
  );
}
