import { useState } from 'react';
import { View } from 'react-native';

import { useApiForm } from '../hooks/useApiForm';
import { useIsOffline } from '../hooks/useIsOffline';
import { FieldMessage } from './fields/Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface CommentInputProps {
  /** `id` is the same on every retry, so the comment is stored once. */
  submit: (comment: string, id: string) => Promise<unknown>;
}

function CommentForm({ submit, onSent }: CommentInputProps & { onSent: () => void }) {
  const isOffline = useIsOffline();
  const form = useApiForm({
    initialValues: { comment: '' },
    submit: ({ comment }, id) => submit(comment.trim(), id),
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

/** An input that sends a comment. It keeps its text after a failure, and empties after a success. */
export function CommentInput({ submit }: CommentInputProps) {
  const [sentCount, setSentCount] = useState(0);
  return <CommentForm key={sentCount} submit={submit} onSent={() => setSentCount(sentCount + 1)} />;
}
