import { useState } from 'react';

import { Button, Sheet, TextField } from '../../../components';
import { useApiAction, useIsOffline } from '../../../hooks';
import { createId } from '../../../utils/createId';

const MAX_NOTE_LENGTH = 4000;

interface NoteSheetProps {
  title: string;
  label: string;
  hint: string;
  buttonLabel: string;
  successMessage: string;
  /** The stored text, which the input shows until it is edited. */
  storedText?: string;
  isOpen: boolean;
  onClose: () => void;
  /** `id` is the same on every retry, so a create is stored once. */
  submit: (text: string, id: string) => Promise<unknown>;
}

/** Takes one text and sends it. Unsent text stays when the sheet closes. */
export function NoteSheet({
  title,
  label,
  hint,
  buttonLabel,
  successMessage,
  storedText = '',
  isOpen,
  onClose,
  submit,
}: NoteSheetProps) {
  const isOffline = useIsOffline();
  const [id, setId] = useState(createId);
  const [editedText, setEditedText] = useState<string>();
  const [isTextMissing, setIsTextMissing] = useState(false);
  const text = editedText ?? storedText;
  const save = useApiAction({
    request: () => submit(text.trim(), id),
    successMessage,
    onSuccess: () => {
      setEditedText(undefined);
      setId(createId());
      onClose();
    },
  });

  function handleSave() {
    // Saving a blank input removes the stored text.
    const canSave = text.trim() !== '' || storedText !== '';
    setIsTextMissing(!canSave);
    if (canSave) void save.run();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <TextField
        label={label}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChange={setEditedText}
        hint={isOffline ? 'Reconnect to continue. What you entered stays here.' : hint}
        error={isTextMissing && !text.trim() ? 'Write a few words first' : undefined}
      />
      <Button
        label={buttonLabel}
        isLoading={save.isPending}
        isDisabled={isOffline}
        onPress={handleSave}
      />
    </Sheet>
  );
}
