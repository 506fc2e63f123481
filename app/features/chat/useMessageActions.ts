import { useNavigation } from '@react-navigation/native';

import type { Card, Message, MessageQuote } from '../../api/schema';
import { showErrorToast, showToast, useConfirm } from '../../components';
import { useApi, useApiAction, useRuntime } from '../../hooks';
import type { MessageAction } from './messageActions';
import type { MessageItem } from './messageItems';
import { useDraftWriter } from './useOutbox';

const CARD_SCREENS = {
  request: 'RequestDetail',
  task: 'Task',
  opportunity: 'Opportunity',
} as const;

const MAX_TITLE_LENGTH = 120;

function toQuote({ id, sender_name, body, image, is_deleted }: Message): MessageQuote {
  return { id, sender_name, body, is_deleted, has_image: image !== undefined };
}

/** The first line as the title. A body that the title does not cover is also the description. */
function toTaskText({ body }: Message) {
  const title = [...(body.split('\n')[0] ?? '')].slice(0, MAX_TITLE_LENGTH).join('');
  return { title, description: title === body ? '' : body };
}

/** Runs the actions of a thread's messages, and opens the records of their cards. */
export function useMessageActions(threadId: string) {
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { outbox, services } = useRuntime();
  const { updateDraft } = useDraftWriter(threadId);
  const deletion = useApiAction({
    request: (message_id: string) =>
      api.delete('/threads/{id}/messages/{message_id}', { path: { id: threadId, message_id } }),
    confirmation: {
      title: 'Delete this message?',
      message: 'It is deleted for everyone in this chat.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
  });

  function copyText(text: string) {
    return services.clipboard.copyText(text).then(
      () => showToast('Copied'),
      () => showErrorToast('That couldn’t be copied. Try again.'),
    );
  }

  async function discardMessage(id: string) {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: 'It hasn’t been sent, and it is removed from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeEntry(id);
  }

  const handlers: Record<MessageAction, (item: MessageItem) => unknown> = {
    reply: ({ message }) => updateDraft({ replyTo: toQuote(message) }),
    copy: ({ message }) => copyText(message.body),
    makeTask: ({ message }) =>
      navigation.navigate('TaskForm', { threadId, ...toTaskText(message) }),
    delete: ({ message }) => deletion.run(message.id),
    retry: ({ entry }) => entry && outbox.sendEntry(entry),
    discard: ({ message }) => discardMessage(message.id),
  };

  return {
    runAction: (action: MessageAction, item: MessageItem) => void handlers[action](item),
    openCard: ({ type, id }: Card) => id && navigation.navigate(CARD_SCREENS[type], { id }),
  };
}
