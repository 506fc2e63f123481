import type { Visit } from '../../../api/schema';
import { useApi } from '../../../hooks';
import { NoteSheet } from './NoteSheet';

interface VisitNoteSheetProps {
  visit: Pick<Visit, 'id' | 'name' | 'note'>;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds or changes the note on one of the member's own visits. Key it by the visit's id. */
export function VisitNoteSheet({ visit: { id, name, note }, ...sheet }: VisitNoteSheetProps) {
  const api = useApi();
  return (
    <NoteSheet
      {...sheet}
      title={name ? `Visit to ${name}` : 'Your visit'}
      label="How did it go?"
      hint="Those who can see your route can read this note."
      buttonLabel="Save note"
      successMessage="Note saved"
      storedText={note}
      submit={(text) => api.put('/visits/{id}/note', { path: { id }, body: { note: text } })}
    />
  );
}
