import { View } from 'react-native';

import type { TaskComment } from '../../api/schema';
import {
  Avatar,
  CommentInput,
  DetailSkeleton,
  IconButton,
  PagedList,
  QueryScreen,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useApi, useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ShareToChatButton } from '../chat/components/ShareToChatButton';
import { TaskSummary } from './components/TaskSummary';
import { useTask, useTaskComments } from './queries';

function CommentRow({ comment: { author, at, body } }: { comment: TaskComment }) {
  const { formatDateTime } = useFormat();
  return (
    <View className="flex-row gap-3 py-3">
      <Avatar name={author.name} size={32} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" weight="semibold" className="shrink">
            {author.name}
          </Text>
          <Text variant="secondary">{formatDateTime(at)}</Text>
        </View>
        <Text selectable>{body}</Text>
      </View>
    </View>
  );
}

/** One task, with its comments, oldest first. */
export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { id } = route.params;
  const api = useApi();
  const query = useTask(id);
  const comments = useTaskComments(id);
  const refetchAll = () => Promise.all([query.refetch(), comments.refetch()]);
  const postComment = (body: string, commentId: string) =>
    api.post('/tasks/{id}/comments', { path: { id }, body: { id: commentId, body } });
  const shareButton = <ShareToChatButton card={{ type: 'task', id }} />;

  return (
    <QueryScreen title="Task" query={query} skeleton={<DetailSkeleton />}>
      {(task) => (
        <Screen
          key={id}
          title="Task"
          secondaryAction={!task.is_archived && shareButton}
          action={
            task.is_archived ? (
              shareButton
            ) : (
              <IconButton
                icon="create-outline"
                label="Edit task"
                onPress={() => navigation.navigate('TaskForm', { id })}
              />
            )
          }
          isScrollable={false}
          footer={!task.is_archived && <CommentInput submit={postComment} />}
        >
          <PagedList
            query={{
              ...comments,
              data: comments.data && [...comments.data].reverse(),
              refetch: refetchAll,
            }}
            header={
              <>
                <TaskSummary task={task} />
                <SectionHeader title="Comments" />
              </>
            }
            getKey={(comment) => comment.id}
            renderItem={(comment) => <CommentRow comment={comment} />}
            empty={{
              icon: 'chatbubble-outline',
              title: 'No comments',
              message: task.is_archived
                ? 'Nobody commented on this task.'
                : 'Ask a question or leave an update.',
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
