import { useState } from 'react';

import type { Request } from '../../../api/schema';
import { Button, Sheet, TextField } from '../../../components';
import { useApi, useIsOffline } from '../../../hooks';
import { MAX_NOTE_LENGTH } from '../form/fieldTypes';
import { useRequestAction } from '../useRequestAction';

const ACTIONS = {
  reject: {
    operation: 'reject',
    title: 'Reject this request?',
    hint: 'Say why. A rejected request can’t be resubmitted.',
    buttonLabel: 'Reject request',
    successMessage: 'Request rejected',
  },
  decline: {
    operation: 'reject',
    title: 'Decline this offer?',
    hint: 'Say why. The shifts stay as they are.',
    buttonLabel: 'Decline offer',
    successMessage: 'Offer declined',
  },
  return: {
    operation: 'return',
    title: 'Return for changes?',
    hint: 'Say what to change. It can then be resubmitted.',
    buttonLabel: 'Return request',
    successMessage: 'Request returned',
  },
  cancelLeave: {
    operation: 'cancel',
    title: 'Cancel this leave?',
    hint: 'The days go back to the balance. A comment is optional.',
    buttonLabel: 'Cancel leave',
    successMessage: 'Leave cancelled',
  },
  cancelOvertime: {
    operation: 'cancel',
    title: 'Cancel this overtime?',
    hint: 'The time comes off the timesheet. A comment is optional.',
    buttonLabel: 'Cancel overtime',
    successMessage: 'Overtime cancelled',
  },
} as const;

export type CommentAction = keyof typeof ACTIONS;

interface CommentSheetProps {
  action: CommentAction;
  /** The request as it was when the sheet opened, so that a later revision is not decided unseen. */
  request: Request;
  isOpen: boolean;
  onClose: () => void;
}

/** Takes the comment of a rejection, return or cancellation. The text stays when it closes. */
export function CommentSheet({ action, request, isOpen, onClose }: CommentSheetProps) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [isCommentMissing, setIsCommentMissing] = useState(false);
  const { operation, title, hint, buttonLabel, successMessage } = ACTIONS[action];
  const { id, step, revision } = request;
  const comment = text.trim() || undefined;

  const send = useRequestAction({
    request: () =>
      operation === 'cancel'
        ? api.post('/requests/{id}/cancel', { path: { id }, body: { comment } })
        : api.post('/requests/{id}/actions', {
            path: { id },
            body: { action: operation, step, revision, comment },
          }),
    successMessage,
    onConflict: onClose,
    onSuccess: () => {
      setText('');
      onClose();
    },
  });

  function handleSend() {
    const canSend = operation === 'cancel' || comment !== undefined;
    setIsCommentMissing(!canSend);
    if (canSend) void send.run();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <TextField
        label="Comment"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChange={setText}
        hint={isOffline ? 'Reconnect to continue. What you entered stays here.' : hint}
        error={
          isCommentMissing && !comment ? `Add a comment for ${request.member_name}` : undefined
        }
      />
      <Button
        label={buttonLabel}
        variant={operation === 'return' ? 'primary' : 'danger'}
        isLoading={send.isPending}
        isDisabled={isOffline}
        onPress={handleSend}
      />
    </Sheet>
  );
}
