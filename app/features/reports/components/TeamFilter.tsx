import { useState } from 'react';

import type { MemberRef } from '../../../api/schema';
import { Button } from '../../../components';
import { MemberSheet } from '../../organisation/components/MemberSheet';

interface TeamFilterProps {
  label: string;
  /** Names the caller's whole scope. */
  clearLabel: string;
  isOrganisationWide: boolean;
  manager?: MemberRef;
  onChange: (manager?: MemberRef) => void;
}

/** Narrows a report to one manager's team. */
export function TeamFilter({
  label,
  clearLabel,
  isOrganisationWide,
  manager,
  onChange,
}: TeamFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(nextManager?: MemberRef) {
    setIsOpen(false);
    onChange(nextManager);
  }

  return (
    <>
      <Button
        label={label}
        icon="people-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <MemberSheet
        title="Whose team?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        filter={{ managers_only: true, team_only: !isOrganisationWide }}
        selectedIds={manager ? [manager.id] : []}
        onSelect={handleSelect}
        clearOption={{ label: clearLabel, onPress: () => handleSelect() }}
      />
    </>
  );
}
