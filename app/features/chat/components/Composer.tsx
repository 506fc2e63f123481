import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import type { Message, Thread } from '../../../api/schema';
import { FieldMessage, Icon, IconButton, useBottomInset } from '../../../components';
import { useMember, useRuntime } from '../../../hooks';
import { FONTS, useTheme } from '../../../theme';
import { createId } from '../../../utils/createId';
import { formatCount, formatNumber } from '../../../utils/format';
import { findMentionIds, findMentionQuery, insertMention } from '../mentions';
import { useDraft, useDraftWriter } from '../useOutbox';
import { AttachPhotoButton } from './AttachPhotoButton';
import { MentionPicker } from './MentionPicker';
import { Quote } from './Quote';

/** In Unicode code points, as the server counts. */
const MAX_BODY_LENGTH = 4_000;

function Attachment({
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<{ removeLabel: string; onRemove: () => void }>) {
  return (
    <View className="flex-row items-center gap-2 pl-2">
      <View className="flex-1">{children}</View>
      <IconButton
        icon="close"
        label={removeLabel}
        variant="plain"
        color="muted"
        onPress={onRemove}
      />
    </View>
  );
}

/** Edits and sends the thread's draft. Only this component renders on a keystroke. */
export function Composer({ thread, onSend }: { thread: Thread; onSend?: () => void }) {
  const member = useMember();
  const { outbox } = useRuntime();
  const { colors, scheme } = useTheme();
  const bottomInset = useBottomInset();
  const input = useRef<TextInput>(null);
  const { text, replyTo, photo } = useDraft(thread.id);
  const { updateDraft, takeDraft } = useDraftWriter(thread.id);
  const [selectionEnd, setSelectionEnd] = useState<number>();

  const otherMembers = (thread.members ?? []).filter(
    ({ id, active }) => active && id !== member.id,
  );
  const cursorIndex = selectionEnd ?? text.length;
  const mentionQuery = findMentionQuery(text, cursorIndex);
  const excessLength = [...text.trim()].length - MAX_BODY_LENGTH;
  const canSend = (text.trim() !== '' || photo !== undefined) && excessLength <= 0;

  useEffect(() => {
    if (replyTo) input.current?.focus();
  }, [replyTo]);

  function handleMention(name: string) {
    updateDraft({ text: insertMention(text, cursorIndex, name) });
    setSelectionEnd(undefined);
    input.current?.focus();
  }

  function handleSend() {
    const draft = takeDraft();
    if (!draft) return;
    const message: Message = {
      id: createId(),
      thread_id: thread.id,
      sequence: 0,
      version: 0,
      sender_id: member.id,
      sender_name: member.name,
      body: draft.text.trim(),
      at: new Date().toISOString(),
      is_deleted: false,
      reply_to: draft.replyTo,
      mention_ids: findMentionIds(draft.text, otherMembers),
    };
    void outbox.sendEntry({ message, photo: draft.photo });
    onSend?.();
  }

  return (
    <View
      className="gap-2 border-t border-border bg-surface pl-2 pr-3 pt-2.5"
      style={{ paddingBottom: bottomInset + 10 }}
    >
      {mentionQuery !== undefined && (
        <MentionPicker members={otherMembers} query={mentionQuery} onSelect={handleMention} />
      )}
      {replyTo && (
        <Attachment removeLabel="Cancel reply" onRemove={() => updateDraft({ replyTo: undefined })}>
          <Quote quote={replyTo} />
        </Attachment>
      )}
      {photo && (
        <Attachment removeLabel="Remove photo" onRemove={() => updateDraft({ photo: undefined })}>
          <Image source={photo.uri} accessibilityLabel="Attached photo" style={styles.photo} />
        </Attachment>
      )}
      {excessLength > 0 && (
        <View className="pl-2">
          <FieldMessage
            error={`Remove ${formatCount(excessLength, 'character')}. A message holds ${formatNumber(MAX_BODY_LENGTH)}.`}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <AttachPhotoButton onPick={(picked) => updateDraft({ photo: picked })} />
        <TextInput
          ref={input}
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={(nextText) => updateDraft({ text: nextText })}
          onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
          style={[styles.input, { color: colors.foreground, borderColor: colors.border }]}
        />
        <Pressable
          role="button"
          aria-label="Send"
          disabled={!canSend}
          onPress={handleSend}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full bg-primary active:opacity-70',
            canSend ? 'opacity-100' : 'opacity-40',
          )}
        >
          <Icon name="arrow-up" size={22} color="white" />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: 22,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  photo: { width: 64, height: 64, borderRadius: 12 },
});
