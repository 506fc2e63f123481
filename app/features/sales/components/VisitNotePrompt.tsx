import { useState } from 'react';

import type { Visit } from '../../../api/schema';
import { ListRow } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { VisitNoteSheet } from './VisitNoteSheet';

interface VisitNotePromptProps {
  visit: Visit;
  /** Omits the customer's name, for a prompt on its own screen. */
  isInCustomer?: boolean;
}

/** A list row that asks for a note on one of the member's own visits. */
export function VisitNotePrompt({ visit, isInCustomer }: VisitNotePromptProps) {
  const { formatTimeRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="create-outline"
        tone="violet"
        title={
          visit.name && !isInCustomer ? `How did it go at ${visit.name}?` : 'How did your visit go?'
        }
        subtitle={joinParts(formatTimeRange(visit.arrived_at, visit.departed_at), 'Add a note')}
        onPress={() => setIsOpen(true)}
      />
      <VisitNoteSheet visit={visit} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
