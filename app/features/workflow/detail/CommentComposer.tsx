import { View } from 'react-native';

import { FieldMessage, IconButton, Input } from '../../../components';
import { useApi, useApiForm, useIsOffline } from '../../../hooks';
import { MAX_NOTE_LENGTH } from '../form/fieldTypes';

/** Adds a comment to the request. The parent remounts it in `onSent`, which empties it. */
export function CommentComposer({ requestId, onSent }: { requestId: string; onSent: () => void }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const form = useApiForm({
    initialValues: { comment: '' },
    submit: ({ comment }, id) =>
      api.post('/requests/{id}/comments', {
        path: { id: requestId },
        body: { id, comment: comment.trim() },
      }),
    successMessage: 'Comment added',
    onSuccess: onSent,
  });
  const { value, onChange, error } = form.bindField('comment');
  const canSend = value.trim() !== '' && !isOffline && !form.isSubmitting;

  return (
    <View className="gap-1.5">
      <Input
        aria-label="Add a comment"
        placeholder="Add a comment"
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        returnKeyType="send"
        onSubmitEditing={() => canSend && form.submit()}
        trailing={
          value !== '' && (
            <IconButton
              icon="send"
              label="Send comment"
              variant="plain"
              color="blue"
              isDisabled={!canSend}
              onPress={form.submit}
            />
          )
        }
      />
      <FieldMessage
        error={error ?? form.error}
        hint={isOffline && value !== '' ? 'Reconnect to send this.' : undefined}
      />
    </View>
  );
}
